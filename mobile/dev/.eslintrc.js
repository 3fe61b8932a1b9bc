module.exports = {
  // The React Native preset assigns the TypeScript parser to .ts and .tsx files only.
  overrides: [{ files: ['*.mts'], parser: '@typescript-eslint/parser' }],
};
