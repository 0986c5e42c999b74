import { test } from './capture';
import { SAMPLE_CONTENT } from './sampleContent';

/** A drawn harbour stands in for a photograph. */
function drawPhoto(skyColor, glowColor) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${skyColor}"/><stop offset="1" stop-color="${glowColor}"/>
    </linearGradient>
    <path d="M0 0h1200v620H0z" fill="url(#sky)"/><circle cx="800" cy="380" r="70" fill="#FFF3D0"/>
    <path d="M0 620h1200v280H0z" fill="${skyColor}"/>
    <path d="M280 640h380l-50 70H320zM400 560h130v80H400z" fill="#0E0D10"/>
  </svg>`;
  return { name: `${skyColor}.svg`, mimeType: 'image/svg+xml', buffer: Buffer.from(svg) };
}

async function fillScenePanel({ app, page }) {
  await app
    .getControl('scenes:panel.notes', 'textbox')
    .fill(SAMPLE_CONTENT[app.language].sceneNote);
  await app.press('scenes:photos.add');
  const fileChooser = page.waitForEvent('filechooser');
  await app.press('scenes:photos.gallery');
  await (
    await fileChooser
  ).setFiles([drawPhoto('#1F2A44', '#C58B1B'), drawPhoto('#23414F', '#9DBFC7')]);
}

test('navigator', async ({ app, captureScreen }) => {
  await app.openSample();
  await app.press('scenes:title');
  await captureScreen('scenes-navigator');
  await app.getControl('scenes:search.field', 'textbox').fill('999');
  await captureScreen('scenes-no-match');
  await app.press('actions.clearSearch');
  await app.press('scenes:rowMenu', 'button', { number: 2 });
  await captureScreen('scenes-menu');
  await app.press('scenes:move.elsewhere');
  await captureScreen('scenes-move');
});

test('script without scenes', async ({ app, page, captureScreen }) => {
  await app.openScript(await page.evaluate(() => fanoosDev.addFountainScript('Rain.')));
  await app.press('scenes:title');
  await captureScreen('scenes-empty');
  await app.press('actions.back');
  await app.openTool('scenes:rename.action');
  await captureScreen('characters-empty');

  await app.press('actions.back');
  await app.openTool('statistics:title');
  await captureScreen('statistics-empty');
});

test('scene panel', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await app.openTool('scenes:panel.title');
  await app.getControl('scenes:panel.notes', 'textbox').clear();
  await captureScreen('scene-panel-empty');
  await fillScenePanel({ app, page });
  await captureScreen('scene-panel');
  await app.press('scenes:photos.position', 'button', { number: 1, total: 2 });
  await captureScreen('scene-photo');
  await app.press('actions.close');
  await page.evaluate(
    () => void (fanoosDev.services.photoPicker.pickPhotos = async () => 'denied'),
  );
  await app.press('scenes:photos.add');
  await app.press('scenes:photos.camera');
  await captureScreen('scene-photo-denied');

  await app.press('actions.cancel');
  await app.press('actions.back');
  await page.evaluate(() => void (fanoosDev.services.photoFiles.getUri = async () => null));
  await app.setStorageFault('full');
  await app.openTool('scenes:panel.title');
  await app.getControl('scenes:panel.notes', 'textbox').clear();
  await app.getControl('actions.retry').waitFor();
  await captureScreen('scene-panel-failed');
});

test('locked numbers and unattached data', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await app.openTool('scenes:panel.title');
  await fillScenePanel({ app, page });
  await app.press('actions.back');
  await app.press('scenes:title');
  await app.press('scenes:lock.action');
  await app.press('scenes:rowMenu', 'button', { number: 1 });
  await app.press('scenes:delete.action');
  await captureScreen('scenes-deleted');
  await app.waitForToastToClose('scenes:delete.done');
  await captureScreen('scenes-locked');
  await app.press('scenes:unlock.action');
  await captureScreen('scenes-unlock');
  await app.press('actions.cancel');
  await app.press('scenes:unattached.view');
  await captureScreen('scenes-unattached');

  await app.press('scenes:unattached.move');
  await captureScreen('scenes-unattached-move');
  await page.getByRole('button', { name: `${app.t('sceneNumber', { number: 2 })}:` }).click();
  await captureScreen('scenes-unattached-empty');
});

test('character rename', async ({ app, page, captureScreen }) => {
  await app.openSample();
  const name = await app.getInputs('character').first().inputValue();
  await app.openTool('scenes:rename.action');
  await captureScreen('characters');
  await page.getByRole('button', { name, exact: true }).click();
  await app
    .getControl('scenes:rename.field', 'textbox')
    .fill(SAMPLE_CONTENT[app.language].characterName);
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen('characters-rename');
});

test('statistics', async ({ app, captureScreen }) => {
  await app.openSample();
  await app.openTool('statistics:title');
  await captureScreen('statistics');
  await app.getControl('statistics:lighting', 'heading').evaluate(node => node.scrollIntoView());
  await captureScreen('statistics-end');
});
