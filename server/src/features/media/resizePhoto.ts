// Encodes a photo afresh in two sizes: upright, bounded, and without metadata.
const SMALL_SIDE = 800;

const within = (side: number) =>
  ({ width: side, height: side, fit: 'inside', withoutEnlargement: true }) as const;

export async function openPhoto(bytes: Buffer) {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Cameras write files with harmless oddities, so a mere warning refuses nothing.
  return sharp(bytes, { failOn: 'error', limitInputPixels: false, autoOrient: true });
}

export async function resizePhoto(upload: Buffer, side: number) {
  const full = await (
    await openPhoto(upload)
  )
    .resize(within(side))
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
  const small = (await openPhoto(full)).resize(within(SMALL_SIDE)).jpeg({ quality: 72 });
  return { full, small: await small.toBuffer() };
}
