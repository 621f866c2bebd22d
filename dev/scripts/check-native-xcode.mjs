import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import xcode from 'xcode';

const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;
const FILE_SETTINGS = [
  'CODE_SIGN_ENTITLEMENTS',
  'INFOPLIST_FILE',
  'SWIFT_OBJC_BRIDGING_HEADER',
];

const unquote = (value = '') => value.replace(/^"(.*)"$/, '$1');

function parseProject(projectPath) {
  const { objects, rootObject } = xcode
    .project(path.join(projectPath, 'project.pbxproj'))
    .parseSync().hash.project;
  const objectById = new Map(
    Object.values(objects)
      .flatMap(section => Object.entries(section))
      .filter(([key]) => !key.endsWith('_comment')),
  );
  return { objectById, mainGroupId: objectById.get(rootObject).mainGroup };
}

/** Returns the files under the group or file `id`, except those that a build or `pod install` creates. */
function listSourceFiles(objectById, id, parentDirectory) {
  const object = objectById.get(id);
  if (unquote(object.sourceTree) !== '<group>' || object.path === 'Pods') {
    return [];
  }
  const filePath = path.join(parentDirectory, unquote(object.path));
  return (
    object.children?.flatMap(child =>
      listSourceFiles(objectById, child.value, filePath),
    ) ?? [{ id, filePath }]
  );
}

function listUncompiledSwiftFiles(objects, sourceFiles, directory) {
  const builtIds = new Set(objects.map(object => object.fileRef));
  const builtPaths = sourceFiles
    .filter(({ id }) => builtIds.has(id))
    .map(({ filePath }) => filePath);
  return objects
    .filter(object => object.isa === 'PBXNativeTarget')
    .map(target => path.join(directory, target.name))
    .flatMap(targetDirectory =>
      readdirSync(targetDirectory).map(name =>
        path.join(targetDirectory, name),
      ),
    )
    .filter(filePath => filePath.endsWith('.swift'))
    .filter(filePath => !builtPaths.includes(filePath));
}

/** Asserts that the project parses, and that its object references and file references all resolve. */
export function checkXcodeProject(projectPath) {
  const directory = path.dirname(projectPath);
  const { objectById, mainGroupId } = parseProject(projectPath);
  const objects = [...objectById.values()];

  const referencedIds = JSON.stringify(objects).match(OBJECT_ID_PATTERN);
  assert.deepEqual(
    referencedIds.filter(id => !objectById.has(id)),
    [],
    `${projectPath} refers to undefined objects.`,
  );

  const sourceFiles = listSourceFiles(objectById, mainGroupId, directory);
  const settingPaths = objects
    .flatMap(object => FILE_SETTINGS.map(name => object.buildSettings?.[name]))
    .filter(Boolean)
    .map(value => path.join(directory, unquote(value)));
  assert.deepEqual(
    [...sourceFiles.map(file => file.filePath), ...settingPaths].filter(
      filePath => !existsSync(filePath),
    ),
    [],
    `${projectPath} refers to missing files.`,
  );

  assert.deepEqual(
    listUncompiledSwiftFiles(objects, sourceFiles, directory),
    [],
    `${projectPath} does not compile every Swift file.`,
  );
}
