import path from 'node:path';
import {
  checkReferences,
  createExistenceCheck,
  findFiles,
  findMatches,
  readXmlElements,
} from './projectFiles';

const PACKAGE_DIRECTORY = 'java/com/siteround/app';

/** Returns the resources that a file defines, such as `@color/primary`. */
function listDefinedResources(filePath: string): string[] {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.parse(filePath).name}`];
  }
  return readXmlElements(filePath).map(
    element => `@${element.tagName}/${element.getAttribute('name')}`,
  );
}

function listUsedResources(filePath: string): string[] {
  return readXmlElements(filePath)
    .flatMap(element => [...element.attributes, ...element.childNodes])
    .map(node => node.nodeValue ?? '')
    .filter(value => /^@\w+\/[\w.]+$/.test(value));
}

export function checkAndroidProject(projectDirectory: string): string[] {
  const appDirectory = path.join(projectDirectory, 'app');
  const sourceDirectory = path.join(appDirectory, 'src/main');
  const manifestPath = path.join(sourceDirectory, 'AndroidManifest.xml');
  const gradlePath = path.join(appDirectory, 'build.gradle');

  const resourcePaths = findFiles(
    path.join(sourceDirectory, 'res'),
    /\.(xml|png)$/,
  );
  const resources = new Set(resourcePaths.flatMap(listDefinedResources));
  const classNames = findMatches(manifestPath, /android:name="\.(\w+)"/g);

  return [
    ...findFiles(sourceDirectory, /\.xml$/).flatMap(xmlPath =>
      checkReferences(xmlPath, listUsedResources(xmlPath), name =>
        resources.has(name),
      ),
    ),
    ...checkReferences(
      manifestPath,
      classNames.map(className => `${className}.kt`),
      createExistenceCheck(path.join(sourceDirectory, PACKAGE_DIRECTORY)),
    ),
    ...checkReferences(
      gradlePath,
      // A file whose existence the script tests at once is optional.
      findMatches(gradlePath, /\bfile\("([^"]+)"\)(?!\.exists)/g),
      createExistenceCheck(appDirectory),
    ),
  ];
}
