/** Presses a control that opens the browser's file chooser, and picks `{name, mimeType, buffer}`. */
export async function chooseFile(control, file) {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(file);
}
