import Papa from 'papaparse';
import { buildData, buildItem } from '../../../test/builders';
import { buildFullWardrobe } from '../../../test/fullWardrobe';
import type { AppData } from '../../domain/appData';
import { createItemsCsv } from './createItemsCsv';

function readRows(data: AppData) {
  return Papa.parse<Record<string, string>>(createItemsCsv(data), { header: true }).data;
}

it('starts with the byte order mark that makes Excel read UTF-8', () => {
  expect(createItemsCsv(buildData())).toMatch(/^\ufeffName,Category,/);
});

it('keeps accents, quotes, commas and line breaks', () => {
  expect(readRows(buildFullWardrobe())[0]).toMatchObject({
    Name: 'Écharpe (wool) 🧣',
    Notes: 'Hand wash, "cold"\nDry flat',
  });
});

it('writes the category name, the price and the wears', () => {
  expect(readRows(buildFullWardrobe())[0]).toMatchObject({
    Category: 'Accessories',
    Price: '19.95',
    Wears: '1',
    'Last worn': '2027-01-10',
  });
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])('keeps %j as text', (notes) => {
  expect(readRows(buildData({ items: [buildItem({ notes })] }))[0].Notes).toBe(`'${notes}`);
});
