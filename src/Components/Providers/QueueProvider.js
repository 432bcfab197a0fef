export const QueueProvider = ({ children }) => children;
