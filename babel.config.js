module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [
    {
      // Its modules import each other in a cycle, so they need the live bindings that
      // .env.production turns off.
      test: (filename) => Boolean(filename?.includes("expo-file-system")),
      presets: [["babel-preset-expo", { disableImportExportTransform: false }]],
    },
  ],
};
