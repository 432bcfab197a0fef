export const QueueBanner = () => null;
