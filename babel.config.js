module.exports = (api) => ({
  presets: [
    ['babel-preset-expo', { jsxImportSource: 'nativewind' }],
    ...(api.env('test') ? [] : ['nativewind/babel']),
  ],
  // Jest runs CommonJS, where lazily loaded screens must become require calls.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
