// Renders the PNG icons from icon.svg: node client/assets/render-icons.mjs
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const icon = await readFile(join(import.meta.dirname, 'icon.svg'), 'utf8');
const rounded = icon.replace('id="ground"', 'rx="230"');
// Android crops an adaptive icon to its middle, over a ground of its own.
const markOnly = icon
  .replace('id="ground"', 'opacity="0"')
  .replace('id="mark"', 'transform="translate(164 174) scale(0.68)"');

for (const [name, svg, size] of [
  ['icon.png', icon, 1024],
  ['adaptive-icon.png', markOnly, 1024],
  ['splash.png', rounded, 512],
  ['favicon.png', rounded, 64],
  ['../public/icon-192.png', rounded, 192],
  ['../public/icon-512.png', rounded, 512],
  ['../public/icon-maskable.png', icon, 512],
]) {
  await sharp(new TextEncoder().encode(svg))
    .resize(size)
    .png({ compressionLevel: 9 })
    .toFile(join(import.meta.dirname, name));
}
