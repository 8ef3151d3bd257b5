const { existsSync } = require('node:fs');
const path = require('node:path');

// In order of preference. The headless shell spends no CPU time on a browser window.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const MACOS_CHROME_PATH = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

// Chromium keeps only the last --disable-features, so this list repeats those of Playwright's own
// that affect navigation or the network.
const DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  // The address bar's popups cost about 1.5 s of CPU time for each browser context.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
];

function findChromiumPath() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? [...candidatePaths, MACOS_CHROME_PATH].find(existsSync);
  if (executablePath === undefined) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}, and CHROMIUM_PATH is unset`);
  }
  return executablePath;
}

/** @param {string[]} extraArguments */
function getLaunchOptions(extraArguments = []) {
  return {
    executablePath: findChromiumPath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      ...extraArguments,
    ],
  };
}

/**
 * Prints `html` on US Letter pages, with scripts and network access disabled.
 * @param {string} html
 * @returns {Promise<Uint8Array>}
 */
async function printHtmlToPdf(html) {
  // Loaded on demand: the import takes about 300 ms, and most callers of this module never print.
  const { chromium } = require('playwright-core');
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route('**/*', (route) => route.abort());
    await page.setContent(html);
    return await page.pdf({ format: 'Letter', printBackground: true });
  } finally {
    await browser.close();
  }
}

module.exports = { getLaunchOptions, printHtmlToPdf };
