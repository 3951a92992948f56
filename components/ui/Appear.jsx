import Animated, { FadeInDown } from 'react-native-reanimated';

export const Appear = (props) => <Animated.View entering={FadeInDown.duration(180)} {...props} />;
