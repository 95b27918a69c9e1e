import * as z from 'zod';

import { parseJsonReply } from './parseJsonReply';

const schema = z.object({ tags: z.array(z.string()) });

it.each([
  '{"tags": ["tax"]}',
  '```json\n{"tags": ["tax"]}\n```',
  'Sure {see below}:\n```\n{"tags": ["tax"]}\n```',
  'Here it is: {"tags": ["tax"]} Enjoy!',
])('reads the JSON in %j', (reply) => {
  expect(parseJsonReply(reply, schema)).toEqual({ tags: ['tax'] });
});

it.each(['I would file this under tax.', '{"tags": ["tax"', '{"tags": 5}'])(
  'rejects %j',
  (reply) => {
    expect(() => parseJsonReply(reply, schema)).toThrow(
      expect.objectContaining({ code: 'replyNotJson' }),
    );
  },
);
