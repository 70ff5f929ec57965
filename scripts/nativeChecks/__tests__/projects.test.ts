import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from '../androidProject';
import { checkIosProject } from '../iosProject';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const STYLES = 'android/app/src/main/res/values/styles.xml';
const GRADLE = 'android/app/build.gradle';
const PROJECT = 'ios/Siteround.xcodeproj/project.pbxproj';
const INFO = 'ios/Siteround/Info.plist';
const STRINGS = 'ios/Siteround/ko.lproj/InfoPlist.strings';
const STORYBOARD = 'ios/Siteround/LaunchScreen.storyboard';
const ICON = 'ios/Siteround/Images.xcassets/AppIcon.appiconset/Contents.json';

let directory: string;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(tmpdir(), 'siteround-projects-'));
  for (const name of ['android', 'ios']) {
    fs.cpSync(name, path.join(directory, name), {
      recursive: true,
      filter: source => !/\/(build|Pods|\.cxx|\.gradle)$/.test(source),
    });
  }
  for (const name of ['map', 'node_modules', 'package.json']) {
    fs.symlinkSync(path.resolve(name), path.join(directory, name));
  }
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

function replaceText(relativePath: string, oldText: string, newText: string) {
  const filePath = path.join(directory, relativePath);
  const text = fs.readFileSync(filePath, 'utf8');
  fs.writeFileSync(filePath, text.replace(oldText, newText));
}

function checkProjects() {
  return [
    ...checkAndroidProject(path.join(directory, 'android')),
    ...checkIosProject(path.join(directory, 'ios')),
  ];
}

it('accepts the unmodified projects', () => {
  expect(checkProjects()).toEqual([]);
});

it.each([
  [MANIFEST, '</queries>'],
  [STYLES, '</style>'],
  [PROJECT, '};'],
  [INFO, '</array>'],
  [STRINGS, ';'],
  [STORYBOARD, '</subviews>'],
  [ICON, '{'],
])('fails when %s lacks a %s', (relativePath, token) => {
  replaceText(relativePath, token, '');

  expect(checkProjects).toThrow(`${relativePath} does not parse`);
});

it.each([
  [MANIFEST, '@mipmap/ic_launcher', '@mipmap/absent'],
  [MANIFEST, 'MainActivity', 'AbsentActivity'],
  [STYLES, '@color/primary', '@color/absent'],
  [GRADLE, 'Pretendard-Bold.otf', 'Absent.otf'],
  [PROJECT, 'Siteround/SceneDelegate.swift', 'Siteround/Absent.swift'],
  [PROJECT, '761780EC2CA45674006654EE', 'AAAAAAAAAAAAAAAAAAAAAAAA'],
  [INFO, 'Pretendard-Bold.otf', 'Absent.otf'],
  [STORYBOARD, 'LaunchLogo', 'AbsentLogo'],
  [ICON, 'icon.png', 'absent.png'],
])('reports that %s replaces %s with %s', (relativePath, name, missingName) => {
  replaceText(relativePath, name, missingName);

  expect(checkProjects()).toEqual([expect.stringContaining(missingName)]);
});

it('reports a usage description that has no translation', () => {
  replaceText(STRINGS, 'NSCameraUsageDescription', 'OtherKey');

  expect(checkProjects()).toEqual([
    expect.stringMatching(
      /NSCameraUsageDescription.* missing from .*ko\.lproj/,
    ),
  ]);
});
