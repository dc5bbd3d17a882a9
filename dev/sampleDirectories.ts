import { createMutex } from '@/lib/task';
import { createSampleContent } from './sampleContent';
import { SAMPLE_FILES } from './sampleFiles';

const ROLL_NAME = 'Sample camera roll';
const TARGET_NAME = 'Sample target';

const runExclusively = createMutex();

async function openDirectory(name: string, create: boolean) {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(name, { create });
}

async function recreateDirectory(name: string) {
  const root = await navigator.storage.getDirectory();
  await openDirectory(name, true);
  await root.removeEntry(name, { recursive: true });
  return openDirectory(name, true);
}

async function createSampleRoll() {
  const directory = await recreateDirectory(ROLL_NAME);
  await Promise.all(
    SAMPLE_FILES.map(async (file, index) => {
      const handle = await directory.getFileHandle(file.name, { create: true });
      const content = await createSampleContent(file, index);
      await content.stream().pipeTo(await handle.createWritable());
    }),
  );
  return directory;
}

/** Opens the sample in origin-private storage, and creates it on first use. */
export function openSampleRoll() {
  return runExclusively(() =>
    openDirectory(ROLL_NAME, false).catch(createSampleRoll),
  );
}

export function openSampleTarget() {
  return runExclusively(() => openDirectory(TARGET_NAME, true));
}

export function resetSamples() {
  return runExclusively(() =>
    Promise.all([createSampleRoll(), recreateDirectory(TARGET_NAME)]),
  );
}
