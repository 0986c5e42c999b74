import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, it, onTestFinished } from 'vitest';

import { createHttpClient } from '../httpClient';

async function sendRequest(listener: RequestListener, timeout?: number) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const client = createHttpClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  return client.get('/', { proxy: false, timeout });
}

it("rejects with the code of the server's error body", async () => {
  const request = sendRequest((_, response) =>
    response.writeHead(410).end('{"code":"review_ended","message":""}'),
  );

  await expect(request).rejects.toMatchObject({ code: 'review_ended' });
});

it.each([
  [413, 'payload_too_large'],
  [502, 'service_unavailable'],
])("maps a proxy's %i page to %s", async (status, code) => {
  const request = sendRequest((_, response) => response.writeHead(status).end('<html>'));

  await expect(request).rejects.toMatchObject({ code });
});

it('reports a timeout as unreachable', async () => {
  await expect(sendRequest(() => {}, 20)).rejects.toMatchObject({ code: 'unreachable' });
});

it('times out after ten seconds by default', () => {
  expect(createHttpClient('/').defaults.timeout).toBe(10_000);
});
