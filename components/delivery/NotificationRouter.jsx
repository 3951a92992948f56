export const NotificationRouter = () => null;
