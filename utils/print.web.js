import { isInAppBrowser } from './inAppBrowser';
import { localRefusal } from './localRefusal';

const FRAME_ID = 'print-frame';
const SHEET_ID = 'print-sheet';

const SHEET_ALONE = `
  #${SHEET_ID} { display: none }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important; color-scheme: light }
    body > * { display: none !important }
    body > #${SHEET_ID} { display: block !important; color: black }
  }`;

/** The frame stays until the next print, as some browsers read it late. */
async function putInFrame(html) {
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    srcdoc: html,
    tabIndex: -1,
    ariaHidden: 'true',
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  return frame.contentWindow;
}

/** Phones may print a frame's parent, so there the page itself is made to print as the document. */
function putInPage(html) {
  const printed = new DOMParser().parseFromString(html, 'text/html');
  const [sheet, styles] = [document.createElement('div'), document.createElement('style')];
  // A shadow root keeps the two sets of styles apart, but has no say in the paper's size.
  sheet.attachShadow({ mode: 'open' }).append(...printed.head.querySelectorAll('style'), printed.body);
  Object.assign(sheet, { id: SHEET_ID }).append(styles);
  document.body.append(sheet);
  const rules = [...sheet.shadowRoot.styleSheets].flatMap(({ cssRules }) => [...cssRules]);
  const paper = rules.map(({ cssText }) => cssText).filter((rule) => rule.startsWith('@page'));
  styles.textContent = SHEET_ALONE + paper.join('');
  // Android reports the end of printing before it has begun. The next touch comes after it.
  window.addEventListener('pointerdown', () => sheet.remove(), { once: true, capture: true });
  return window;
}

/** Opens the browser's print dialog. */
export async function printPage({ title, html }) {
  if (isInAppBrowser()) throw localRefusal('cannot_print_here');
  for (const id of [FRAME_ID, SHEET_ID]) document.getElementById(id)?.remove();
  const view = matchMedia('(pointer: coarse)').matches ? putInPage(html) : await putInFrame(html);
  // "Save as PDF" names the file after the tab, not after the frame.
  const tabTitle = document.title;
  document.title = title;
  view.onafterprint = () => (document.title = tabTitle);
  view.print();
}
