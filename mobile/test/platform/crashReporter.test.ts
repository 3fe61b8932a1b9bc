import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from '../../src/platform/native/crashReporter';

const mockSendEnvelope = jest.fn().mockResolvedValue({});

// The real SDK builds each event. Only its transport is fake.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  return {
    ...sentry,
    init: jest.fn(options =>
      sentry.init({
        ...options,
        enableNative: false,
        // This integration asks Metro for source locations in a debug build.
        integrations: (integrations: { name: string }[]) =>
          integrations.filter(({ name }) => name !== 'DebugSymbolicator'),
        transport: () => ({ send: mockSendEnvelope, flush: async () => true }),
      }),
    ),
  };
});

const DSN = 'https://key@sentry.invalid/1';
const PRIVATE_TEXT = 'MayaOkafor';

function createError(message: string, properties = {}) {
  const stack = `TypeError: ${message}\n    at saveFriend (address at index.android.bundle:1:4200)`;
  return Object.assign(new TypeError(message), { stack, ...properties });
}

async function getSentEnvelope(error: unknown) {
  createCrashReporter(DSN).reportError(error, 'sync.push');
  await Sentry.flush();
  expect(mockSendEnvelope).toHaveBeenCalledTimes(1);
  return mockSendEnvelope.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

afterEach(() => Sentry.close());

test('does not start Sentry without a DSN', () => {
  createCrashReporter(null).reportError(new Error('failure'), 'sync.push');

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('sends the error type, the stack and the operation', async () => {
  const [, [[, event]]] = await getSentEnvelope(createError('failure'));

  expect(event).toMatchObject({
    tags: { operation: 'sync.push' },
    exception: {
      values: [
        {
          type: 'TypeError',
          stacktrace: { frames: [{ function: 'saveFriend', lineno: 1 }] },
        },
      ],
    },
  });
});

test.each([
  ['a message', createError(`Cannot save ${PRIVATE_TEXT}`)],
  [
    'a message line that resembles a frame',
    createError(`Note:\n at ${PRIVATE_TEXT} (cafe:10:30)`),
  ],
  ['an error name', createError('failure', { name: PRIVATE_TEXT })],
  ['a cause', createError('failure', { cause: createError(PRIVATE_TEXT) })],
  [
    'request data',
    createError('failure', {
      config: { data: PRIVATE_TEXT, headers: { Authorization: PRIVATE_TEXT } },
    }),
  ],
  ['a thrown string', PRIVATE_TEXT],
  ['a thrown object', { [PRIVATE_TEXT]: PRIVATE_TEXT }],
])('does not send %s', async (_description, error) => {
  const envelope = await getSentEnvelope(error);

  expect(JSON.stringify(envelope)).not.toContain(PRIVATE_TEXT);
});

test('does not send what the SDK adds to an event', async () => {
  Sentry.getGlobalScope().addEventProcessor(event => ({
    ...event,
    breadcrumbs: [{ message: PRIVATE_TEXT }],
    request: { url: PRIVATE_TEXT },
    user: { id: PRIVATE_TEXT },
    extra: { note: PRIVATE_TEXT },
    tags: { screen: PRIVATE_TEXT },
    contexts: { device: { name: PRIVATE_TEXT, model: 'Pixel 9' } },
  }));

  const envelopeJson = JSON.stringify(
    await getSentEnvelope(createError('failure')),
  );

  expect(envelopeJson).toContain('Pixel 9');
  expect(envelopeJson).not.toContain(PRIVATE_TEXT);
});

test('turns off native capture, which bypasses beforeSend', () => {
  createCrashReporter(DSN);

  expect(Sentry.getClient()?.getOptions()).toMatchObject({
    enableNativeCrashHandling: false,
    enableNdk: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
  });
});
