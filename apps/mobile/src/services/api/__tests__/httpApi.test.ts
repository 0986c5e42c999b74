import { createHttpApi, createProductionApi } from '../httpApi';

const mockPut = jest.fn();

jest.mock('@fanoos/api-types', () => ({
  ...jest.requireActual('@fanoos/api-types'),
  createHttpClient: () => ({ put: mockPut }),
}));

const UPLOAD = { inviteId: 'invite', photoId: 'photo', uri: 'large.jpg' };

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

  const upload = api.uploadPhoto('token', UPLOAD);

  await expect(upload).rejects.toMatchObject({ code: 'payload_too_large' });
});

it("extends a photo's timeout with its size", async () => {
  await createHttpApi('', async () => new ArrayBuffer(3_000_000)).uploadPhoto('token', UPLOAD);

  expect(mockPut.mock.lastCall[2].timeout).toBe(70_000);
});
