import { DEFAULT_OPTIONS } from '@/rename/domain/defaultOptions';
import { createPreview } from '@/rename/domain/preview';
import { scanDirectory } from '@/rename/domain/scanDirectory';
import { buildJpeg } from './media/jpeg';
import { createStorageFixture } from './storageFixture';

/** Each of `files` is a name, or `{ name, exif, subSecond, modifiedAt }`. */
export function writeFiles(directory, files) {
  for (const file of files) {
    const { name, exif, subSecond, modifiedAt } =
      typeof file === 'string' ? { name: file } : file;
    const content = exif ? buildJpeg({ original: exif, subSecond }) : undefined;
    directory.writeFile(name, content, modifiedAt);
  }
}

/** Previews every media file of `directory`; `options` overrides the defaults. */
export async function previewDirectory(fileStore, directory, options = {}) {
  const scan = await scanDirectory(fileStore, {
    uri: directory.uri,
    name: directory.name,
  });
  return createPreview(fileStore, scan, scan.mediaFiles, {
    ...DEFAULT_OPTIONS,
    ...options,
  });
}

export function createPlanningFixture(files, targetFiles = []) {
  const { source, target, createFileStore } = createStorageFixture('memory');
  writeFiles(source, files);
  writeFiles(target, targetFiles);
  return { fileStore: createFileStore(), source, target };
}

export function planFiles(files, options = {}, targetFiles = []) {
  const { fileStore, source, target } = createPlanningFixture(
    files,
    targetFiles,
  );
  return previewDirectory(fileStore, source, {
    targetDirectory: target,
    ...options,
  });
}

export async function planFile(file, options = {}) {
  return (await planFiles([file], options)).rows[0];
}

/** Maps each old name to its new name. */
export function getNewNames(plan) {
  return Object.fromEntries(
    plan.rows.map((row) => [row.file.name, row.newName]),
  );
}
