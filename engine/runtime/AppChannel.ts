import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { transfer } from 'comlink';

import { serializeMessage } from '../../src/core/engine/messageFraming';
import {
  CHUNK_SIZE_BYTES,
  MAX_PENDING_CHUNK_COUNT,
  type EngineMessage,
  type FileCall,
  type ReplyMessage,
} from '../../src/core/engine/protocol';
import type { AssetName } from '../../src/core/ports/AssetStore';
import { releaseBytes } from './releaseBytes';

type Bytes = Uint8Array<ArrayBuffer>;

/**
 * One thread's link to the app. It stays on the page's main thread and exchanges bytes with its
 * Worker, because a string that is posted between threads is copied twice and collected late.
 */
export class AppChannel {
  private readonly postText: (text: string) => void;
  private readonly resolversByCallId = new Map<number, (data: string) => void>();
  private nextCallId = 0;

  constructor(postText: (text: string) => void) {
    this.postText = postText;
  }

  async postMessage(message: EngineMessage): Promise<void> {
    this.postText(serializeMessage(message));
  }

  handleReply({ callId, data }: ReplyMessage): void {
    this.resolversByCallId.get(callId)?.(data);
    this.resolversByCallId.delete(callId);
  }

  async readInput(
    requestId: number,
    inputIndex: number,
    position: number,
    length: number,
  ): Promise<Bytes> {
    const bytes = new Uint8Array(length);
    const pendingReads: Promise<unknown>[] = [];
    for (let offset = 0; offset < length; offset += CHUNK_SIZE_BYTES) {
      const reply = this.callApp(requestId, {
        method: 'readInput',
        inputIndex,
        position: position + offset,
        length: Math.min(CHUNK_SIZE_BYTES, length - offset),
      });
      pendingReads.push(reply.then((data) => decodeInto(bytes, offset, data)));
      if (pendingReads.length >= MAX_PENDING_CHUNK_COUNT) {
        await pendingReads.shift();
      }
    }
    await Promise.all(pendingReads);
    return transfer(bytes, [bytes.buffer]);
  }

  async readAsset(requestId: number, assetName: AssetName): Promise<Bytes> {
    let base64 = '';
    for (let position = 0; ; position += CHUNK_SIZE_BYTES) {
      const data = await this.callApp(requestId, { method: 'readAsset', assetName, position });
      if (data === '') {
        const bytes = fromBase64(base64);
        return transfer(bytes, [bytes.buffer]);
      }
      base64 += data;
    }
  }

  /** `chunk` has at most CHUNK_SIZE_BYTES. Returns its buffer for reuse once the app has written it. */
  async appendOutput(requestId: number, outputIndex: number, chunk: Bytes): Promise<ArrayBuffer> {
    await this.callApp(requestId, { method: 'appendOutput', outputIndex }, toBase64(chunk));
    return transfer(chunk.buffer, [chunk.buffer]);
  }

  private callApp(requestId: number, call: FileCall, data = ''): Promise<string> {
    const callId = this.nextCallId;
    this.nextCallId += 1;
    const reply = new Promise<string>((resolve) => this.resolversByCallId.set(callId, resolve));
    void this.postMessage({ type: 'call', requestId, callId, call, data });
    return reply;
  }
}

function decodeInto(bytes: Bytes, offset: number, base64: string): void {
  const chunk = fromBase64(base64);
  bytes.set(chunk, offset);
  releaseBytes(chunk);
}

/** What a Worker can call on its channel. */
export type RemoteAppChannel = Omit<AppChannel, 'handleReply'>;
