import { buildPhoneUrl, formatPhoneNumber, formatWebsiteHost } from './contactFormat';

it.each([
  ['5125550100', '(512) 555-0100'],
  ['+1 512.555.0100', '(512) 555-0100'],
  ['512-555-0100 ext. 2', '512-555-0100 ext. 2'],
])('formats the phone number %s as %s', (phone, expectedText) => {
  expect(formatPhoneNumber(phone)).toBe(expectedText);
});

it('dials a number without its extension', () => {
  expect(buildPhoneUrl('(512) 555-0100 ext. 2')).toBe('tel:5125550100');
});

it('reduces a website to its host', () => {
  expect(formatWebsiteHost('https://www.example.com/beer?tap=1')).toBe('example.com');
});
