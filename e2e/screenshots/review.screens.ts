import { submitInvite, submitSignInEmail } from '../support/review';
import { test } from './capture';
import { SAMPLE_CONTENT } from './sampleContent';

const READER_EMAIL = 'reader@example.com';

function setConnectivity(page, value) {
  return page.evaluate(
    connectivity => fanoosDev.services.connectivity.setValue(connectivity),
    value,
  );
}

function setApiFault(page, value) {
  return page.evaluate(fault => void (fanoosDev.services.inMemoryApi.fault = fault), value);
}

/** Answers the next Polish request with `text`, as a model server might. */
function setNextProposal(page, text) {
  return page.evaluate(
    proposal => {
      const { inMemoryApi } = fanoosDev.services;
      inMemoryApi.polishPassage = async () => {
        delete inMemoryApi.polishPassage;
        return proposal;
      };
    },
    { text },
  );
}

async function inviteReader(app) {
  await submitInvite(app, READER_EMAIL);
  await (await submitSignInEmail(app, 'writer@example.com')).fill('123456');
  await app.getControl('review:invite.sendLatest').waitFor();
}

/** Notes the first element of `elementType` in the first scene. */
function addNote(page, elementType, body, { isDetached = false } = {}) {
  return page.evaluate(
    ([email, type, text, hasDeletedElement]) => {
      const { inMemoryApi } = fanoosDev.services;
      const { elements } = inMemoryApi.reviews.at(-1).snapshot;
      const headingIndex = elements.findIndex(element => element.type === 'heading');
      const element = elements.slice(headingIndex).find(candidate => candidate.type === type);
      inMemoryApi.addReaderNote(email, {
        elementId: hasDeletedElement ? 'deleted' : element.id,
        quote: element.text,
        body: text,
      });
    },
    [READER_EMAIL, elementType, body, isDetached],
  );
}

test.beforeEach(({ app }) =>
  app.page.evaluate(() => fanoosDev.services.apiSource.setValue('memory')),
);

test('account', async ({ app, page, captureScreen }) => {
  await app.press('settings:title');
  await app.press('account:title');
  await captureScreen('account-email');
  await app.press('account:email.submit');
  await setConnectivity(page, 'offline');
  await captureScreen('account-offline');
  await setConnectivity(page, 'online');
  const codeField = await submitSignInEmail(app, 'writer@example.com');
  await codeField.fill('000000');
  await captureScreen('account-code-wrong');
  await codeField.fill('123456');
  await captureScreen('account-signed-in');
  await app.press('account:delete.action');
  await captureScreen('account-delete');
});

test('review manager', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await app.openTool('review:tool');
  await captureScreen('review-manager-empty');
  await inviteReader(app);
  await app.press('actions.close');
  await app.waitForToastToClose('review:send.done', { email: READER_EMAIL });
  await captureScreen('review-manager-close');
  await app.press('review:close.confirm');
  await app.press('review:invite.inviteAgain');
  await addNote(page, 'action', SAMPLE_CONTENT[app.language].readerNotes[0]);
  await app.press('actions.back');
  await app.getInputs('action').first().press('!');
  await app.openTool('review:tool');
  await submitInvite(app, 'the.executive.producer.of.features@bounce.test');
  const failureToast = page.getByText(app.t('review:invite.mailFailed')).nth(1);
  await failureToast.waitFor();
  await failureToast.waitFor({ state: 'hidden' });
  await app.getControl('review:invite.sendLatest').scrollIntoViewIfNeeded();
  await captureScreen('review-manager');
  await setConnectivity(page, 'offline');
  await page.getByText(app.t('account:availability.offline')).scrollIntoViewIfNeeded();
  await captureScreen('review-manager-offline');
  await setConnectivity(page, 'online');
  await setApiFault(page, 'timeout');
  await submitInvite(app, 'editor@example.com');
  await captureScreen('review-manager-sending');
  await page.getByText(app.t('account:errors.unreachable')).waitFor();
  await captureScreen('review-manager-timeout');
});

test('review notes', async ({ app, page, captureScreen }) => {
  const [actionNote, dialogueNote, detachedNote] = SAMPLE_CONTENT[app.language].readerNotes;
  await app.openSample();
  await app.press('review:notes.title');
  await captureScreen('review-notes-empty');
  await app.press('review:form.title');
  await inviteReader(app);
  await app.press('actions.back');
  await app.press('actions.back');
  await app.waitForToastToClose('review:send.done', { email: READER_EMAIL });
  await addNote(page, 'action', actionNote);
  await addNote(page, 'dialogue', dialogueNote);
  await addNote(page, 'parenthetical', detachedNote, { isDetached: true });
  await captureScreen('review-notes-pins');
  await app.press('scenes:title');
  await captureScreen('review-notes-scenes');
  await app.press('actions.back');
  await app.getControl('review:noteCount', 'button', { count: 1 }).first().click();
  await captureScreen('review-notes-context');
  await app.press('review:notes.all');
  await captureScreen('review-notes-list');
  await app.press('review:tabs.resolved.label', 'tab', { number: 0 });
  await captureScreen('review-notes-none-resolved');
});

test('a long note', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await app.openTool('review:tool');
  await inviteReader(app);
  await app.press('actions.back');
  await addNote(page, 'dialogue', `${SAMPLE_CONTENT[app.language].readerNotes[0]} `.repeat(20));
  await app.getControl('review:noteCount', 'button', { count: 1 }).click();
  await app.waitForToastToClose('review:send.done', { email: READER_EMAIL });
  await captureScreen('review-notes-long');
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await captureScreen('review-notes-rotated');
  await page.setViewportSize({ width, height });
  await setApiFault(page, '410');
  await app.press('review:notes.all');
  await app.press('review:notes.resolve');
  await captureScreen('review-notes-sync-failed');
});

test('deleted script whose review is still open', async ({ app, page, captureScreen }) => {
  const title = await app.addSample();
  await app.openScript(title);
  await app.openTool('review:tool');
  await inviteReader(app);
  await app.press('actions.back');
  await app.press('actions.back');
  await setConnectivity(page, 'offline');
  await app.press('library:rowMenu', 'button', { title });
  await app.press('actions.delete');
  await page.getByText(app.t('library:delete.message')).waitFor();
  await app.press('actions.delete');
  await app.waitForToastToClose('review:send.done', { email: READER_EMAIL });
  await captureScreen('review-closure-pending');
});

test('line polish', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await setNextProposal(page, SAMPLE_CONTENT[app.language].polishedAction);
  await app.getInputs('action').nth(1).click();
  await app.openTool('polish:tool');
  await captureScreen('polish');
  await setApiFault(page, 'timeout');
  await app.press('polish:modes.looser', 'radio');
  await captureScreen('polish-loading');
  await setConnectivity(page, 'offline');
  await app.press('polish:modes.clearer', 'radio');
  await captureScreen('polish-offline');
  await app.press('polish:discard');
  await app.getInputs('action').nth(1).fill('');
  await app.openTool('polish:tool');
  await captureScreen('polish-empty');
});
