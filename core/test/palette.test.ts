// axe sees only the states that a walk reaches, and cannot judge text on a gradient.
import { describe, expect, it } from 'vitest';
import { DARK_PALETTE, PALETTE } from '../src';

const channels = (color) =>
  color.startsWith('#')
    ? color.match(/\w\w/g).map((pair) => parseInt(pair, 16))
    : color.match(/[\d.]+/g).map(Number);

/** WCAG's relative luminance of a colour that may let the one beneath show through. */
function luminance(color, beneath = color) {
  const [top, under] = [channels(color), channels(beneath)];
  const alpha = top[3] ?? 1;
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const level = (top[index] * alpha + under[index] * (1 - alpha)) / 255;
    return sum + weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
  }, 0);
}

const ANY_TEXT = ['ink', 'muted', 'placeholder', 'brand', 'success', 'warning', 'danger'];
const TEXT_ON = {
  page: ANY_TEXT,
  card: ANY_TEXT,
  field: ANY_TEXT,
  tint: ['ink', 'muted', 'brand'],
  disabled: ['muted', 'placeholder'],
  successSoft: ['success'],
  warningSoft: ['warning', 'ink', 'muted'],
  dangerSoft: ['danger'],
  headerTop: ['white'],
  headerBottom: ['white'],
  crimson: ['white'],
  rose: ['white'],
  magenta: ['white'],
};

describe.each(Object.entries({ light: PALETTE, dark: DARK_PALETTE }))('in %s', (_, palette) => {
  it.each(Object.entries(TEXT_ON))('text on %s has a contrast of 4.5', (ground, texts) => {
    for (const text of texts) {
      for (const beneath of [palette.page, palette.card]) {
        const ratio =
          (luminance(palette[text]) + 0.05) / (luminance(palette[ground], beneath) + 0.05);
        expect(Math.max(ratio, 1 / ratio), text).toBeGreaterThanOrEqual(4.5);
      }
    }
  });
});
