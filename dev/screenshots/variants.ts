const HEIGHT_BY_WIDTH = { 320: 640, 390: 844, 430: 932 };
const DEFAULT_NAMES = 'light-390,dark-390,dark-320,light-320';

/** SCREENSHOT_VARIANTS lists names of the form `<colour scheme>-<width>[-<text size in percent>]`, such as `dark-430-130`. */
export const VARIANTS = (process.env.SCREENSHOT_VARIANTS ?? DEFAULT_NAMES)
  .split(',')
  .map(name => {
    const [colorScheme, width, textPercent = '100'] = name.split('-');
    return {
      name,
      colorScheme,
      viewport: { width: Number(width), height: HEIGHT_BY_WIDTH[width] },
      // An approximation of the phone's text size, which ignores `maxFontSizeMultiplier`. Icons are aria-hidden.
      style: `
        [dir="auto"]:not([aria-hidden], input, textarea) { zoom: ${textPercent}%; }
        input, textarea { font-size: calc(16px * ${textPercent} / 100) !important; }
        textarea { line-height: 1.5 !important; }
      `,
    };
  });
