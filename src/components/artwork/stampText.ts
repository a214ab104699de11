const suffixPattern =
  /[\s,]+(&|and|craft|brewing|brewery|breweries|brewers|brew ?house|brew ?pub|brew ?works|beer ?works|ale ?works|barrel house|beer|ales|taproom|company|co|llc|inc|ltd|lp)\.?$/i;
/** Matches a second name or a branch, as in "… / Taproom" or "… - Katy". */
const qualifierPattern = /\s*\/.*$|\s+[-–(].*$|\s+dba\s.*$/i;

/** The mean advance of an upper-case Comfortaa Bold character with its letter spacing, in em. */
const characterWidthEm = 0.8;
export const letterSpacingEm = 0.07;

/** Drops suffixes such as "Brewing Co.". */
export function shortenBreweryName(name: string): string {
  let shortName = name.trim().replace(qualifierPattern, '') || name.trim();
  while (suffixPattern.test(shortName) && !/^the \S+$/i.test(shortName)) {
    shortName = shortName.replace(suffixPattern, '');
  }
  return shortName;
}

interface ArcLimits {
  arcLength: number;
  minFontSize: number;
  maxFontSize: number;
}

/** Shrinks the text to fit the arc. Past `minFontSize` it drops trailing words, then characters. */
export function fitTextToArc(text: string, { arcLength, minFontSize, maxFontSize }: ArcLimits) {
  const maxLength = Math.floor(arcLength / (minFontSize * characterWidthEm));
  const words = text.toUpperCase().split(/\s+/);
  while (
    words.length > 1 &&
    (words.join(' ').length > maxLength || /^(&|AND|AT|OF|THE)$/.test(words[words.length - 1]))
  ) {
    words.pop();
  }
  const fittedText = words.join(' ').slice(0, maxLength);
  return {
    text: fittedText,
    fontSize: Math.min(maxFontSize, arcLength / (fittedText.length * characterWidthEm)),
  };
}
