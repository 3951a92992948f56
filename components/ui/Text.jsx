import { useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { TypefaceContext } from './typeface';

// Titles and tabs never scroll away, so with large text they grow less, and leave the screen to what is read.
const VARIANTS = {
  title: { size: 'text-2xl web:text-title', weight: 'heavy', mostGrowth: 1.5 },
  tab: { size: 'text-xs web:text-tab', weight: 'bold', mostGrowth: 1.5 },
  heading: { size: 'text-xl web:text-heading', weight: 'heavy', mostGrowth: 1.7 },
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
      className={`min-w-0 ${look.size} text-${colour ?? look.colour ?? 'ink'} ${className}`}
      style={{ ...typeface[look.weight], ...style }}
      maxFontSizeMultiplier={look.mostGrowth}
      {...props}
    />
  );
}
