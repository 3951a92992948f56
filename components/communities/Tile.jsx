import { Checkable } from '../ui/Checkable';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useIsWide } from '../ui/useIsWide';
import { useTextScale } from '../ui/useTextScale';

const WIDEST_LABEL = 112;

/** An icon over its label, sharing a wrapping row. A radio when `checked` is given, and otherwise a button. */
export function Tile({ icon, tone, label, checked, className = '', onPress }) {
  const textScale = useTextScale();
  const share = useIsWide() ? 'grow basis-[30%]' : 'grow';
  const look = `${share} items-center justify-center gap-1 rounded-2xl border-2 px-1 py-2 active:opacity-70 ${checked ? 'border-accent bg-accent-fill' : 'border-line bg-page'} ${className}`;
  const face = (
    <>
      <Icon name={icon} size={24} colour={checked ? 'inverse' : `${tone}-ink`} />
      <Text
        variant="label"
        colour={checked ? 'inverse' : 'ink'}
        className="text-center"
        style={{ maxWidth: WIDEST_LABEL * textScale }}
      >
        {label}
      </Text>
    </>
  );
  return checked === undefined ? (
    <Pressable role="button" className={look} onPress={onPress}>
      {face}
    </Pressable>
  ) : (
    <Checkable role="radio" checked={checked} className={look} onPress={onPress}>
      {face}
    </Checkable>
  );
}
