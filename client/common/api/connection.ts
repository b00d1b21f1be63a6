import { create } from 'zustand';
import { ApiError, OfflineError } from './errors';

/** Whether the server answers. Only real requests decide: the system's own flag is true on Wi-Fi that leads nowhere. */
export const useConnection = create(() => ({ online: true }));

export const useOnline = () => useConnection((connection) => connection.online);
export const isOnline = () => useConnection.getState().online;

export function setOnline(online: boolean): void {
  if (isOnline() !== online) useConnection.setState({ online });
}

let checkConnection: (() => void) | undefined;

/**
 * Registers a check to run when a request gets no answer. The check decides whether the app is offline, so that one
 * blocked route does not.
 */
export function onUnanswered(check: () => void): () => void {
  checkConnection = check;
  return () => {
    if (checkConnection === check) checkConnection = undefined;
  };
}

/** Learns the state of the connection from a request. */
export async function trackConnection<Result>(request: Promise<Result>): Promise<Result> {
  try {
    const result = await request;
    setOnline(true);
    return result;
  } catch (error) {
    if (error instanceof ApiError) setOnline(true);
    if (error instanceof OfflineError && isOnline()) {
      if (checkConnection) checkConnection();
      else setOnline(false);
    }
    throw error;
  }
}

/** Stops waiting for a request once the app is known to be offline. */
export function untilOffline<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const unsubscribe = useConnection.subscribe(({ online }) => {
      if (!online) reject(new OfflineError());
    });
    void request.then(resolve, reject).finally(unsubscribe);
  });
}

export function whenOnline(): Promise<void> {
  if (isOnline()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = useConnection.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}
