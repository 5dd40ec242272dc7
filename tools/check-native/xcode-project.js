import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import { findCaptures, listFiles, readJson, readText } from './project-files';

const TARGET_MEMBER_PATTERN = /\.(m|storyboard|strings|swift|xcprivacy)$/;
const SCENE_DELEGATE_PATTERN = /UISceneDelegateClassName<\/key>\s*<string>[^<]+\.(\w+)</g;

/** Returns `{ filePath, referenceId }` for each file below a group. A build phase lists a localised file by its group. */
function listGroupFiles(objects, id, parentPath) {
  const { isa, children, sourceTree, path: relativePath = '' } = objects[id];
  const filePath = path.join(parentPath, relativePath);
  if (sourceTree !== '<group>' || relativePath === 'Pods') {
    return [];
  }
  const files = children?.flatMap(childId => listGroupFiles(objects, childId, filePath)) ?? [{ filePath }];
  return isa === 'PBXGroup' ? files : files.map(file => ({ ...file, referenceId: id }));
}

function listCatalogImages(contentsPath) {
  return (readJson(contentsPath).images ?? []).map(image => path.join(path.dirname(contentsPath), image.filename));
}

/** Finds references to missing objects and files, source files that no target builds, and a missing scene. */
export function checkXcodeProject() {
  const text = readText('ios/Baravik.xcodeproj/project.pbxproj');
  const { objects, rootObject } = parseProject(text);
  const undefinedIds = findCaptures(text, /\b([0-9A-F]{24})\b/g).filter(id => !objects[id]);
  if (undefinedIds.length > 0) {
    return undefinedIds.map(id => `object ${id} is referenced but not defined`);
  }

  const { mainGroup, targets } = objects[rootObject];
  const existingPaths = listFiles('ios');
  const groupFiles = listGroupFiles(objects, mainGroup, 'ios');
  const builtIds = targets
    .flatMap(targetId => objects[targetId].buildPhases)
    .flatMap(phaseId => objects[phaseId].files)
    .map(buildFileId => objects[buildFileId].fileRef);
  const builtPaths = groupFiles.filter(file => builtIds.includes(file.referenceId)).map(file => file.filePath);
  const buildSettingPaths = Object.values(objects)
    .flatMap(({ buildSettings }) => [buildSettings?.INFOPLIST_FILE, buildSettings?.CODE_SIGN_ENTITLEMENTS])
    .filter(Boolean)
    .map(relativePath => `ios/${relativePath}`);
  const imagePaths = existingPaths.filter(filePath => filePath.endsWith('/Contents.json')).flatMap(listCatalogImages);
  const [sceneDelegateName] = findCaptures(readText('ios/Baravik/Info.plist'), SCENE_DELEGATE_PATTERN);
  const hasSceneDelegate = builtPaths.includes(`ios/Baravik/${sceneDelegateName}.swift`);

  return [
    ...(hasSceneDelegate ? [] : [`UISceneDelegateClassName must name a built class, got ${sceneDelegateName}`]),
    ...[...groupFiles.map(file => file.filePath), ...buildSettingPaths, ...imagePaths]
      .filter(filePath => !existsSync(filePath))
      .map(filePath => `${filePath} is referenced but does not exist`),
    ...existingPaths
      .filter(filePath => TARGET_MEMBER_PATTERN.test(filePath) && !builtPaths.includes(filePath))
      .map(filePath => `${filePath} belongs to no target`)
  ];
}
