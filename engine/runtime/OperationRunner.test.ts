import { OperationRunner } from './OperationRunner';

const REQUEST = {
  thread: 'job',
  requestId: 1,
  operationName: 'test',
  inputFiles: [{ uri: 'file:///b.pdf', sizeBytes: 1 }],
};

function createRunner(run) {
  const channel = { postMessage: jest.fn(), readInput: async () => Uint8Array.of(1) };
  const runner = new OperationRunner([{ operation: { name: 'test' }, run }], {}, channel);
  return { runner, channel };
}

it('refuses a task Worker the file of an earlier request', async () => {
  const { runner } = createRunner(async () => ({}));

  await runner.runRequest(REQUEST);

  await expect(runner.readInput('file:///a.pdf')).rejects.toThrow('is no input');
});

it('reports a WebAssembly trap as a crash of the thread', async () => {
  const { runner, channel } = createRunner(() =>
    Promise.reject(new WebAssembly.RuntimeError('unreachable')),
  );

  await runner.runRequest(REQUEST);

  expect(channel.postMessage).toHaveBeenCalledWith({
    type: 'crashed',
    thread: 'job',
    message: 'unreachable',
  });
});
