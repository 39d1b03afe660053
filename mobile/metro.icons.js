// Cuts the icon font and its table of names down to the icons that src/theme/icons.ts lists.
const { mkdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const subsetFont = require('subset-font');
const tsx = require('tsx/cjs/api');

const { ICON_NAMES } = tsx.require('./src/theme/icons.ts', __filename);

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const FOLDER = path.join(__dirname, 'generated');

/** Returns the path of each new file, by the name of the file that it replaces. */
module.exports = async function writeIconFiles() {
  const everyGlyph = require(`${VENDOR}/glyphmaps/Ionicons.json`);
  const font = await readFile(require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`));
  const glyphs = Object.fromEntries(ICON_NAMES.map((name) => [name, everyGlyph[name]]));
  const files = Object.entries({
    'Ionicons.json': JSON.stringify(glyphs),
    'Ionicons.ttf': await subsetFont(font, String.fromCodePoint(...Object.values(glyphs))),
  });

  await mkdir(FOLDER, { recursive: true });
  for (const [name, content] of files) await writeFile(path.join(FOLDER, name), content);
  return new Map(files.map(([name]) => [name, path.join(FOLDER, name)]));
};
