export const NotificationWatcher = () => null;
