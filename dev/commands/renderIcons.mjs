// Renders each SVG source in assets/ to the PNG of the same name.
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { readFile, writeFile } from 'node:fs/promises';

const ASSETS_DIRECTORY = new URL('../../assets/', import.meta.url);
const PIXEL_SIZES = {
  icon: 1024,
  'adaptive-icon': 1024,
  'adaptive-icon-monochrome': 1024,
  'notification-icon': 96,
  'splash-icon': 1024,
  'splash-icon-dark': 1024,
};

for (const [name, pixelSize] of Object.entries(PIXEL_SIZES)) {
  const image = await loadImage(await readFile(new URL(`${name}.svg`, ASSETS_DIRECTORY)));
  const canvas = createCanvas(pixelSize, pixelSize);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, pixelSize, pixelSize);
  await writeFile(new URL(`${name}.png`, ASSETS_DIRECTORY), await canvas.encode('png'));
}
