// Imports point down only, and no feature imports another.
import boundaries from 'eslint-plugin-boundaries';

/** @param {string[]} layers Folders from the top down. `features/*` makes each one an island. */
const pointingDown = (workspace, layers) => ({
  files: [`${workspace}/{app,src}/**/*.{ts,tsx}`],
  plugins: { boundaries },
  settings: {
    'boundaries/root-path': import.meta.dirname,
    'boundaries/elements': layers.map((layer) => ({
      type: nameOf(layer),
      pattern: `${workspace}/${layer}`,
    })),
    'import/resolver': {
      typescript: { project: `${import.meta.dirname}/${workspace}/tsconfig.json` },
    },
  },
  rules: {
    'boundaries/dependencies': [
      'error',
      {
        default: 'disallow',
        policies: layers.slice(0, -1).map((layer, depth) => ({
          from: { element: { type: nameOf(layer) } },
          allow: { to: { element: { types: layers.slice(depth + 1).map(nameOf) } } },
        })),
      },
    ],
  },
});

const nameOf = (layer) => layer.replace('src/', '').replace('/*', '');

export default [
  pointingDown('mobile', [
    'app',
    'src/features/*',
    'src/components',
    'src/data',
    'src/api',
    'src/store',
    'src/device',
    'src/theme',
    'src/navigation',
  ]),
  pointingDown('server', ['src/app', 'src/features/*', 'src/model', 'src/platform']),
];
