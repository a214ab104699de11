const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Counts as the API and the database do. `String.length` counts UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Joins the parts that are present, as in "Austin · 0.8 mi". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Removes case, accents, punctuation and spaces. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/&/g, 'and')
    .replace(/[^a-z0-9\u0370-\u1fff\u3040-\ud7ff]/g, '');
}

/** Returns a predicate on normalized text that requires every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = query.split(/\s+/).map(normalizeForSearch);
  return normalizedText => words.every(word => normalizedText.includes(word));
}

export function filterBySearch<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  if (!query.trim()) {
    return items;
  }
  const matchesQuery = createSearchMatcher(query);
  return items.filter(item => matchesQuery(normalizeForSearch(getText(item))));
}
