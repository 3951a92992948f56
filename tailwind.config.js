const { dark, light } = require('./tailwind.palette');

const variables = (colours) =>
  Object.fromEntries(Object.entries(colours).map(([name, value]) => [`--${name}`, value]));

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
    extend: {
      borderRadius: { card: '32px', dialog: '30px' },
      maxWidth: { reading: '720px' },
      minHeight: { target: '44px' },
      minWidth: { target: '44px' },
    },
  },
  plugins: [({ addBase }) => addBase({ ':root': variables(light), '.dark:root': variables(dark) })],
};
