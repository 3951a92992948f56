import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useColours } from './useColours';

export function Icon({ name, size = 22, colour = 'ink' }) {
  const colours = useColours();
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={colours[colour]} />
    </View>
  );
}

export function IconTile({ name, tone = 'accent', large }) {
  return (
    <View
      className={`items-center justify-center bg-${tone}-tint ${large ? 'h-[72px] w-[72px] rounded-full' : 'h-[40px] w-[40px] rounded-xl'}`}
    >
      <Icon name={name} size={large ? 34 : 20} colour={`${tone}-ink`} />
    </View>
  );
}
