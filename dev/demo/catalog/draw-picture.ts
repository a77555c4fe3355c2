// The icons are Fluent Emoji, copyright Microsoft Corporation, MIT license:
// https://github.com/microsoft/fluentui-emoji
import { icons } from '@iconify-json/fluent-emoji-flat';
import assert from 'node:assert';
import sharp from 'sharp';
import { BUNDLE_CATEGORY } from './categories';
import { PACKAGING_COLORS, PACKAGINGS } from './packaging';
import type { ProductRecord } from './read-products';

const PICTURE_PIXELS = 480;
const SHADOW = '<ellipse cx="50" cy="86.5" rx="29" ry="3" fill="#000" opacity=".08"/>';
const CRATE = `<rect x="14" y="52" width="72" height="34" rx="3" fill="#d6a566"/>
  <path d="M14 63h72M14 75h72" stroke="#b5824a" stroke-width="1.5"/>
  <path d="M20 52h7v34h-7zM73 52h7v34h-7z" fill="#b5824a"/>`;

export function drawProduct({ category, packaging, color, icon }: ProductRecord): Promise<File> {
  if (!packaging || !color) return renderPng(category.background, SHADOW + drawIcon(icon, 50, 50, 66));
  const { body, icon: label } = PACKAGINGS[packaging];
  const pack = `<g color="${PACKAGING_COLORS[color]}">${body}</g>`;
  return renderPng(category.background, SHADOW + pack + drawIcon(icon, 50, label.centerY, label.size));
}

export function drawBundle(contents: ProductRecord[]): Promise<File> {
  const goods = contents
    .slice(0, 3)
    .map(({ icon }, index) => drawIcon(icon, 29 + 21 * index, index === 1 ? 37 : 42, 35));
  return renderPng(BUNDLE_CATEGORY.background, SHADOW + goods.join('') + CRATE);
}

export function drawLogo(background: string): Promise<File> {
  return renderPng(background, drawIcon('carrot', 50, 50, 64));
}

function drawIcon(name: string, centerX: number, centerY: number, size: number): string {
  const icon = icons.icons[name];
  assert(icon, `Unknown icon: ${name}`);
  return `<svg x="${centerX - size / 2}" y="${centerY - size / 2}" width="${size}" height="${size}"
    viewBox="0 0 ${icons.width} ${icons.height}">${icon.body}</svg>`;
}

async function renderPng(background: string, elements: string): Promise<File> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_PIXELS}" height="${PICTURE_PIXELS}"
    viewBox="0 0 100 100"><path d="M0 0h100v100H0z" fill="${background}"/>${elements}</svg>`;
  const png = await sharp(Buffer.from(svg)).removeAlpha().png({ compressionLevel: 1 }).toBuffer();
  return new File([new Uint8Array(png)], 'picture.png', { type: 'image/png' });
}
