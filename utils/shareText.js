import { Share } from 'react-native';

export const canShareText = true;

export const shareText = (message) => Share.share({ message });
