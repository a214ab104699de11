import { countCodePoints, filterBySearch } from './text';

const names = ['Künstler Brewing', '(512) Brewing Co', 'Grackle & Grain', 'Uncle Otto’s'];

it.each([
  ['kunstler', 'Künstler Brewing'],
  ['512', '(512) Brewing Co'],
  ['GRAIN and grackle', 'Grackle & Grain'],
  ["otto's", 'Uncle Otto’s'],
])('finds %s regardless of case, accents and punctuation', (query, expectedName) => {
  expect(filterBySearch(names, query, name => name)).toEqual([expectedName]);
});

it('counts an emoji as one code point', () => {
  expect(countCodePoints('a🌵')).toBe(2);
});
