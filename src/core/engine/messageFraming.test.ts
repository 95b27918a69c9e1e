import fc from 'fast-check';

import { parseAppMessage, serializeMessage } from './messageFraming';

it('puts the data after one line of JSON', () => {
  const text = serializeMessage({ type: 'reply', thread: 'job', callId: 3, data: 'AAAA' });

  expect(text).toBe('{"type":"reply","thread":"job","callId":3}\nAAAA');
});

it('carries any text in the options, line breaks included', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary' })), (lines) => {
      const message = {
        type: 'run',
        thread: 'job',
        requestId: 1,
        operationName: 'addWatermark',
        inputFiles: [],
        options: { text: lines.join('\n') },
      };

      expect(parseAppMessage(serializeMessage(message))).toEqual(message);
    }),
    { seed: 1 },
  );
});
