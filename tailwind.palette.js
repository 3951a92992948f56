// The colours of tailwind.config.js, kept apart so that icons and charts can read them without loading Tailwind.
// Each is [light, dark]. A tone has a bright colour for marks, `ink` for text, `tint` to sit behind that ink,
// and `fill` to sit behind white text; every such pair meets WCAG AA.
const tone = (name, { mark, ink, tint, fill }) => ({
  [name]: [mark, mark],
  [`${name}-ink`]: ink,
  [`${name}-tint`]: tint,
  [`${name}-fill`]: [fill, fill],
});

const pairs = {
  page: ['#ffffff', '#0a0a0a'],
  card: ['#f8fafc', '#111111'],
  line: ['#e2e8f0', '#1e293b'],
  ink: ['#0f172a', '#ffffff'],
  quiet: ['#64748b', '#94a3b8'],
  inverse: ['#ffffff', '#ffffff'],
  ...tone('accent', {
    mark: '#2563eb',
    ink: ['#1d4ed8', '#7db3ff'],
    tint: ['#eff6ff', '#101c36'],
    fill: '#2563eb',
  }),
  ...tone('attention', {
    mark: '#f97316',
    ink: ['#b43c0a', '#fdba74'],
    tint: ['#fff3e6', '#2e1a0c'],
    fill: '#c2410c',
  }),
  ...tone('danger', {
    mark: '#ef4444',
    ink: ['#b91c1c', '#fca5a5'],
    tint: ['#fef0f0', '#301212'],
    fill: '#dc2626',
  }),
  ...tone('success', {
    mark: '#22c55e',
    ink: ['#166534', '#6ee7a0'],
    tint: ['#ecfdf3', '#0d2617'],
    fill: '#15803d',
  }),
  ...tone('purple', {
    mark: '#8b5cf6',
    ink: ['#6d28d9', '#c4b5fd'],
    tint: ['#f4f0ff', '#1f1636'],
    fill: '#7c3aed',
  }),
  ...tone('amber', {
    mark: '#f59e0b',
    ink: ['#92400e', '#fcd34d'],
    tint: ['#fef7e0', '#2b200a'],
    fill: '#b45309',
  }),
  ...tone('neutral', {
    mark: '#94a3b8',
    ink: ['#475569', '#cbd5e1'],
    tint: ['#eef2f7', '#1b2230'],
    fill: '#475569',
  }),
};

const scheme = (index) =>
  Object.fromEntries(Object.entries(pairs).map(([name, pair]) => [name, pair[index]]));

module.exports = { light: scheme(0), dark: scheme(1) };
