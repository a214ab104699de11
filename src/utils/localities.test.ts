import { measureMeters } from './distance';
import { findZip, suggestLocalities } from './localities';

it.each([
  ['ft worth', 'Fort Worth'],
  ['Ft. Worth', 'Fort Worth'],
  ['Austin, TX', 'Austin'],
  [' austin texas ', 'Austin'],
  ['Texas City', 'Texas City'],
  ['st jo', 'Saint Jo'],
  ['mckinney', 'McKinney'],
  ['San António', 'San Antonio'],
  ['78701', '78701'],
  ['78701-1234', '78701'],
  ['787011234', '78701'],
  ['110 Congress Ave, Austin, TX 78701', '78701'],
])('suggests for "%s" first %s', (text, expectedName) => {
  expect(suggestLocalities(text)[0].name).toBe(expectedName);
});

it('suggests the larger city first for a prefix', () => {
  expect(suggestLocalities('hou')[0].name).toBe('Houston');
});

it('suggests ZIP codes with their city for a prefix', () => {
  expect(suggestLocalities('7870').slice(0, 2)).toMatchObject([
    { name: '78701', city: 'Austin' },
    { name: '78702', city: 'Austin' },
  ]);
});

it.each(['90210', 'Atlantis', '???', 'constructor'])('suggests nothing for "%s"', text => {
  expect(suggestLocalities(text)).toEqual([]);
});

it('finds the center of a ZIP code', () => {
  expect(findZip('78701')).toEqual({ name: '78701', city: 'Austin', lat: 30.271, lng: -97.743 });
});

it.each([
  ['Austin', { lat: 30.267, lng: -97.743 }],
  ['Dallas', { lat: 32.777, lng: -96.797 }],
  ['El Paso', { lat: 31.762, lng: -106.485 }],
])('centers %s within 8 km of its downtown', (city, downtown) => {
  expect(measureMeters(suggestLocalities(city)[0], downtown)).toBeLessThan(8000);
});
