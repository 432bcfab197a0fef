// Combines the PNG files of each screenshot project into labelled contact sheets.
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { use } = require('../playwright.config');

const SCREENSHOT_DIRECTORY = path.resolve(
  __dirname,
  '../artifacts/screenshots',
);
const SHEET_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'contact-sheets');
const SCREENSHOTS_PER_SHEET = 12;

const SHEET_STYLE = `<style>
  body { display: grid; grid-template-columns: repeat(6, max-content); gap: 12px; width: max-content; margin: 0; padding: 12px; background: #888; }
  figure { margin: 0; font: bold 18px sans-serif; }
</style>`;

const renderFigure = filePath =>
  `<figure><figcaption>${path.parse(filePath).name}</figcaption><img src="data:image/png;base64,${fs.readFileSync(filePath, 'base64')}"></figure>`;

const buildContactSheets = async () => {
  fs.rmSync(SHEET_DIRECTORY, { recursive: true, force: true });
  const browser = await chromium.launch(use.launchOptions);
  const page = await browser.newPage();
  for (const project of fs.readdirSync(SCREENSHOT_DIRECTORY)) {
    const figures = fs
      .readdirSync(path.join(SCREENSHOT_DIRECTORY, project))
      .map(name =>
        renderFigure(path.join(SCREENSHOT_DIRECTORY, project, name)),
      );
    for (let sheetNumber = 1; figures.length > 0; sheetNumber++) {
      await page.setContent(
        SHEET_STYLE + figures.splice(0, SCREENSHOTS_PER_SHEET).join(''),
      );
      await page.screenshot({
        path: path.join(SHEET_DIRECTORY, `${project}-${sheetNumber}.png`),
        fullPage: true,
      });
    }
  }
  await browser.close();
  console.log(`Contact sheets: ${SHEET_DIRECTORY}`);
};

buildContactSheets();
