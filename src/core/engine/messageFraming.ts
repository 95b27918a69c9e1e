/**
 * A message crosses the bridge as one line of JSON followed by its base64 `data`. Outside the JSON,
 * a chunk is neither escaped nor parsed.
 */
import {
  appMessageSchema,
  engineMessageSchema,
  type AppMessage,
  type EngineMessage,
} from './protocol';

export function serializeMessage(message: AppMessage | EngineMessage): string {
  const data = 'data' in message ? message.data : '';
  return `${JSON.stringify({ ...message, data: undefined })}\n${data}`;
}

export function parseAppMessage(text: string): AppMessage {
  return appMessageSchema.parse(parseFrame(text));
}

export function parseEngineMessage(text: string): EngineMessage {
  return engineMessageSchema.parse(parseFrame(text));
}

function parseFrame(text: string): unknown {
  const headerLength = text.indexOf('\n');
  return { ...JSON.parse(text.slice(0, headerLength)), data: text.slice(headerLength + 1) };
}
