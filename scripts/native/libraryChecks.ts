import assert from 'node:assert/strict';
import { existsSync, rmSync } from 'node:fs';
import { listPaths, readJson } from './projectFiles';
import { platforms, runReactNativeCli, type PlatformName } from './reactNativeCli';

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

interface AutolinkingConfig {
  dependencies: Partial<Record<string, { platforms: Record<PlatformName, object | null> }>>;
}

export function listNativeLibraries(): string[] {
  return Object.keys(readJson<PackageManifest>('package.json').dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
}

export function checkAutolinking() {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
  for (const library of listNativeLibraries()) {
    for (const platform of platforms) {
      const isLinked = Boolean(config.dependencies[library]?.platforms[platform]);
      assert(isLinked, `${library} is not autolinked on ${platform}`);
    }
  }
}

export function checkCodegen(platform: PlatformName) {
  const outputDirectory = `build/codegen/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  runReactNativeCli(['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`]);

  const headerPaths = listPaths(outputDirectory, /\.h$/);
  for (const library of listNativeLibraries()) {
    const { codegenConfig } = readJson<PackageManifest>(`node_modules/${library}/package.json`);
    if (codegenConfig && !codegenConfig.includesGeneratedCode) {
      const hasHeader = headerPaths.some(path => path.includes(codegenConfig.name));
      assert(hasHeader, `codegen wrote no header for ${library} on ${platform}`);
    }
  }
}
