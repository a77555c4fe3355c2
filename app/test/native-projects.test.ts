import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { name as appName } from '../app.json';
import { createLinkingOptions } from '../src/navigation/linking';

const APP_DIRECTORY = resolve(__dirname, '..');
const KOTLIN_DIRECTORY = 'android/app/src/main/java/shop/grocer/app';

const readProjectFile = (path: string) => readFileSync(resolve(APP_DIRECTORY, path), 'utf8');

test.each(['android/settings.gradle', 'android/app/build.gradle'])(
  'every relative path in %s exists',
  (file) => {
    const paths = readProjectFile(file).match(/(?<=["'])\.\.\/[^"']+/g);

    expect(paths).not.toBeNull();
    expect(paths.filter((path) => !existsSync(resolve(APP_DIRECTORY, file, '..', path)))).toEqual([]);
  },
);

test.each(['reactNativeDir', 'codegenDir', 'cliFile', 'hermesCommand'])(
  'Gradle overrides %s, whose default is wrong in a workspace',
  (property) => {
    expect(readProjectFile('android/app/build.gradle')).toMatch(
      new RegExp(`^ +${property} = file\\("\\.\\./`, 'm'),
    );
  },
);

test.each([`${KOTLIN_DIRECTORY}/MainApplication.kt`, 'ios/Grocer/SceneDelegate.swift'])(
  '%s names a dev entry that exists',
  (file) => {
    const [, entry] = /"(dev\/[^"]+)"/.exec(readProjectFile(file));

    expect(existsSync(resolve(APP_DIRECTORY, '..', `${entry}.ts`))).toBe(true);
  },
);

test.each([`${KOTLIN_DIRECTORY}/MainActivity.kt`, 'ios/Grocer/SceneDelegate.swift'])(
  '%s starts the registered component',
  (file) => {
    expect(readProjectFile(file)).toContain(`"${appName}"`);
  },
);

test("both platforms register the scheme of the app's links", () => {
  const scheme = createLinkingOptions({ tabs: [], screens: [] }, 'https://shop.example').prefixes[0].replace(
    '://',
    '',
  );

  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(`android:scheme="${scheme}"`);
  expect(readProjectFile('ios/Grocer/Info.plist')).toContain(`<string>${scheme}</string>`);
});
