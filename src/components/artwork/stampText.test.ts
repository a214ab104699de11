import { fitTextToArc, shortenBreweryName } from './stampText';

it.each([
  ['Pecan Hollow Brewing Co.', 'Pecan Hollow'],
  ['Low Water Brewery & Taproom, LLC', 'Low Water'],
  ['(713) Brewing Co', '(713)'],
  ['Sotol Beer Works - Katy', 'Sotol'],
  ['The Brewery', 'The Brewery'],
])('shortens %s to %s', (name, expectedName) => {
  expect(shortenBreweryName(name)).toBe(expectedName);
});

it('fits a 56-character name by dropping whole words', () => {
  const name = 'The Honorable Order of the Traveling Armadillo Fermenter';

  const fitted = fitTextToArc(name, { arcLength: 120, minFontSize: 5.5, maxFontSize: 10 });

  expect(fitted.text).toBe('THE HONORABLE ORDER');
});
