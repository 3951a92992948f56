import { button } from './index.js';

const SCREENSHOTS = new URL('../screenshots/', import.meta.url).pathname;

/**
 * Presses a button that prints, and gives the sheet as a page of its own, with its number of A4 pages.
 * With SCREENSHOTS=1 it also saves the PDF as `name`.
 */
export async function printedBy(page, label, name) {
  await page.evaluate(() => document.getElementById('print-frame')?.remove());
  await button(page, label).click();
  const source = await page.locator('#print-frame').getAttribute('srcdoc');
  const sheet = await page.context().newPage();
  await sheet.setContent(source);
  const path = process.env.SCREENSHOTS && `${SCREENSHOTS}${name}.pdf`;
  const pdf = await sheet.pdf({ preferCSSPageSize: true, path });
  await page.bringToFront();
  return { sheet, words: await sheet.innerText('body'), pages: String(pdf).match(/\/Type \/Page\b/g).length };
}
