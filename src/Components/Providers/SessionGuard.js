export const SessionGuard = ({ children }) => children;
