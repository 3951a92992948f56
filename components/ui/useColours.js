import { useColorScheme } from 'react-native';
import { dark, light } from '../../tailwind.palette';

/** The palette as values, for what class names cannot colour. */
export const useColours = () => (useColorScheme() === 'dark' ? dark : light);
