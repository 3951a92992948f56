import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { useState } from 'react';
import { View } from 'react-native';
import { useDerivedValue, withTiming } from 'react-native-reanimated';
import { useColours } from '../ui/useColours';

const HEIGHT = 12;
const SHAPE = { x: 0, y: 0, height: HEIGHT, r: HEIGHT / 2 };

export function Bar({ percent }) {
  const colours = useColours();
  const [width, setWidth] = useState(0);
  const filled = useDerivedValue(() => withTiming((width * percent) / 100), [width, percent]);
  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Canvas style={{ height: HEIGHT }}>
        <RoundedRect {...SHAPE} width={width} color={colours.line} />
        <RoundedRect {...SHAPE} width={filled} color={colours.accent} />
      </Canvas>
    </View>
  );
}
