/** Lets `allowedCount` file moves through and blocks the rest until `resumeMoves`. */
export function pauseMovesAfter(page, allowedCount: number) {
  return page.evaluate((count) => {
    const { move } = FileSystemFileHandle.prototype;
    const { promise, resolve } = Promise.withResolvers();
    let moveCount = 0;
    window.resumeMoves = resolve;
    FileSystemFileHandle.prototype.move = async function (...parameters) {
      moveCount += 1;
      window.areMovesPaused = moveCount > count;
      if (window.areMovesPaused) await promise;
      return move.apply(this, parameters);
    };
  }, allowedCount);
}

export function waitUntilPaused(page) {
  return page.waitForFunction(() => window.areMovesPaused);
}

export function resumeMoves(page) {
  return page.evaluate(() => window.resumeMoves());
}
