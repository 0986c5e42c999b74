import { createHttpApi, createProductionApi } from '../httpApi';

it.each([undefined, '', 'http://fanoos.example'])(
  'has no production API for the address %p',
  baseUrl => {
    expect(createProductionApi(baseUrl)).toBeNull();
  },
);

it('has a production API for an HTTPS address', () => {
  expect(createProductionApi('https://fanoos.example')).not.toBeNull();
});

it('refuses a photo over 10 MB before uploading it', async () => {
  const api = createHttpApi('', async () => new ArrayBuffer(10 * 1024 * 1024 + 1));

  const upload = api.uploadPhoto('token', {
    inviteId: 'invite',
    photoId: 'photo',
    uri: 'large.jpg',
  });

  await expect(upload).rejects.toMatchObject({ code: 'payload_too_large' });
});
