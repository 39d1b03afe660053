// Metro's minifier, except for JSON: it would spend a tenth of the build on the map's outlines.
const minify = require('@expo/metro/metro-minify-terser');

module.exports = (file) => (file.filename.endsWith('.json') ? { code: file.code } : minify(file));
