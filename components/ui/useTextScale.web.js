const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** react-native-web always reports a font scale of 1. */
export const useTextScale = () => scale;
