/** Chooses a file on the records screen. */
export async function chooseFile(app, name, text) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.button('Open a file').click();
  await (await choosing).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
}

export const outcome = (page) => page.getByTestId('opening-outcome');

export const sheet = (page) => page.getByTestId('feature-sheet');
