export const UploadProgressProvider = ({ children }) => children;
