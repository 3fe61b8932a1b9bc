import { InMemoryKeyValueStorage } from '../../dev/platform/InMemoryKeyValueStorage';
import { createSocketPushGateway } from '../../src/platform/native/pushGateway';

function createGateway(storage = new InMemoryKeyValueStorage()) {
  return createSocketPushGateway({ onPush: jest.fn() }, storage);
}

test('keeps the token across restarts', async () => {
  const storage = new InMemoryKeyValueStorage();
  const token = await createGateway(storage).registerToken();

  expect(await createGateway(storage).registerToken()).toBe(token);
});

test('gives each install its own token', async () => {
  expect(await createGateway().registerToken()).not.toBe(
    await createGateway().registerToken(),
  );
});

test('returns one token to concurrent first calls', async () => {
  const gateway = createGateway();

  const tokens = await Promise.all([
    gateway.registerToken(),
    gateway.registerToken(),
  ]);

  expect(tokens[0]).toBe(tokens[1]);
});

test('passes a push from the channel to the handler', () => {
  const onPush = jest.fn();
  const handler = jest.fn();
  createSocketPushGateway({ onPush }, new InMemoryKeyValueStorage()).onReceive(
    handler,
  );

  onPush.mock.lastCall[0]({ type: 'gesture', id: '1' });

  expect(handler).toHaveBeenCalledWith({ type: 'gesture', id: '1' });
});
