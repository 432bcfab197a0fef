export const NoticesProvider = ({ children }) => children;
