// Finds a Chromium or Chrome on this machine, and sets it up as a phone.
import { existsSync } from 'node:fs';
import path from 'node:path';

// The first has no window, and opens a page in much less time.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];

const candidates = [
  process.env.CHROME_PATH ?? '',
  ...(process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name))),
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export const launchOptions = {
  executablePath: candidates.find((file) => existsSync(file)),
  // The map needs WebGL, also on a machine without a graphics card. The rest is quicker without it.
  args: ['--disable-quic', '--enable-unsafe-swiftshader', '--disable-gpu-compositing'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Lisbon',
};
