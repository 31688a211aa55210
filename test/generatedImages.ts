/** Pixel arrays for the imaging tests. Shapes take fractions of the image's width and height. */
import type { Mask, RgbaImage, Task } from '../src/domain/imaging';

export type Rgb = [red: number, green: number, blue: number];
export type Shape = (x: number, y: number) => boolean;

export const NAVY: Rgb = [36, 48, 88];
export const RED: Rgb = [190, 40, 50];
export const WHITE: Rgb = [244, 243, 240];
export const FLOOR: Rgb = [200, 172, 132];

const DEFAULT_SIZE = { width: 96, height: 128 };

export function createBox(left: number, top: number, right: number, bottom: number): Shape {
  return (x, y) => x >= left && x < right && y >= top && y < bottom;
}

export function createEllipse(
  centreX: number,
  centreY: number,
  radiusX: number,
  radiusY = radiusX,
): Shape {
  return (x, y) => Math.hypot((x - centreX) / radiusX, (y - centreY) / radiusY) < 1;
}

export function joinShapes(...shapes: Shape[]): Shape {
  return (x, y) => shapes.some((shape) => shape(x, y));
}

export const SHIRT = joinShapes(createBox(0.3, 0.2, 0.7, 0.82), createBox(0.12, 0.2, 0.88, 0.42));

/** A colour with a fourth element sets the alpha. */
export function drawImage(
  getColour: (x: number, y: number) => number[],
  { width, height } = DEFAULT_SIZE,
): RgbaImage {
  const data = new Uint8Array(width * height * 4).fill(255);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const x = ((pixel % width) + 0.5) / width;
    const y = (Math.floor(pixel / width) + 0.5) / height;
    data.set(getColour(x, y), pixel * 4);
  }
  return { width, height, data };
}

/** Draws `shape` on a background, with repeatable sensor noise. */
export function drawPhoto(shape: Shape, garment = NAVY, background = FLOOR): RgbaImage {
  return drawImage((x, y) => {
    const noise = 3 * Math.sin(12_989 * x * y + 7_823 * y);
    return (shape(x, y) ? garment : background).map((value) =>
      Math.max(0, Math.min(255, value + noise)),
    );
  });
}

export function drawMask(shape: Shape, size = DEFAULT_SIZE): Mask {
  const { data } = drawImage((x, y) => [Number(shape(x, y))], size);
  return { ...size, data: data.filter((_, index) => index % 4 === 0) };
}

export function getLabelAt({ width, height, data }: Mask, x: number, y: number): number {
  return data[Math.floor(y * height) * width + Math.floor(x * width)];
}

/** Returns the area of the intersection of `mask` and `shape` over the area of their union. */
export function measureOverlap(mask: Mask, shape: Shape): number {
  const expected = drawMask(shape, mask).data;
  const intersection = mask.data.filter((label, pixel) => label && expected[pixel]);
  const union = mask.data.filter((label, pixel) => label || expected[pixel]);
  return intersection.length / union.length;
}

/** Runs `task` without pausing. */
export function finishTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}
