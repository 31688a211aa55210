import { matchColourName } from './colours';

it.each([
  ['dark navy', 'Navy'],
  ['navy blue', 'Navy'],
  ['GRAY', 'Grey'],
  ['off-white', 'White'],
  ['tartan', null],
])('matches the colour text %j to %j', (text, name) => {
  expect(matchColourName(text)).toBe(name);
});
