/** A grayscale image or a grid of levels, with one byte a value. */
export interface Plane {
  values: Uint8Array;
  width: number;
  height: number;
}

const CELL_COUNT_ON_LONG_EDGE = 220;
const histogram = new Uint32Array(256);

export function createPlane(
  width: number,
  height: number,
  getValue: (x: number, y: number) => number,
): Plane {
  const values = new Uint8Array(width * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      values[y * width + x] = getValue(x, y);
    }
  }
  return { values, width, height };
}

export const convertToGrayscale = ({ data, width, height }: ImageData) =>
  createPlane(width, height, (x, y) => {
    const offset = 4 * (y * width + x);
    return (77 * data[offset]! + 150 * data[offset + 1]! + 29 * data[offset + 2]!) >> 8;
  });

/** Returns the `quantile` of the square of `size` values at (`left`, `top`), clipped to the plane. */
export function getQuantile(plane: Plane, quantile: number, left = 0, top = 0, size = Infinity) {
  let count = 0;
  histogram.fill(0);
  for (let y = Math.max(0, top); y < Math.min(plane.height, top + size); y += 1) {
    for (let x = Math.max(0, left); x < Math.min(plane.width, left + size); x += 1) {
      histogram[plane.values[y * plane.width + x]!]! += 1;
      count += 1;
    }
  }
  let level = 255;
  for (let sum = histogram[level]!; sum <= (1 - quantile) * count; sum += histogram[level]!) {
    level -= 1;
  }
  return level;
}

/** Returns a function that approximates the `quantile` of the values around a pixel. */
export function createLocalLevel(plane: Plane, quantile: number, radiusCells: number) {
  const cellSize = Math.ceil(Math.max(plane.width, plane.height) / CELL_COUNT_ON_LONG_EDGE);
  const [width, height] = [Math.ceil(plane.width / cellSize), Math.ceil(plane.height / cellSize)];
  const cells = createPlane(width, height, (x, y) =>
    getQuantile(plane, quantile, x * cellSize, y * cellSize, cellSize),
  );
  const { values } = createPlane(width, height, (x, y) =>
    getQuantile(cells, quantile, x - radiusCells, y - radiusCells, 2 * radiusCells + 1),
  );
  return (x: number, y: number) => values[((y / cellSize) | 0) * width + ((x / cellSize) | 0)]!;
}

/** Interpolates between the four pixels around a point, which is clamped to the plane. */
export function samplePlane({ values, width, height }: Plane, pointX: number, pointY: number) {
  const x = Math.min(Math.max(pointX, 0), width - 1.001);
  const y = Math.min(Math.max(pointY, 0), height - 1.001);
  const offset = Math.floor(y) * width + Math.floor(x);
  const sampleRow = (start: number) =>
    values[start]! * (1 - (x % 1)) + values[start + 1]! * (x % 1);
  return sampleRow(offset) * (1 - (y % 1)) + sampleRow(offset + width) * (y % 1);
}
