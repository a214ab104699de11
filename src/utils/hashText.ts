const multiplier = 48_271;
const modulus = 2 ** 31 - 1;

/** A stable, non-cryptographic hash. Changing it changes every brewery's stamp. */
export function hashText(text: string): number {
  let hash = 1;
  for (let index = 0; index < text.length; index += 1) {
    hash = ((hash + text.charCodeAt(index)) * multiplier) % modulus;
  }
  return hash;
}
