const maxBytecodeBytes = 7_500_000;

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** `sourcePaths` are relative to the project's root. */
export function listBundleErrors(sourcePaths: string[], bytecodeBytes: number): string[] {
  const errors = sourcePaths
    .filter(path => path.startsWith('dev/') || path.startsWith('e2e/'))
    .map(path => `the bundle contains the development file ${path}`);
  if (bytecodeBytes > maxBytecodeBytes) {
    errors.push(`the bytecode exceeds ${formatMegabytes(maxBytecodeBytes)}`);
  }
  return errors;
}
