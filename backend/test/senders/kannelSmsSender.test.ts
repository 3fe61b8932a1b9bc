import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { describe, expect, test, onTestFinished } from 'vitest';

import { createKannelSmsSender } from '../../src/senders/kannelSmsSender.js';

async function createSenderWithGateway(handleRequest: RequestListener) {
  const gateway = createServer(handleRequest);
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    gateway.close();
  });
  const { port } = gateway.address() as AddressInfo;
  return createKannelSmsSender({
    url: `http://127.0.0.1:${port}/cgi-bin/sendsms?smsc=main`,
    username: 'fondly',
    password: 'p&ss word',
    sender: 'Fondly',
  });
}

describe('the Kannel SMS sender', () => {
  test('sends the credentials, number and code as encoded query parameters', async () => {
    let query = '';
    const sender = await createSenderWithGateway((request, response) => {
      query = request.url?.split('?')[1] ?? '';
      response.writeHead(202).end('0: Accepted for delivery');
    });

    await sender.sendCode('+13035550100', '012345');

    expect(Object.fromEntries(new URLSearchParams(query))).toEqual({
      smsc: 'main',
      username: 'fondly',
      password: 'p&ss word',
      from: 'Fondly',
      to: '+13035550100',
      text: expect.stringMatching(/^012345 is your Fondly code/),
    });
  });

  test.each([
    [202, '3: Queued for later delivery', 'HTTP status 202, result code 3'],
    [
      403,
      'Authorization failed for sendsms',
      'HTTP status 403, result code none',
    ],
    [
      400,
      'Number +13035550100 is not allowed',
      'HTTP status 400, result code none',
    ],
  ])(
    'rejects on %i "%s" without quoting the response',
    async (status, body, expectedReason) => {
      const sender = await createSenderWithGateway((_request, response) =>
        response.writeHead(status).end(body),
      );

      await expect(sender.sendCode('+13035550100', '012345')).rejects.toThrow(
        new Error(`Kannel did not accept the message: ${expectedReason}`),
      );
    },
  );

  test('rejects when the connection breaks', async () => {
    const sender = await createSenderWithGateway(request => request.destroy());

    await expect(sender.sendCode('+13035550100', '012345')).rejects.toThrow(
      'Kannel is unreachable',
    );
  });
});
