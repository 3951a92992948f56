import { View } from 'react-native';
import { Icon, IconTile } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useAction } from './useAction';
import { useTextScale } from './useTextScale';

const NARROWEST_LABEL = 100;

/** A row that leads somewhere. `children` sit before the chevron, or under the label when they would squeeze it. */
export function MenuRow({ icon, tone, label, detail, detailLines, onPress, disabled, children, ...props }) {
  const [run, running] = useAction(onPress);
  const textScale = useTextScale();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => run()}
      className={`min-h-[64px] flex-row items-center gap-3 rounded-2xl border-2 border-line bg-card px-4 py-2 active:opacity-70 ${disabled || running ? 'opacity-50' : ''}`}
      {...props}
    >
      {icon && <IconTile name={icon} tone={tone} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow" style={{ flexBasis: NARROWEST_LABEL * textScale }}>
          <Text variant="strong">{label}</Text>
          {detail ? (
            <Text variant="caption" numberOfLines={detailLines}>
              {detail}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
      <Icon name="chevron-forward" size={18} colour="quiet" />
    </Pressable>
  );
}
