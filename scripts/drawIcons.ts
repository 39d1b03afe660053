// Renders the app's icons from the two drawings in mobile/assets.
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

interface Icon {
  size: number;
  /** The mark's share of the icon's height. */
  mark?: number;
  ground?: 'square' | 'rounded';
}

const ICONS: Record<string, Icon> = {
  icon: { size: 1024, mark: 0.68, ground: 'square' },
  // Android's launchers may cut away all but a circle of 61% in the middle.
  'android-foreground': { size: 1024, mark: 0.46 },
  'android-background': { size: 432, ground: 'square' },
  notification: { size: 96, mark: 0.9 },
  // Android cuts the splash image to a circle too.
  splash: { size: 1024, mark: 0.8 },
  favicon: { size: 96, mark: 0.78, ground: 'rounded' },
};

const asset = (name: string) => path.join(import.meta.dirname, '../mobile/assets', name);
const drawing = (name: string, size: number) => sharp(asset(name)).resize(Math.round(size));

const blank = (size: number) =>
  sharp({ create: { width: size, height: size, channels: 4, background: '#0000' } });

const corners = (size: number) =>
  Buffer.from(
    `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="22%"/></svg>`,
  );

for (const [name, { size, mark, ground }] of Object.entries(ICONS)) {
  const layers: OverlayOptions[] = [];
  if (mark) layers.push({ input: await drawing('mark.svg', size * mark).toBuffer() });
  if (ground === 'rounded') layers.push({ input: corners(size), blend: 'dest-in' });
  const base = ground ? drawing('ground.svg', size) : blank(size);
  await base
    .composite(layers)
    .png({ compressionLevel: 9 })
    .toFile(asset(`${name}.png`));
}
