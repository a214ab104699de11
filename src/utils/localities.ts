import type { Position } from './distance';
import { zipTable } from './generated/zipTable';
import { normalizeForSearch } from './text';

/** The center of a Texas city or ZIP code. */
export interface Locality extends Position {
  /** "Austin" or "78701". */
  name: string;
  /** The city of a ZIP code. */
  city?: string;
}

interface CityEntry {
  locality: Locality;
  searchText: string;
  zipCount: number;
}

interface LocalityIndex {
  /** In numeric order. */
  zips: Locality[];
  /** Ordered by the number of ZIP codes, which approximates size. */
  cities: CityEntry[];
}

export const zipLength = 5;
const maxSuggestionCount = 8;
const abbreviations = new Map([
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['pt', 'port'],
  ['st', 'saint'],
]);

let cachedIndex: LocalityIndex | undefined;

/** The table is parsed on first use, which keeps it out of the launch time. */
function getIndex(): LocalityIndex {
  cachedIndex ??= parseZipTable();
  return cachedIndex;
}

function parseZipTable(): LocalityIndex {
  const index: LocalityIndex = { zips: [], cities: [] };
  for (const line of zipTable.split('\n')) {
    const [city, ...entries] = line.split('|');
    const zips = entries.map(entry => {
      const [zip, lat, lng] = entry.split(' ');
      return { name: zip, city, lat: Number(lat), lng: Number(lng) };
    });
    const lat = getMedian(zips.map(zip => zip.lat));
    const lng = getMedian(zips.map(zip => zip.lng));
    index.zips.push(...zips);
    index.cities.push({
      locality: { name: city, lat, lng },
      searchText: normalizeForSearch(city),
      zipCount: zips.length,
    });
  }
  index.zips.sort((first, second) => Number(first.name) - Number(second.name));
  index.cities.sort((first, second) => second.zipCount - first.zipCount);
  return index;
}

/** Ignores duplicates: many post office box ZIP codes share their county's coordinates. */
function getMedian(values: number[]): number {
  const sorted = [...new Set(values)].sort((first, second) => first - second);
  const middleIndex = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2;
}

/** Returns the first five digits or fewer of "787", "78701-1234" or "Austin, TX 78701". */
export function extractZipPrefix(text: string): string | undefined {
  return (text.match(/\d{5}/) ?? text.match(/\d+/))?.[0];
}

export function findZip(zip: string): Locality | undefined {
  return getIndex().zips.find(({ name }) => name === zip);
}

/** Adds the cities of `addresses` that the table lacks, because they have no post office. */
export function listCityEntries(addresses: (Position & { city: string })[]): CityEntry[] {
  const entriesByText = new Map(getIndex().cities.map(entry => [entry.searchText, entry]));
  for (const { city, lat, lng } of addresses) {
    const searchText = normalizeForSearch(city);
    if (searchText && !entriesByText.has(searchText)) {
      entriesByText.set(searchText, {
        locality: { name: city, lat, lng },
        searchText,
        zipCount: 0,
      });
    }
  }
  return [...entriesByText.values()];
}

function searchCities(text: string, cities: CityEntry[]): Locality[] {
  const cityText = text
    .split(',')[0]
    .trim()
    .replace(/\s+(tx|texas)\.?$/i, '');
  const words = cityText.split(/[\s.]+/).map(normalizeForSearch);
  const spellings = [words.join(''), words.map(word => abbreviations.get(word) ?? word).join('')];
  // Text without letters matches nothing, and blank text matches every city.
  if (spellings[0] === '' && text.trim() !== '') {
    return [];
  }

  const rankedCities = new Set([
    ...cities.filter(city => spellings.includes(city.searchText)),
    ...cities.filter(city => spellings.some(spelling => city.searchText.startsWith(spelling))),
    ...cities.filter(city => spellings.some(spelling => city.searchText.includes(spelling))),
  ]);
  return [...rankedCities].map(city => city.locality);
}

/** Returns the best matches first. Blank text gives the largest cities. */
export function suggestLocalities(text: string, cities = getIndex().cities): Locality[] {
  const zipPrefix = extractZipPrefix(text);
  const matches = zipPrefix
    ? getIndex().zips.filter(({ name }) => name.startsWith(zipPrefix))
    : searchCities(text, cities);
  return matches.slice(0, maxSuggestionCount);
}

/** Returns every city, largest first. */
export function listCities(): Locality[] {
  return getIndex().cities.map(city => city.locality);
}
