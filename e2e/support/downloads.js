import { readFile } from 'node:fs/promises';

/** Presses `control`, and gives the name and the bytes of the file that the browser saves. */
export async function savedBy(control, press = () => control.click()) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), press(control)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
