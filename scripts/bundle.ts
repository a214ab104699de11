// Builds both release bundles through Metro and hermesc, as Gradle and Xcode do, and checks them.
// Arguments go to Metro, for example `npm run bundle -- --max-workers 2`.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { formatMegabytes, listBundleErrors } from './native/bundleRules';
import { platforms, runReactNativeCli, type PlatformName } from './native/reactNativeCli';

const outputDirectory = 'build/bundle';
const hermescDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const hermescPath = `node_modules/hermes-compiler/hermesc/${hermescDirectory}/hermesc`;

/** Returns the paths of the bundled modules. */
function buildBundle(platform: PlatformName, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    ...process.argv.slice(2),
  ]);
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMap.sources.map(source => relative('.', source));
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
  return statSync(bytecodePath).size;
}

mkdirSync(outputDirectory, { recursive: true });
for (const platform of platforms) {
  const bundlePath = `${outputDirectory}/${platform}.bundle`;
  const sourcePaths = buildBundle(platform, bundlePath);
  const bytecodeBytes = compileBytecode(bundlePath);
  const size = formatMegabytes(bytecodeBytes);
  console.log(`${platform}: ${size} of Hermes bytecode from ${sourcePaths.length} modules`);
  for (const error of listBundleErrors(sourcePaths, bytecodeBytes)) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
