import { serializeMessage } from '../core/engine/messageFraming';
import { EngineConnection } from './EngineConnection';

jest.useFakeTimers();

function connect(connection: EngineConnection) {
  return connection.connect().then(
    () => 'connected',
    (error) => error.code,
  );
}

async function createTimedOutConnection() {
  const connection = new EngineConnection();
  const outcome = connect(connection);
  jest.advanceTimersByTime(45_000);
  return { connection, outcome: await outcome };
}

it('fails with engineStartFailed when the WebView is silent for 45 seconds', async () => {
  const { outcome } = await createTimedOutConnection();

  expect(outcome).toBe('engineStartFailed');
});

it('fails later requests without another wait', async () => {
  const { connection } = await createTimedOutConnection();

  expect(await connect(connection)).toBe('engineStartFailed');
});

it('connects again once a new WebView answers', async () => {
  const { connection } = await createTimedOutConnection();
  await connect(connection);

  connection.hostMount.getValue()?.onMessage(serializeMessage({ type: 'ready' }));

  expect(await connect(connection)).toBe('connected');
});
