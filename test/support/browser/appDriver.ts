import type { Page } from '@playwright/test';
import { buildJpeg } from '../media/jpeg';
import { createPrivateStorage } from './privateStorage';

export const CAMERA = { name: 'Camera' };
export const SORTED = { name: 'Sorted' };

export function createPhotoContent(original: string) {
  return Buffer.from(buildJpeg({ original })).toString('latin1');
}

/** Operates the app through roles and labels, as a user does. */
export function createAppDriver(page: Page) {
  const storage = createPrivateStorage(page);
  const getControl = (role, name) =>
    page.getByRole(role, { name, exact: true });
  const pressButton = (name) => getControl('button', name).click();

  async function selectOption(label, option) {
    await getControl('combobox', label).click();
    await getControl('radio', option).click();
  }

  async function openDirectory(contents, buttonName = 'Choose folder') {
    await storage.writeFiles(CAMERA, contents);
    await storage.setPickerResult(CAMERA);
    await pressButton(buttonName);
  }

  async function openOptions(contents) {
    await openDirectory(contents);
    await pressButton('Next');
    await getControl('heading', 'Rename options').waitFor();
  }

  return {
    page,
    storage,
    getControl,
    pressButton,
    selectOption,
    openDirectory,
    openOptions,
    getText: (text) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    fillField: (label, text) => getControl('textbox', label).fill(text),
    listNames: async (directory = CAMERA) =>
      Object.keys(await storage.readFiles(directory)).sort(),

    async chooseTarget(mode) {
      await selectOption('Mode', mode);
      await storage.setPickerResult(SORTED);
      await pressButton('Choose target folder');
    },
    async previewAndRun() {
      await pressButton('Next');
      await pressButton('Run');
      await getControl('heading', 'Result').waitFor();
    },
    async undoBatch() {
      await pressButton('Undo this batch');
      await pressButton('Undo');
      await getControl('heading', /restored$/).waitFor();
    },
  };
}
