import { listBundleErrors } from './bundleRules';

it('accepts a bundle at the size limit', () => {
  expect(listBundleErrors(['index.js', 'src/App.tsx'], 7_500_000)).toEqual([]);
});

it('rejects a bundle one byte above the size limit', () => {
  expect(listBundleErrors([], 7_500_001)).toEqual(['the bytecode exceeds 7.50 MB']);
});

it('rejects a file from dev/', () => {
  expect(listBundleErrors(['dev/accounts.json'], 0)).toEqual([
    'the bundle contains the development file dev/accounts.json',
  ]);
});

it("accepts a library's own dev directory", () => {
  expect(listBundleErrors(['node_modules/library/dev/index.js'], 0)).toEqual([]);
});
