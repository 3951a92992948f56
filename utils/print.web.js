const FRAME_ID = 'print-frame';

/** Opens the browser's print dialog. The frame stays until the next print, as some browsers read it late. */
export async function printPage({ title, html }) {
  document.getElementById(FRAME_ID)?.remove();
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
  // "Save as PDF" names the file after the tab, not after the frame.
  const tabTitle = document.title;
  document.title = title;
  frame.contentWindow.onafterprint = () => (document.title = tabTitle);
  frame.contentWindow.print();
}
