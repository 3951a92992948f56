const { borderRadius, spacing } = require('tailwindcss/defaultTheme');
const { dark, light } = require('./tailwind.palette');

const variables = (colours) =>
  Object.fromEntries(Object.entries(colours).map(([name, value]) => [`--${name}`, value]));

// A reader's larger font enlarges the text alone, as on a phone. Margins in rem would squeeze it out.
const inPixels = (scale) =>
  Object.fromEntries(
    Object.entries(scale).map(([name, size]) => [
      name,
      size.replace(/(.+)rem/, (_, rems) => `${rems * 16}px`),
    ]),
  );

module.exports = {
  content: ['./{app,components,context}/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Components build these class names from a `tone` prop.
  safelist: [
    'dark',
    ...Object.keys(light).flatMap((name) => [`bg-${name}`, `text-${name}`, `border-${name}`]),
  ],
  theme: {
    colors: {
      ...Object.fromEntries(Object.keys(light).map((name) => [name, `var(--${name})`])),
      transparent: 'transparent',
      scrim: 'rgba(0, 0, 0, 0.6)',
    },
    spacing: inPixels(spacing),
    extend: {
      borderRadius: { ...inPixels(borderRadius), card: '32px', dialog: '30px' },
      // The web's counterpart of `mostGrowth` in components/ui/Text.jsx.
      fontSize: {
        title: ['min(1.5rem, 36px)', 'min(2rem, 48px)'],
        heading: ['min(1.25rem, 34px)', 'min(1.75rem, 48px)'],
        tab: ['min(0.75rem, 18px)', 'min(1rem, 24px)'],
      },
      maxWidth: { reading: '720px' },
      minHeight: { target: '44px' },
      minWidth: { target: '44px' },
    },
  },
  plugins: [({ addBase }) => addBase({ ':root': variables(light), '.dark:root': variables(dark) })],
};
