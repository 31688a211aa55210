import { drawImage, NAVY, SHIRT } from '../../../test/generatedImages';
import { hasTransparency } from './transparency';

it('detects a garment on a transparent background', () => {
  expect(hasTransparency(drawImage((x, y) => [...NAVY, SHIRT(x, y) ? 255 : 0]))).toBe(true);
});

it('ignores a photo with one transparent corner', () => {
  expect(hasTransparency(drawImage((x, y) => [...NAVY, x + y < 0.1 ? 0 : 255]))).toBe(false);
});
