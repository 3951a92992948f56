import { isSharedComputer } from './token.web';

const area = () => (isSharedComputer() ? sessionStorage : localStorage);

export const cacheStorage = {
  getItem: async (key) => area().getItem(key),
  setItem: async (key, value) => area().setItem(key, value),
  removeItem: async (key) => area().removeItem(key),
};
