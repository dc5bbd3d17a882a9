/** Renders the app icons in `assets/`: a calendar leaf with a rising sun. */
import { chromium } from '@playwright/test';
import palette from '@/design-system/palette.json';
import { getChromiumLaunchOptions } from '../test/support/browser/chromium';

const { slab, onSlab, stamp } = palette.light;

const GLYPH = `
  <g fill="none" stroke="${onSlab}" stroke-width="40" stroke-linecap="round">
    <rect x="-270" y="-230" width="540" height="510" rx="76" />
    <path d="M-130 -290v110M130 -290v110M-150 160h300" />
  </g>
  <path d="M-150 90a150 150 0 0 1 300 0z" fill="${stamp}" />`;

function drawBackground(radius: number) {
  return `<rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="${slab}" />`;
}

const ICONS = {
  icon: drawBackground(0) + GLYPH,
  'icon-rounded': drawBackground(230) + GLYPH,
  // Android's launcher masks everything outside the central circle.
  'icon-foreground': `<g transform="scale(0.66)">${GLYPH}</g>`,
};

async function renderIcons() {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({
    viewport: { width: 1024, height: 1024 },
  });
  for (const [name, content] of Object.entries(ICONS)) {
    await page.setContent(
      `<body style="margin:0"><svg display="block" viewBox="-512 -512 1024 1024">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

renderIcons();
