import type { Notifications } from '@gabarit/mobile/src/platform/notifications';

export function createPreviewNotifications(): Notifications {
  return {};
}
