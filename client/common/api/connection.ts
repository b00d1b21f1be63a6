import { create } from 'zustand';
import { ApiError, OfflineError } from './errors';

/** Whether the server answered the latest request. The system's own flag is true on Wi-Fi that leads nowhere. */
export const useConnection = create(() => ({ online: true }));

export const useOnline = () => useConnection((connection) => connection.online);

export function setOnline(online: boolean): void {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}

let started = 0;
let newestSettled = 0;

/** Learns the state of the connection from a request. An old request that times out late says nothing about now. */
export async function observed<Result>(request: Promise<Result>): Promise<Result> {
  const order = ++started;
  const report = (online: boolean) => {
    if (order < newestSettled) return;
    newestSettled = order;
    setOnline(online);
  };
  try {
    const result = await request;
    report(true);
    return result;
  } catch (error) {
    if (error instanceof OfflineError) report(false);
    if (error instanceof ApiError) report(true);
    throw error;
  }
}
