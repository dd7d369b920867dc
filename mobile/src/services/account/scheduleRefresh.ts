import type { AccountContext } from '../accountContext';

/**
 * Calls `refreshState` now, at each reconnection and at each return to the foreground, provided that the API can be
 * reached. After a failure the stored state stands until the next call. Returns a function that requests one more.
 */
export function scheduleRefresh(
  { connection, platform, closeSignal }: AccountContext,
  refreshState: () => Promise<void>,
): () => void {
  function requestRefresh(): void {
    if (connection.getState().canSend) refreshState().catch(() => undefined);
  }

  connection.subscribeToReconnect(requestRefresh);
  const unsubscribe = platform.deviceStatus.subscribe((status, previousStatus) => {
    if (status.isForeground && !previousStatus.isForeground) requestRefresh();
  });
  closeSignal.addEventListener('abort', unsubscribe);
  requestRefresh();
  return requestRefresh;
}
