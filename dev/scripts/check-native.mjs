/** Runs the checks of the phone builds that need neither Xcode nor the Android SDK. Writes to build/native. */
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { checkXcodeProject } from './check-native-xcode.mjs';
import { rootDirectory } from './environment.mjs';

const PLATFORMS = ['android', 'ios'];
const RELEASE_API_URL = 'https://api.sokuri.example';
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|e2e|test|node_modules\/(react-dom|react-native-web))\//;
const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}-bin/hermesc`;
const OUTPUT_DIRECTORY = 'build/native';

const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));

/** Returns the standard output, or throws an error that contains both outputs. */
function runCommand(command, args, variables = {}) {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    env: { ...process.env, ...variables },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  assert.ifError(error);
  assert(
    status === 0,
    `${command} ${args[0]} exited with status=${status}.\n${stdout}${stderr}`,
  );
  return stdout;
}

const runReactNative = (args, variables) =>
  runCommand('node_modules/.bin/react-native', args, variables);

function buildReleaseBundle(platform, apiUrl) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  runReactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // As in Gradle and Xcode, where Hermes optimizes the bundle instead.
      '--minify=false',
      '--max-workers=2',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { SOKURI_API_URL: apiUrl },
  );
  return bundlePath;
}

function listBundledSources(bundlePath) {
  const { sections } = readJson(`${bundlePath}.map`);
  return sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative(rootDirectory, source));
}

function checkReleaseBundle(platform) {
  const bundlePath = buildReleaseBundle(platform, RELEASE_API_URL);
  assert(
    readFileSync(bundlePath, 'utf8').includes(RELEASE_API_URL),
    `${bundlePath} lacks SOKURI_API_URL=${RELEASE_API_URL}.`,
  );

  const sources = listBundledSources(bundlePath);
  assert(sources.includes('src/App.tsx'), `${bundlePath}.map lacks the app.`);
  assert.deepEqual(
    sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    `${bundlePath} contains development sources.`,
  );

  runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${OUTPUT_DIRECTORY}/${platform}.hbc`,
    bundlePath,
  ]);
}

function checkApiUrlValidation() {
  for (const apiUrl of ['', 'http://api.sokuri.example']) {
    assert.throws(
      () => buildReleaseBundle('android', apiUrl),
      /requires an https address in SOKURI_API_URL/,
      `A release bundle must be rejected with SOKURI_API_URL="${apiUrl}".`,
    );
  }
}

/** Returns the manifests of the app's dependencies that contain native code. */
function listNativeLibraries() {
  return Object.keys(readJson('package.json').dependencies)
    .filter(name => name !== 'react-native')
    .filter(name =>
      readdirSync(`node_modules/${name}`).some(fileName =>
        fileName.endsWith('.podspec'),
      ),
    )
    .map(name => readJson(`node_modules/${name}/package.json`));
}

function checkAutolinking() {
  const { dependencies, project } = JSON.parse(runReactNative(['config']));
  for (const platform of PLATFORMS) {
    assert(project[platform], `No project found for platform=${platform}.`);
    for (const { name } of listNativeLibraries()) {
      assert(
        dependencies[name]?.platforms[platform],
        `${name} is not autolinked for platform=${platform}.`,
      );
    }
  }
}

function checkCodegen(platform) {
  const codegenDirectory = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  const outputPaths = readdirSync(codegenDirectory, { recursive: true });
  for (const { name, codegenConfig } of listNativeLibraries()) {
    if (codegenConfig && !codegenConfig.includesGeneratedCode) {
      assert(
        outputPaths.some(outputPath => outputPath.includes(codegenConfig.name)),
        `Codegen wrote nothing for ${name} with platform=${platform}.`,
      );
    }
  }
}

function runCheck(title, check) {
  console.log(`Checking ${title}`);
  check();
}

process.chdir(rootDirectory);
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

runCheck('the Xcode project', () => checkXcodeProject('ios/Sokuri.xcodeproj'));
runCheck('autolinking', checkAutolinking);
runCheck('the validation of SOKURI_API_URL', checkApiUrlValidation);
for (const platform of PLATFORMS) {
  runCheck(`codegen for ${platform}`, () => checkCodegen(platform));
  runCheck(`the ${platform} bundle`, () => checkReleaseBundle(platform));
}
