const { join } = require('node:path');
const palette = require('./src/design-system/palette.json');

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function createColorVariables(colors) {
  return mapEntries(colors, ([token, value]) => [`--color-${token}`, value]);
}

/** Type is in rem so that it follows the browser's text size; spacing is not. */
function createFontSize(size, lineHeight) {
  return [`${size / 16}rem`, `${lineHeight / 16}rem`];
}

const GRID_STEPS = [0, 0.5, 1, 2, 3, 4, 5, 6, 7, 8, 10, 12, 13, 16, 32, 40];

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Other .ts files are excluded, since Tailwind reads `[-:.]` in a regex as a class.
  content: ['src/**/*.tsx', 'src/design-system/*.ts'].map((glob) =>
    join(__dirname, glob),
  ),
  presets: [require('nativewind/preset')],
  // react-native-web has its own reset, and Tailwind's overrides placeholder colours.
  corePlugins: { preflight: false },
  // Colours follow the media query below. With 'media', NativeWind throws in development.
  darkMode: 'class',
  theme: {
    colors: mapEntries(palette.light, ([token]) => [
      token,
      `var(--color-${token})`,
    ]),
    spacing: Object.fromEntries(
      GRID_STEPS.map((step) => [step, `${step * 4}px`]),
    ),
    borderRadius: {
      sm: '6px',
      md: '12px',
      lg: '16px',
      xl: '24px',
      full: '9999px',
    },
    // On phones, NativeWind's preset takes over the keys serif, sans and mono.
    fontFamily: {
      heading: 'NotoSerif_500Medium',
      body: 'NotoSans_400Regular',
      bodyMedium: 'NotoSans_500Medium',
      name: 'IBMPlexMono_400Regular',
      nameMedium: 'IBMPlexMono_500Medium',
    },
    fontSize: {
      12: createFontSize(12, 16),
      13: createFontSize(13, 18),
      14: createFontSize(14, 20),
      15: createFontSize(15, 22),
      17: createFontSize(17, 24),
      20: createFontSize(20, 28),
      28: createFontSize(28, 36),
      32: createFontSize(32, 40),
    },
    extend: { maxWidth: { column: '640px' } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createColorVariables(palette.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': createColorVariables(palette.dark),
        },
      }),
  ],
};
