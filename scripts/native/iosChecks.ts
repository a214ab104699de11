import assert from 'node:assert/strict';
import { accessSync, constants, readdirSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { parse as parsePlist } from 'plist';
import { project, type Section } from 'xcode';
import {
  assertFileExists,
  listCaptures,
  listPaths,
  readJson,
  readText,
  readXml,
} from './projectFiles';

interface InfoPlist extends Record<string, unknown> {
  UIAppFonts: string[];
  UILaunchStoryboardName: string;
}

const appDirectory = 'ios/BreweryCheck';
const catalogDirectory = `${appDirectory}/Images.xcassets`;
const projectDirectory = 'ios/BreweryCheck.xcodeproj';
const projectPath = `${projectDirectory}/project.pbxproj`;

function readInfoPlist(): InfoPlist {
  return parsePlist(readText(`${appDirectory}/Info.plist`)) as InfoPlist;
}

function listEntries<Entry>(section: Section<Entry>): Entry[] {
  return Object.values(section).filter((entry): entry is Entry => typeof entry !== 'string');
}

export function checkIosXmlFiles() {
  listPaths(appDirectory, /\.(plist|xcprivacy|storyboard)$/).forEach(readXml);
  listPaths(projectDirectory, /\.xcscheme$/).forEach(readXml);
  listPaths(appDirectory, /\.(plist|xcprivacy)$/).forEach(path => parsePlist(readText(path)));
}

export function checkXcodeObjectIds() {
  const definedIds = listCaptures(readText(projectPath), /^\t\t([0-9A-F]{24})\b/gm);
  for (const path of listPaths(projectDirectory, /\.(pbxproj|xcscheme)$/)) {
    for (const id of listCaptures(readText(path), /\b([0-9A-F]{24})\b/g)) {
      assert(definedIds.includes(id), `${path} references the undefined object ${id}`);
    }
  }
}

export function checkXcodeFileReferences() {
  listEntries(project(projectPath).parseSync().pbxFileReferenceSection())
    .filter(reference => reference.sourceTree === '"<group>"')
    .map(reference => reference.path.replaceAll('"', ''))
    // `pod install` creates these.
    .filter(path => !path.startsWith('Target Support Files/'))
    .forEach(path => assertFileExists(`ios/${path}`));

  for (const scriptPath of listCaptures(readText(projectPath), /\$SRCROOT\/([\w/-]+\.sh)/g)) {
    accessSync(`ios/${scriptPath}`, constants.X_OK);
  }
}

export function checkXcodeBuildPhases() {
  const xcodeProject = project(projectPath).parseSync();
  const { UIAppFonts, UILaunchStoryboardName } = readInfoPlist();
  assert.deepEqual(UIAppFonts, readdirSync('src/assets/fonts'), 'UIAppFonts must list every font');

  const resourceNames = [
    ...UIAppFonts,
    `${UILaunchStoryboardName}.storyboard`,
    'Images.xcassets',
    'PrivacyInfo.xcprivacy',
  ];
  const expectedEntries = [
    ...resourceNames.map(name => `${name} in Resources`),
    ...listPaths(appDirectory, /\.swift$/).map(path => `${basename(path)} in Sources`),
  ];
  const actualEntries = [
    ...xcodeProject.pbxResourcesBuildPhaseObj().files,
    ...xcodeProject.pbxSourcesBuildPhaseObj().files,
  ].map(file => file.comment);
  for (const entry of expectedEntries) {
    assert(actualEntries.includes(entry), `${projectPath} lacks "${entry}"`);
  }
}

/** Gradle reads the version from package.json, and Xcode cannot. */
export function checkXcodeVersion() {
  const { version } = readJson<{ version: string }>('package.json');
  const section = project(projectPath).parseSync().pbxXCBuildConfigurationSection();
  for (const { buildSettings } of listEntries(section)) {
    if ('PRODUCT_BUNDLE_IDENTIFIER' in buildSettings) {
      assert.equal(
        buildSettings.MARKETING_VERSION,
        version,
        `MARKETING_VERSION must be ${version}`,
      );
    }
  }
}

export function checkIosAssetCatalog() {
  for (const path of listPaths(catalogDirectory, /Contents\.json$/)) {
    const { images = [] } = readJson<{ images?: { filename: string }[] }>(path);
    images.forEach(image => assertFileExists(`${dirname(path)}/${image.filename}`));
  }
  for (const storyboard of listPaths(appDirectory, /\.storyboard$/).map(readText)) {
    for (const name of listCaptures(storyboard, /<image name="(\w+)"/g)) {
      assertFileExists(`${catalogDirectory}/${name}.imageset`);
    }
    for (const name of listCaptures(storyboard, /<namedColor name="(\w+)"/g)) {
      assertFileExists(`${catalogDirectory}/${name}.colorset`);
    }
  }
}

const usageDescriptionKeysByHandler: Partial<Record<string, string[]>> = {
  Camera: ['NSCameraUsageDescription'],
  LocationAccuracy: ['NSLocationTemporaryUsageDescriptionDictionary'],
  LocationWhenInUse: ['NSLocationWhenInUseUsageDescription'],
  Notifications: [],
};

/** iOS terminates an app that requests a permission without its usage description. */
export function checkIosUsageDescriptions() {
  const infoPlist = readInfoPlist();
  const [handlerList] = listCaptures(readText('ios/Podfile'), /setup_permissions\(([^)]+)\)/g);
  for (const handler of listCaptures(handlerList, /'(\w+)'/g)) {
    const keys = usageDescriptionKeysByHandler[handler];
    assert(keys, `usageDescriptionKeysByHandler lacks the permission handler ${handler}`);
    keys.forEach(key => assert(infoPlist[key], `Info.plist lacks ${key}`));
  }
}
