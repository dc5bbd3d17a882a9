import which from 'which';

/** Playwright launch options for `CHROMIUM_PATH`, or `chromium` on PATH. */
export function getChromiumLaunchOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  };
}
