import { ApiError } from '@fanoos/api-types';
import {
  buildAction,
  buildDocument,
  buildHeading,
  buildScene,
  createIdSequence,
} from '@fanoos/screenplay/test-utils';

import { storePhoto } from '../../../services/photos/scriptPhotos';
import { showToast } from '../../../services/toast';
import { createTestServices } from '../../../test-utils/createTestServices';
import { inviteReader, signInWriter } from '../../../test-utils/reviewSteps';
import { startStoreWithOpenScript } from '../../../test-utils/startStore';
import { buildSnapshot, getDraftFingerprint } from '../snapshot';

jest.mock('../../../services/toast');

const HEADING = buildHeading({ id: 'heading-1' });

function buildSceneDocument(sceneFields, scriptFields = {}) {
  return buildDocument([HEADING], scriptFields, [
    buildScene({ headingElementId: HEADING.id, ...sceneFields }),
  ]);
}

async function sendWithPhotos(
  photoCount,
  { services = createTestServices(), headingElementId = HEADING.id } = {},
) {
  const photoIds = Array.from({ length: photoCount }, createIdSequence(5));
  const document = buildSceneDocument({ photoIds, headingElementId });
  const store = await startStoreWithOpenScript(services, document);
  for (const [index, photoId] of photoIds.entries()) {
    await storePhoto(
      services.photoFiles,
      { scriptId: document.script.id, photoId },
      `${index}.jpg`,
    );
  }
  await signInWriter(store);
  await inviteReader(store, document, true);
  return services.api.reviews;
}

describe('the snapshot', () => {
  it('holds no working notes or contact details', () => {
    const titlePage = {
      title: '',
      credit: '',
      author: '',
      draftDate: '',
      contact: 'Private number',
    };

    const snapshot = buildSnapshot(buildSceneDocument({ notes: 'Private thought' }, { titlePage }));

    expect(JSON.stringify(snapshot)).not.toContain('Private');
  });

  it('carries locked scene numbers', () => {
    const document = buildSceneDocument({ lockedNumber: '12A' }, { sceneNumbersLocked: true });

    expect(buildSnapshot(document).scenes).toEqual([
      { headingElementId: 'heading-1', number: '12A', photoIds: [] },
    ]);
  });

  it('marks only the lines of the current revision', () => {
    const elements = [buildAction({ revisionMark: 'blue' }), buildAction({ revisionMark: 'pink' })];

    const snapshot = buildSnapshot(buildDocument(elements, { currentRevision: 'pink' }));

    expect(snapshot.elements.map(element => element.revisionMark)).toEqual([undefined, 'pink']);
  });

  it('replaces the characters that the server refuses', () => {
    const snapshot = buildSnapshot(buildDocument([buildAction({ text: '🎬 \ud83c \0' })]));

    expect(snapshot.elements[0].text).toBe('🎬 \ufffd \ufffd');
  });

  it('keeps its fingerprint when only working notes change', () => {
    const [first, second] = ['One', 'Two'].map(notes =>
      getDraftFingerprint(buildSceneDocument({ notes })),
    );

    expect(first).toBe(second);
  });
});

describe('photos', () => {
  it('go on after one is refused, which is then reported', async () => {
    const services = createTestServices();
    jest.spyOn(services.api, 'uploadPhoto').mockRejectedValueOnce(new ApiError('invalid_photo'));

    const [review] = await sendWithPhotos(2, { services });

    expect([...review.photoUris.values()]).toEqual(['1.jpg']);
    expect(showToast.mock.lastCall[0].message).toMatch('Draft sent without 1 of its photos.');
  });

  it('of a deleted scene are not sent', async () => {
    const [review] = await sendWithPhotos(1, { headingElementId: 'deleted-heading' });

    expect(review.photoUris.size).toBe(0);
  });

  it('over the limit stop the send with a message that names it', async () => {
    expect(await sendWithPhotos(201)).toEqual([]);
    expect(showToast.mock.lastCall[0].message).toMatch('A review can hold 200 photos.');
  });
});
