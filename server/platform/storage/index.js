export const createStorage = async () => ({});
