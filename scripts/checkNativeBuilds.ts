/** Checks what can be checked of the phone builds without their SDKs. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const workDirectory = mkdtempSync(join(tmpdir(), 'daymark-native-'));

function runCommand(command: string, cwd = process.cwd()) {
  return execSync(command, { cwd, encoding: 'utf8' });
}

function readOutput(...segments: string[]) {
  return readFileSync(join(workDirectory, ...segments), 'utf8');
}

function checkBundles() {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeFlag = process.arch === 'x64' ? '' : '--no-bytecode';
  runCommand(
    `expo export -p android -p ios ${bytecodeFlag} --source-maps --output-dir "${join(workDirectory, 'export')}"`,
  );
  for (const platform of ['android', 'ios']) {
    const directory = join('export/_expo/static/js', platform);
    const mapName = readdirSync(join(workDirectory, directory)).find((name) =>
      name.endsWith('.map'),
    );
    assert(mapName, `${directory} has no source map`);

    const sources: string[] = JSON.parse(
      readOutput(directory, mapName),
    ).sources;
    assert(
      sources.includes('/App.tsx'),
      `the ${platform} bundle lacks App.tsx`,
    );
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|bench)\//.test(source)),
      [],
    );
  }
}

function checkAutolinking() {
  assert.match(
    runCommand('expo-modules-autolinking resolve -p android --json'),
    /app\.daymark\.documenttree\.DocumentTreeModule/,
  );
}

/** Prebuild rewrites package.json, so it runs on a copy of the project's configuration. */
function checkManifests() {
  for (const path of [
    'package.json',
    'app.config.js',
    'assets',
    'plugins',
    'src/design-system',
  ]) {
    cpSync(path, join(workDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(workDirectory, 'node_modules'));
  runCommand('expo prebuild --no-install', workDirectory);

  const manifest = readOutput('android/app/src/main/AndroidManifest.xml');
  const permissions = [
    ...manifest.matchAll(
      /<uses-permission android:name="android\.permission\.(\w+)"[^>]*>/g,
    ),
  ]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(permissions.sort(), ['ACCESS_MEDIA_LOCATION', 'INTERNET']);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(
    readOutput('android/app/src/release/AndroidManifest.xml'),
    /INTERNET" tools:node="remove"/,
  );
  assert.match(
    readOutput('android/app/build.gradle'),
    /applicationId 'app\.daymark\.renamer'/,
  );
  assert.doesNotMatch(readOutput('ios/Daymark/Info.plist'), /UsageDescription/);
}

try {
  for (const runCheck of [checkAutolinking, checkManifests, checkBundles]) {
    runCheck();
    console.log(`${runCheck.name} passed`);
  }
} finally {
  rmSync(workDirectory, { recursive: true });
}
