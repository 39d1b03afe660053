// zustand's module build uses import.meta, which the web bundle, a plain script, cannot hold.
module.exports = { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
