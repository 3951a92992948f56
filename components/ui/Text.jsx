import { useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { TypefaceContext } from './typeface';

const VARIANTS = {
  title: { size: 'text-2xl', weight: 'heavy' },
  heading: { size: 'text-xl', weight: 'heavy' },
  strong: { size: 'text-base', weight: 'bold' },
  body: { size: 'text-base', weight: 'regular' },
  label: { size: 'text-sm', weight: 'bold' },
  caption: { size: 'text-sm', weight: 'regular', colour: 'quiet' },
  tag: { size: 'text-xs', weight: 'bold' },
};

/** `colour` names a palette entry, such as `quiet` or `danger-ink`. */
export function Text({ variant = 'body', colour, className = '', style, ...props }) {
  const typeface = useContext(TypefaceContext);
  const look = VARIANTS[variant];
  return (
    <NativeText
      className={`${look.size} text-${colour ?? look.colour ?? 'ink'} ${className}`}
      style={{ ...typeface[look.weight], ...style }}
      {...props}
    />
  );
}
