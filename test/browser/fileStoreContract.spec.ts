import { buildSync } from 'esbuild';
import { CAMERA, SORTED } from '../support/browser/appDriver';
import { expect, test } from '../support/browser/fixtures';
import {
  CONTRACT_CASES,
  createContractFiles,
} from '../support/fileStoreContract';

const STORE_SOURCE = `
  import { createBrowserFileStore } from '@/files/browser/browserFileStore';
  import { createDirectoryHandles } from '@/files/browser/directoryHandles';
  window.handles = createDirectoryHandles();
  window.store = createBrowserFileStore(window.handles);`;

/** Forwards each method call to `window.store` in the page. */
function createStoreProxy(page) {
  async function callStore(method, parameters) {
    const source = parameters.map((value) =>
      typeof value === 'function' ? String(value) : JSON.stringify(value),
    );
    const { result, code } = await page.evaluate(
      `store.${method}(${source}).then((result) => ({ result }), (error) => ({ code: String(error.code) }))`,
    );
    if (code) throw Object.assign(new Error(code), { code });
    return result;
  }
  return new Proxy(
    {},
    {
      get:
        (_, method) =>
        (...parameters) =>
          callStore(method, parameters),
    },
  );
}

async function grantDirectory({ page, storage }, directory) {
  await storage.setPickerResult(directory);
  return page.evaluate(async () =>
    window.handles.saveHandle(await window.showDirectoryPicker()),
  );
}

for (const [title, runCase] of Object.entries(CONTRACT_CASES)) {
  test(`the browser store ${title}`, async ({ app, page }) => {
    const bundle = buildSync({
      stdin: { contents: STORE_SOURCE, resolveDir: process.cwd() },
      bundle: true,
      write: false,
    });
    await page.addScriptTag({ content: bundle.outputFiles[0].text });
    const context = {
      expect,
      store: createStoreProxy(page),
      source: await grantDirectory(app, CAMERA),
      target: await grantDirectory(app, SORTED),
      storage: app.storage,
    };
    await createContractFiles(context);

    await runCase(context);
  });
}
