import path from 'node:path';
import { parse as parseOpenStepPlist } from '@bacons/xcode/json';
import plist from 'plist';
import { z } from 'zod';
import {
  checkReferences,
  createExistenceCheck,
  findFiles,
  findMatches,
  parseFile,
  readXmlElements,
} from './projectFiles';

const projectObjectsSchema = z.record(
  z.string(),
  z.object({
    isa: z.string(),
    path: z.string().optional(),
    sourceTree: z.string().optional(),
    fileRef: z.string().optional(),
    files: z.array(z.string()).optional(),
    buildSettings: z
      .object({ INFOPLIST_FILE: z.string().optional() })
      .optional(),
  }),
);
const infoPlistSchema = z.looseObject({ UIAppFonts: z.array(z.string()) });
const assetContentsSchema = z.object({
  images: z.array(z.object({ filename: z.string() })).default([]),
});

type ProjectObjects = z.infer<typeof projectObjectsSchema>;

/** Omits the build products and the files that `pod install` creates. */
function listProjectFiles(objects: ProjectObjects): string[] {
  return Object.values(objects)
    .flatMap(object =>
      object.isa === 'PBXFileReference' && object.sourceTree === '<group>'
        ? (object.path ?? [])
        : (object.buildSettings?.INFOPLIST_FILE ?? []),
    )
    .filter(filePath => !filePath.startsWith('Target Support Files/'));
}

function listBundledFileNames(objects: ProjectObjects): string[] {
  return Object.values(objects)
    .filter(object => object.isa === 'PBXResourcesBuildPhase')
    .flatMap(phase => phase.files ?? [])
    .flatMap(buildFileId => objects[buildFileId]?.fileRef ?? [])
    .flatMap(fileId => objects[fileId]?.path ?? [])
    .map(filePath => path.basename(filePath));
}

function checkInfoPlist(
  appDirectory: string,
  objects: ProjectObjects,
): string[] {
  const infoPath = path.join(appDirectory, 'Info.plist');
  const info = parseFile(infoPath, text =>
    infoPlistSchema.parse(plist.parse(text)),
  );
  const bundledFileNames = listBundledFileNames(objects);
  const usageKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  return [
    ...checkReferences(infoPath, info.UIAppFonts, name =>
      bundledFileNames.includes(name),
    ),
    ...findFiles(appDirectory, /InfoPlist\.strings$/).flatMap(stringsPath => {
      // A strings file is the body of an OpenStep dictionary.
      const strings = parseFile(stringsPath, text =>
        parseOpenStepPlist(`{${text}}`),
      );
      return checkReferences(infoPath, usageKeys, key => key in strings).map(
        problem => `${problem} from ${stringsPath}`,
      );
    }),
  ];
}

function checkAssetCatalog(appDirectory: string): string[] {
  const catalogDirectory = path.join(appDirectory, 'Images.xcassets');
  const storyboardPath = path.join(appDirectory, 'LaunchScreen.storyboard');
  const imageNames = findMatches(storyboardPath, /\bimage="(\w+)"/g);
  const colorNames = findMatches(storyboardPath, /<color [^>]*name="(\w+)"/g);
  return [
    ...checkReferences(
      storyboardPath,
      [
        ...imageNames.map(name => `${name}.imageset`),
        ...colorNames.map(name => `${name}.colorset`),
      ],
      createExistenceCheck(catalogDirectory),
    ),
    ...findFiles(catalogDirectory, /Contents\.json$/).flatMap(contentsPath => {
      const { images } = parseFile(contentsPath, text =>
        assetContentsSchema.parse(JSON.parse(text)),
      );
      return checkReferences(
        contentsPath,
        images.map(image => image.filename),
        createExistenceCheck(path.dirname(contentsPath)),
      );
    }),
  ];
}

export function checkIosProject(projectDirectory: string): string[] {
  const appDirectory = path.join(projectDirectory, 'Siteround');
  const xcodeDirectory = path.join(projectDirectory, 'Siteround.xcodeproj');
  const projectPath = path.join(xcodeDirectory, 'project.pbxproj');
  const schemePaths = findFiles(xcodeDirectory, /\.xcscheme$/);
  const xmlPaths = findFiles(appDirectory, /\.(plist|storyboard|xcprivacy)$/);

  // Throws unless each file is well-formed.
  [...xmlPaths, ...schemePaths].forEach(readXmlElements);
  const objects = parseFile(projectPath, text =>
    projectObjectsSchema.parse(parseOpenStepPlist(text).objects),
  );

  return [
    ...[projectPath, ...schemePaths].flatMap(filePath =>
      checkReferences(
        filePath,
        findMatches(filePath, /\b([0-9A-F]{24})\b/g),
        objectId => objectId in objects,
      ),
    ),
    ...checkReferences(
      projectPath,
      listProjectFiles(objects),
      createExistenceCheck(projectDirectory),
    ),
    ...checkInfoPlist(appDirectory, objects),
    ...checkAssetCatalog(appDirectory),
  ];
}
