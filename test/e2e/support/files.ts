import { getButton } from './app';
import { expect } from './fixtures';

/** Taps the button named `buttonName`, and picks a file with `content` in the chooser it opens. */
export async function chooseFile(page, buttonName, content, fileName = 'course.gpx') {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, buttonName).tap();
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export async function saveImport(page) {
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Plan menu')).toBeVisible();
}

/** From the Plans screen to the editor of the imported plan. */
export async function importGpx(page, content, fileName) {
  await chooseFile(page, 'Import GPX', content, fileName);
  await saveImport(page);
}

export async function openWithApp(page, content, fileName = 'course.gpx') {
  await page.evaluate(
    (file) =>
      window.cueline.standIns.documents.openWithApp(new File([file.content], file.fileName)),
    { content, fileName },
  );
}

export function readExports(page) {
  return page.evaluate(() => window.cueline.standIns.documents.state.getState().exports);
}

/** The names of the app's route files and of the temporary copies of incoming files. */
export function readFileNames(page) {
  return page.evaluate(async () => {
    const { storage, documents } = window.cueline.standIns;
    const copyNames = documents.state.getState().copies.map((file) => file.name);
    return [...(await storage.fileStore.listFileNames()), ...copyNames];
  });
}
