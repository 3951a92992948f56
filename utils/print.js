import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_POINTS = { width: 595, height: 842 };
// iOS ignores the page's own CSS margins.
const MARGINS = { top: 51, right: 51, bottom: 51, left: 51 };

/** Makes a PDF and opens the share sheet, from where it is printed, saved or sent. */
export async function printPage(html) {
  const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGINS });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
