import { motifPaths } from './Motif';

// A Lucide upgrade could add a shape that is not converted, and the native path parser throws.
it.each(motifPaths)('converts motif %# to path commands and numbers only', pathData => {
  expect(pathData).toMatch(/^M[mlhvcsqtaz\d\s.,-]+$/i);
});
