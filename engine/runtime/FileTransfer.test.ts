import { sum } from 'es-toolkit';
import fc from 'fast-check';

import { FileTransfer } from './FileTransfer';

function createTransfer() {
  const chunksByOutputIndex = [];
  const appendOutput = async (_requestId, outputIndex, chunk) => {
    chunksByOutputIndex[outputIndex] ??= [];
    chunksByOutputIndex[outputIndex].push(chunk.slice());
    return chunk.buffer;
  };
  return { transfer: new FileTransfer({ appendOutput }, 1), chunksByOutputIndex };
}

it('delivers the bytes of an output whatever the sizes of its pieces', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(900_000), { maxLength: 4 }), async (pieceSizes) => {
      const { transfer, chunksByOutputIndex } = createTransfer();
      const bytes = Buffer.alloc(sum(pieceSizes), 'a pattern of 21 bytes');

      await transfer.writeOutput('a.bin', new Uint8Array());
      let position = 0;
      for (const pieceSize of pieceSizes) {
        await transfer.appendToLastOutput(bytes.subarray(position, position + pieceSize));
        position += pieceSize;
      }
      await transfer.flushOutputs();

      expect(Buffer.concat(chunksByOutputIndex[0]).equals(bytes)).toBe(true);
    }),
    { seed: 1, numRuns: 20 },
  );
});

it('sends small pieces of one output as one chunk', async () => {
  const { transfer, chunksByOutputIndex } = createTransfer();

  await transfer.writeOutput('a.bin', Uint8Array.of(1));
  await transfer.appendToLastOutput(Uint8Array.of(2));
  await transfer.flushOutputs();

  expect(chunksByOutputIndex).toEqual([[Uint8Array.of(1, 2)]]);
});

it('sends an empty chunk for an empty output', async () => {
  const { transfer, chunksByOutputIndex } = createTransfer();

  await transfer.writeOutput('empty.bin', new Uint8Array());
  await transfer.writeOutput('b.bin', Uint8Array.of(1));
  await transfer.flushOutputs();

  expect(chunksByOutputIndex).toEqual([[new Uint8Array()], [Uint8Array.of(1)]]);
});
