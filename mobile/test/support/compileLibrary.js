// Compiles a library for Jest with esbuild, in a fraction of the time that Babel takes.
const { transformSync } = require('esbuild');

exports.process = (source, file, { transformerConfig: { platform } }) =>
  transformSync(source, {
    sourcefile: file,
    loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    supported: { 'dynamic-import': false },
    // These two are as babel-preset-expo has them.
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
