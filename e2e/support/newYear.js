import { button } from './index.js';

export async function goOn(page, nextStep) {
  await button(page, /^(次へ|Next)$/).click();
  await page.getByRole('heading', { name: nextStep }).waitFor();
}

export async function startYear(page) {
  await button(page, 'この内容で新年度を開始').click();
  await button(page, '開始する').click();
}
