import { createStore } from 'zustand';
import type { DeviceStatusStore } from '../../platform/deviceStatus';
import type { ReadonlyStore } from '../../stores/persistedStore';
import type { SessionStore } from '../../stores/sessionStore';

export interface Connection {
  /** This account's token. Null once its session has expired or another account has signed in. */
  token: string | null;
  /** The phone is online and has a token, and the user has accepted the disclaimer, as the API requires. */
  canSend: boolean;
}

export interface ConnectionStore extends ReadonlyStore<Connection> {
  /** Calls `listener` each time `canSend` becomes true. Returns a function that unsubscribes. */
  subscribeToReconnect(listener: () => void): () => void;
}

export function createConnectionStore(
  userId: string,
  session: SessionStore,
  deviceStatus: DeviceStatusStore,
  closeSignal: AbortSignal,
): ConnectionStore {
  function computeConnection(): Connection {
    const { user, token: sessionToken } = session.getState();
    const token = user?.id === userId && !closeSignal.aborted ? sessionToken : null;
    const isAuthorized = token !== null && Boolean(user?.disclaimerAcceptedAt);
    return { token, canSend: isAuthorized && deviceStatus.getState().isOnline };
  }

  const { setState, ...store } = createStore(computeConnection);
  const updateConnection = (): void => setState(computeConnection());
  const unsubscribers = [session.subscribe(updateConnection), deviceStatus.subscribe(updateConnection)];
  closeSignal.addEventListener('abort', () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    updateConnection();
  });

  return {
    ...store,
    subscribeToReconnect: (listener) =>
      store.subscribe((connection, previousConnection) => {
        if (connection.canSend && !previousConnection.canSend) listener();
      }),
  };
}
