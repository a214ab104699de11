import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, parse } from 'node:path';
import { listNativeLibraries } from './libraryChecks';
import { assertFileExists, listCaptures, listPaths, readText, readXml } from './projectFiles';

interface NamedElement {
  'android:name': string;
}

interface Manifest {
  'uses-permission'?: NamedElement[];
  application: [NamedElement & { activity: NamedElement[] }];
}

const mainDirectory = 'android/app/src/main';
const manifestPath = `${mainDirectory}/AndroidManifest.xml`;

function readManifest(path: string): Manifest {
  return readXml<{ manifest: [Manifest] }>(path).manifest[0];
}

function listPermissions(path: string): string[] {
  return (readManifest(path)['uses-permission'] ?? []).map(element => element['android:name']);
}

/** Returns the resources that a file defines, as `type/name`. */
function listDefinedResources(path: string): string[] {
  const [directoryType] = basename(dirname(path)).split('-');
  if (directoryType !== 'values') {
    return [`${directoryType}/${parse(path).name}`];
  }
  const { resources } = readXml<{ resources: [Record<string, { name: string }[]>] }>(path);
  return Object.entries(resources[0]).flatMap(([type, elements]) =>
    elements.map(element => `${type}/${element.name}`),
  );
}

export function checkAndroidClasses() {
  const [application] = readManifest(manifestPath).application;
  for (const element of [application, ...application.activity]) {
    const className = element['android:name'].slice(1);
    assertFileExists(`${mainDirectory}/java/org/brewerycheck/app/${className}.kt`);
  }
}

export function checkAndroidResources() {
  const resourcePaths = listPaths(`${mainDirectory}/res`, /\.(png|xml)$/);
  const definedResources = new Set(resourcePaths.flatMap(listDefinedResources));
  for (const path of listPaths(mainDirectory, /\.xml$/)) {
    readXml(path);
    // AppCompat defines the resources that start with abc_.
    for (const resource of listCaptures(readText(path), /@(\w+\/(?!abc_)[\w.]+)/g)) {
      assert(definedResources.has(resource), `${path} references the undefined @${resource}`);
    }
  }
}

/** The manifest merger adds a library's permissions unless the app's manifest removes them. */
export function checkAndroidPermissions() {
  const reviewedPermissions = listPermissions(manifestPath);
  for (const library of listNativeLibraries()) {
    const path = `node_modules/${library}/android/src/main/AndroidManifest.xml`;
    for (const permission of existsSync(path) ? listPermissions(path) : []) {
      assert(
        reviewedPermissions.includes(permission),
        `${library} adds ${permission}; declare or remove it in ${manifestPath}`,
      );
    }
  }
}

export function checkAndroidFonts() {
  for (const fileName of readdirSync('src/assets/fonts')) {
    const copyPath = `${mainDirectory}/assets/fonts/${fileName}`;
    const isCurrent = readFileSync(copyPath).equals(readFileSync(`src/assets/fonts/${fileName}`));
    assert(isCurrent, `${copyPath} is stale; run scripts/generateNativeAssets.ts`);
  }
}
