export { View as Appear } from 'react-native';
