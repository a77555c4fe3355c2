module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Metro implements import() itself; Jest needs it compiled to require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
