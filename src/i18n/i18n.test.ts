import { i18n } from './i18n';

// Hermes has no Intl.PluralRules.
beforeEach(() => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  i18n.services.pluralResolver.clearCache();
});

it.each([
  [0, 'No stops yet'],
  [1, '1 stop'],
  [2, '2 stops'],
])('selects the plural form of count=%d without Intl.PluralRules', (count, expectedText) => {
  expect(i18n.t('trails:stopCount', { count })).toBe(expectedText);
});
