import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { saveFile } from './saveFile';

const A4_POINTS = { width: 595, height: 842 };
// iOS ignores the page's own CSS margins.
const MARGINS = { top: 51, right: 51, bottom: 51, left: 51 };

/** Makes a PDF named after the page and opens its share sheet or Android's viewer, from where it is printed, saved or sent. */
export async function printPage({ title, html }) {
  const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGINS });
  const printed = new File(uri);
  const bytes = await printed.bytes();
  printed.delete();
  await saveFile({ name: `${title}.pdf`, mimeType: 'application/pdf', bytes });
}
