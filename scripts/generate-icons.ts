import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { DEFAULT_COLOR } from '@grocer/core/stores/layout';
import sharp from 'sharp';

/** A basket with an orange and two leaves, in a 100-unit square centred on the origin. */
const ARTWORK = `
  <path fill="#b5e58a" d="M3 -7C-3 -22 3 -37 16 -43C23 -30 20 -16 10 -7Z"/>
  <path fill="#7fcf6f" d="M15 -7C19 -20 29 -27 41 -26C40 -17 35 -10 28 -7Z"/>
  <path fill="#ffb347" d="M-32 -7A17 17 0 1 1 -2 -7Z"/>
  <rect fill="#fffaf0" x="-44" y="-4" width="88" height="10" rx="5"/>
  <path fill="#fffaf0" fill-rule="evenodd" d="M-38 9H38L32 36Q30.5 42 24 42H-24Q-30.5 42 -32 36Z
    ${[-19, -3, 13].map((x) => `M${x} 19a3 3 0 0 1 6 0v13a3 3 0 0 1 -6 0Z`).join('')}"/>`;

const ANDROID_RESOURCES = 'app/android/app/src/main/res';
const ANDROID_ICON_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

function drawIcon(scale: number, background: 'rounded' | 'square' | 'none'): string {
  const fill = background === 'none' ? 'none' : DEFAULT_COLOR;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="1024" height="1024">
  <rect fill="${fill}" x="-50" y="-50" width="100" height="100" rx="${background === 'rounded' ? 22 : 0}"/>
  <g transform="scale(${scale})">${ARTWORK}</g>
</svg>\n`;
}

async function writePng(path: string, svg: string, size: number, { opaque = false } = {}): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  const image = sharp(Buffer.from(svg)).resize(size);
  await (opaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(path);
}

const roundedIcon = drawIcon(0.74, 'rounded');
const squareIcon = drawIcon(0.7, 'square');

await Promise.all([
  // The App Store rejects an icon with an alpha channel.
  writePng('app/ios/Grocer/Images.xcassets/AppIcon.appiconset/icon.png', squareIcon, 1024, { opaque: true }),
  ...Object.entries(ANDROID_ICON_SIZES).map(([density, size]) =>
    writePng(`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`, roundedIcon, size),
  ),
  // Adaptive and maskable icons are cropped to a central circle, so their artwork is smaller.
  writePng(`${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.png`, drawIcon(0.48, 'none'), 432),
  writePng(`${ANDROID_RESOURCES}/drawable-xxxhdpi/ic_notification.png`, drawIcon(1, 'none'), 96),
  writePng('app/web/public/icon-maskable.png', drawIcon(0.62, 'square'), 512),
  writePng('app/web/public/icon-192.png', roundedIcon, 192),
  writePng('app/web/public/icon-512.png', roundedIcon, 512),
  writePng('app/web/public/apple-touch-icon.png', squareIcon, 180),
]);
await writeFile('app/web/public/favicon.svg', roundedIcon);
