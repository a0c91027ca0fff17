/** Draws a made-up photo of a stained wall, with enough texture to compress like a camera's picture. */
import { once, range, sumBy } from 'es-toolkit';

import { getNoise } from './noise';

export interface PhotoRecipe {
  seed: number;
  widthPx: number;
  heightPx: number;
}

const TILE_PX = 512;
const PLANK_COUNT = 9;
/** Pairs of cell size and strength, from sensor grain up to surface texture. */
const TEXTURE_LAYERS = [
  [1, 0.2],
  [3, 0.24],
  [7, 0.12],
] as const;

const getTextureTile = once(() => {
  const tile = new OffscreenCanvas(TILE_PX, TILE_PX);
  const pixels = new ImageData(TILE_PX, TILE_PX);
  for (let index = 0; index < TILE_PX ** 2; index++) {
    const [x, y] = [index % TILE_PX, Math.floor(index / TILE_PX)];
    const shade = sumBy(
      TEXTURE_LAYERS,
      ([size, strength]) =>
        strength * (getNoise(Math.floor(x / size) * 7919 + Math.floor(y / size) * size) - 0.5),
    );
    pixels.data.fill(shade > 0 ? 255 : 0, index * 4, index * 4 + 3);
    pixels.data[index * 4 + 3] = 255 * Math.abs(shade);
  }
  getCanvasContext(tile).putImageData(pixels, 0, 0);
  return tile;
});

export function getCanvasContext(canvas: OffscreenCanvas): OffscreenCanvasRenderingContext2D {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  return context;
}

export function drawPhoto({ seed, widthPx: width, heightPx: height }: PhotoRecipe): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = getCanvasContext(canvas);
  const getVariation = (index: number): number => getNoise(seed * 100 + index);
  const floorY = height * (0.58 + 0.14 * getVariation(0));

  context.fillStyle = `hsl(${30 + 170 * getVariation(1)} 16% 68%)`;
  context.fillRect(0, 0, width, floorY);

  context.fillStyle = 'hsl(30 45% 30% / 0.13)';
  for (const index of range(2, 16)) {
    context.beginPath();
    context.ellipse(
      width * (0.15 + 0.7 * getVariation(index)),
      floorY,
      width * 0.17,
      floorY * 0.55 * getVariation(index + 20),
      0,
      Math.PI,
      0,
    );
    context.fill();
  }

  for (const index of range(PLANK_COUNT)) {
    context.fillStyle = `hsl(28 42% ${30 + 16 * getVariation(index + 40)}%)`;
    context.fillRect(0, floorY + (height - floorY) * (index / PLANK_COUNT) ** 1.4, width, height);
  }
  context.fillStyle = 'hsl(40 20% 86%)';
  context.fillRect(0, floorY - height * 0.06, width, height * 0.06);

  for (const x of range(0, width, TILE_PX)) {
    for (const y of range(0, height, TILE_PX)) context.drawImage(getTextureTile(), x, y);
  }
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}
