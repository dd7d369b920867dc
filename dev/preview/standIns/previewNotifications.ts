import type { LocalNotification, Notifications } from '@gabarit/mobile/src/platform/notifications';
import { createStore, type StoreApi } from 'zustand';

/** `tray` holds the notifications that a phone would be showing. */
export function createPreviewNotifications(): Notifications & { tray: StoreApi<{ shown: LocalNotification[] }> } {
  const tray = createStore<{ shown: LocalNotification[] }>(() => ({ shown: [] }));
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function removeNotification(id: string): void {
    clearTimeout(timers.get(id));
    tray.setState(({ shown }) => ({ shown: shown.filter((notification) => notification.id !== id) }));
  }

  return {
    tray,
    requestPermission: async () => {},
    async showNotification(notification) {
      removeNotification(notification.id);
      const addNotification = (): void => tray.setState(({ shown }) => ({ shown: [...shown, notification] }));
      timers.set(notification.id, setTimeout(addNotification, (notification.delayS ?? 0) * 1_000));
    },
    cancelNotification: async (id) => removeNotification(id),
  };
}
