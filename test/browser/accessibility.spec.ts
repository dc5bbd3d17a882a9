import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../support/browser/fixtures';
import { visitEveryScreen } from '../support/browser/screenTour';

/** Runs in the page: lists text that an ancestor or the viewport cuts off sideways. */
function listClippedText() {
  const clippedTexts = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    const bounds = parentElement.getBoundingClientRect();
    if (bounds.width === 0) continue;
    for (
      let element = parentElement;
      element;
      element = element.parentElement
    ) {
      const limits = element.getBoundingClientRect();
      const isOutside =
        bounds.left < limits.left - 1 || bounds.right > limits.right + 1;
      if (isOutside && getComputedStyle(element).overflowX !== 'visible')
        clippedTexts.push(textContent);
    }
  }
  return clippedTexts;
}

function saveScreenshot(page, name) {
  return page.screenshot({ path: `test-results/screens/${name}.png` });
}

test.describe.configure({ timeout: 240_000 });

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });

    await visitEveryScreen(app, async (name) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      await saveScreenshot(page, `${colorScheme}/${name}`);
      expect
        .soft(
          violations.map(
            ({ id, nodes }) =>
              `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`,
          ),
          name,
        )
        .toEqual([]);
    });
  });
}

test('no text is clipped at 320 wide with 200% text', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.addStyleTag({ content: 'html { font-size: 200% }' });

  await visitEveryScreen(app, async (name) => {
    await saveScreenshot(page, `large-text/${name}`);
    expect.soft(await page.evaluate(listClippedText), name).toEqual([]);
  });
});

test('a tablet gets a centred column', async ({ app, page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await app.openDirectory({ 'IMG_20170113_145833.jpg': 'photo' });

  const row = await app
    .getControl('checkbox', 'IMG_20170113_145833.jpg')
    .boundingBox();
  await saveScreenshot(page, 'tablet/selection');

  expect(row.width).toBeLessThanOrEqual(640);
  expect(row.x + row.width / 2).toBe(512);
});
