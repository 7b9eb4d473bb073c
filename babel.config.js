module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where `import()` needs a flag; Metro splits bundles on it.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
