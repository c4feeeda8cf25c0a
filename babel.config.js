module.exports = {
  // zustand/middleware reads `import.meta`, which is a syntax error in the preview's classic script.
  presets: [
    ['babel-preset-expo', { web: { unstable_transformImportMeta: true } }],
  ],
};
