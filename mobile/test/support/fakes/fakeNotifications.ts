export function createFakeNotifications() {
  const notificationsById = new Map();
  return {
    listNotifications: () => [...notificationsById.values()],
    requestPermission: async () => {},
    showNotification: async (notification) => void notificationsById.set(notification.id, notification),
    cancelNotification: async (id) => void notificationsById.delete(id),
  };
}
