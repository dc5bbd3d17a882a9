import { execFile, spawn } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

const DIALOG_TITLE = 'Select where this site';
/** Chromium ignores input on a permission prompt that has only just appeared. */
const PROMPT_DELAY_MS = 2500;
const INPUT_DELAY_MS = 1000;

function runXdotool(...parameters: string[]) {
  return promisify(execFile)('xdotool', parameters, { timeout: 30_000 });
}

/** Starts a window manager, without which dialogs get no keyboard focus under Xvfb. */
export function startWindowManager() {
  return spawn('openbox', { stdio: 'ignore' });
}

/** Picks `path` in Chromium's real directory dialog and allows editing. */
export async function answerDirectoryDialog(path: string) {
  await runXdotool(
    'search',
    '--sync',
    '--onlyvisible',
    '--name',
    DIALOG_TITLE,
    'windowactivate',
    '--sync',
  );
  await delay(INPUT_DELAY_MS);
  await runXdotool('key', 'ctrl+l');
  await runXdotool('type', path);
  await delay(INPUT_DELAY_MS);
  await runXdotool('key', 'alt+o');
  await delay(PROMPT_DELAY_MS);
  await runXdotool('key', 'Tab', 'space');
}
