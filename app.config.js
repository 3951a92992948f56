module.exports = {
  name: 'Community Contact Network',
  slug: 'community-contact-network',
  version: require('./package.json').version,
  scheme: 'ccn',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  web: { bundler: 'metro', output: 'single' },
  extra: { serverUrl: process.env.PUBLIC_URL || 'http://localhost:3000' },
};
