import type { Page } from '@playwright/test';

/** Reads and changes directories in the origin-private file system. Content is Latin-1 text. */
export function createPrivateStorage(page: Page) {
  async function runInDirectory({ name }, action, parameter?) {
    const handle = await page.evaluateHandle(
      async (directoryName) =>
        (await navigator.storage.getDirectory()).getDirectoryHandle(
          directoryName,
          { create: true },
        ),
      name,
    );
    return handle.evaluate(action, parameter);
  }

  function writeFiles(directory, contents: Record<string, string>) {
    return runInDirectory(
      directory,
      async (handle, entries) => {
        const sharedIterator = entries.values();
        async function writeRemaining() {
          for (const [name, text] of sharedIterator) {
            const stream = await (
              await handle.getFileHandle(name, { create: true })
            ).createWritable();
            await stream.write(
              Uint8Array.from(text, (character) => character.charCodeAt(0)),
            );
            await stream.close();
          }
        }
        await Promise.all(Array.from({ length: 16 }, writeRemaining));
      },
      Object.entries(contents),
    );
  }

  return {
    writeFiles,
    writeFile: (directory, name, text) =>
      writeFiles(directory, { [name]: text }),
    removeFile: (directory, name) =>
      runInDirectory(
        directory,
        (handle, fileName) => handle.removeEntry(fileName),
        name,
      ),
    removeDirectory: (directory) =>
      runInDirectory(directory, (handle) => handle.remove({ recursive: true })),
    createSubdirectory: (directory, name) =>
      runInDirectory(
        directory,
        (handle, childName) =>
          handle.getDirectoryHandle(childName, { create: true }),
        name,
      ),
    readFiles: (directory) =>
      runInDirectory(directory, async (handle) => {
        const contents = {};
        for await (const child of handle.values()) {
          if (child.kind !== 'file') continue;
          const bytes = new Uint8Array(
            await (await child.getFile()).arrayBuffer(),
          );
          contents[child.name] = String.fromCharCode(...bytes);
        }
        return contents;
      }),
    /** Makes the browser's directory picker answer with `directory`. */
    setPickerResult: (directory) =>
      runInDirectory(directory, (handle) => {
        window.showDirectoryPicker = async () => handle;
      }),
  };
}
