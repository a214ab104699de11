// Checks what can be checked in android/ and ios/ without an SDK. It compiles nothing.
import * as android from './native/androidChecks';
import * as ios from './native/iosChecks';
import { checkAutolinking, checkCodegen } from './native/libraryChecks';

const checksByName = {
  Autolinking: checkAutolinking,
  'Android codegen': () => checkCodegen('android'),
  'Android classes': android.checkAndroidClasses,
  'Android resources': android.checkAndroidResources,
  'Android permissions': android.checkAndroidPermissions,
  'Android fonts': android.checkAndroidFonts,
  'iOS codegen': () => checkCodegen('ios'),
  'iOS plists and storyboards': ios.checkIosXmlFiles,
  'iOS asset catalog': ios.checkIosAssetCatalog,
  'iOS usage descriptions': ios.checkIosUsageDescriptions,
  'Xcode object IDs': ios.checkXcodeObjectIds,
  'Xcode file references': ios.checkXcodeFileReferences,
  'Xcode build phases': ios.checkXcodeBuildPhases,
  'Xcode version': ios.checkXcodeVersion,
};

for (const [name, runCheck] of Object.entries(checksByName)) {
  try {
    runCheck();
    console.log(`ok      ${name}`);
  } catch (error) {
    console.error(`FAILED  ${name}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
