import { API_HEADER } from '@schooldesk/contract/api';

export const FATES = ['answered', 'requestLost', 'answerLost', 'delayed', 'captivePortal', 'overloaded'] as const;
export type Fate = (typeof FATES)[number];

export interface Packet {
  /** The account and device that sent it. */
  sender: string;
  url: string;
  headers: Record<string, string>;
  body: string;
}

export interface Reply {
  status: number;
  text: string;
}

type Flight = Packet & { resolve: (response: Response) => void; reject: (error: Error) => void };

const fromApi = ({ status, text }: Reply) => new Response(text || null, { status, headers: { [API_HEADER]: '1' } });

/** Holds every request until the test decides what becomes of it. */
export class Network {
  readonly flights: Flight[] = [];
  /** Requests whose senders have given up on them, and which may yet arrive. */
  readonly stragglers: Packet[] = [];

  constructor(private readonly arrive: (packet: Packet) => Promise<Reply>) {}

  fetchAs(sender: string): typeof fetch {
    return (url, { headers, body }: RequestInit = {}) =>
      new Promise((resolve, reject) => {
        this.flights.push({ sender, url, headers, body, resolve, reject } as Flight);
      });
  }

  async carry(choice: number, fate: Fate): Promise<void> {
    const [flight] = this.flights.splice(choice % this.flights.length, 1);
    if (!flight) return;
    if (fate === 'answered') return flight.resolve(fromApi(await this.arrive(flight)));
    if (fate === 'captivePortal') return flight.resolve(new Response('<h1>Guest Wi-Fi</h1>'));
    if (fate === 'overloaded') return flight.resolve(fromApi({ status: 503, text: '{"code":"busy","detail":"Busy"}' }));
    if (fate === 'answerLost') await this.arrive(flight);
    if (fate === 'delayed') this.stragglers.push(flight);
    flight.reject(new TypeError('Network request failed'));
  }

  async deliverStraggler(choice: number): Promise<void> {
    const [packet] = this.stragglers.splice(choice % this.stragglers.length, 1);
    if (packet) await this.arrive(packet);
  }
}
