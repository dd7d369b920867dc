import {
  AndroidImportance,
  AndroidNotificationVisibility,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import type { Notifications } from '../notifications';

export function createExpoNotifications(): Notifications {
  // Without a handler, a running app shows no notification.
  setNotificationHandler({
    async handleNotification({ request }) {
      const isAlert = request.content.data?.kind === 'alert';
      return { shouldShowBanner: isAlert, shouldPlaySound: isAlert, shouldShowList: true, shouldSetBadge: false };
    },
  });

  return {
    async requestPermission({ status, alert }) {
      // Android asks for the permission only once a channel exists.
      const lockscreenVisibility = AndroidNotificationVisibility.PUBLIC;
      await setNotificationChannelAsync('status', {
        name: status,
        importance: AndroidImportance.LOW,
        lockscreenVisibility,
      });
      await setNotificationChannelAsync('alert', {
        name: alert,
        importance: AndroidImportance.HIGH,
        lockscreenVisibility,
      });
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async showNotification({ id, kind, title, body, delayS }) {
      const isAlert = kind === 'alert';
      if (delayS) await dismissNotificationAsync(id);
      await scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: { kind },
          sound: isAlert,
          sticky: !isAlert,
          interruptionLevel: isAlert ? 'timeSensitive' : 'passive',
        },
        trigger: delayS
          ? { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: delayS, channelId: kind }
          : { channelId: kind },
      });
    },
    async cancelNotification(id) {
      await cancelScheduledNotificationAsync(id);
      await dismissNotificationAsync(id);
    },
  };
}
