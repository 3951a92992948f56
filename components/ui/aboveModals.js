import { createContext } from 'react';

/** Content that a phone's modal draws again over itself, since nothing outside it can show through. */
export const AboveModalsContext = createContext(null);
