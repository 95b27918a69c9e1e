import { noop } from 'es-toolkit';

import { AppError } from '../core/AppError';
import { startForegroundTimer } from '../core/async/foregroundTimer';
import { Observable } from '../core/async/Observable';
import { parseEngineMessage, serializeMessage } from '../core/engine/messageFraming';
import type { AppMessage, EngineMessage } from '../core/engine/protocol';
import type { EngineHostProps } from '../core/ports/EngineHost';

const DEFAULT_HANDSHAKE_TIMEOUT_MS = 45_000;

/** The props for one mount of `EngineHost`. A new `hostId` requires a new mount. */
export interface HostMount extends EngineHostProps {
  hostId: number;
}

export type ConnectionEvent = EngineMessage | { type: 'disconnected' };

/** Owns the lifetime of the engine's WebView: the handshake, its messages and its replacement. */
export class EngineConnection {
  /** Null until the first request, so that the app's launch never waits for the engine. */
  readonly hostMount = new Observable<HostMount | null>(null);
  private readonly listeners = new Set<(event: ConnectionEvent) => void>();
  private readonly handshakeTimeoutMs: number;
  private handshake: Promise<void> | undefined;
  private postToHost: ((message: string) => void) | undefined;
  private mountCount = 0;
  /** Set from a handshake's timeout until a later host answers. */
  private timeoutError: AppError | undefined;

  constructor(handshakeTimeoutMs = DEFAULT_HANDSHAKE_TIMEOUT_MS) {
    this.handshakeTimeoutMs = handshakeTimeoutMs;
  }

  /** Mounts the host if none is running, and resolves when the engine accepts requests. */
  connect(): Promise<void> {
    this.handshake ??= this.startHandshake();
    if (this.timeoutError) {
      // Each queued request would otherwise wait for a timeout of its own.
      this.handshake.catch(noop);
      return Promise.reject(this.timeoutError);
    }
    return this.handshake;
  }

  /** Unmounts the host, which frees all engine memory and fails every running request. */
  disconnect(): void {
    this.hostMount.getValue()?.onTerminate();
  }

  postMessage(message: AppMessage): void {
    this.postToHost?.(serializeMessage(message));
  }

  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: ConnectionEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private startHandshake(): Promise<void> {
    const cancelTimer = startForegroundTimer(this.handshakeTimeoutMs, () => {
      const message = `the host did not answer within handshakeTimeoutMs ${this.handshakeTimeoutMs}`;
      this.timeoutError = new AppError('engineStartFailed', message);
      this.disconnect();
    });
    const handshake = new Promise<void>((resolve, reject) => this.mountHost(resolve, reject));
    return handshake.finally(cancelTimer);
  }

  private mountHost(onReady: () => void, onFailure: (error: AppError) => void): void {
    this.mountCount += 1;
    const hostId = this.mountCount;
    const isMounted = (): boolean => this.hostMount.getValue()?.hostId === hostId;

    this.hostMount.setValue({
      hostId,
      onConnect: (postToHost) => {
        if (isMounted()) {
          this.postToHost = postToHost;
          this.postMessage({ type: 'start' });
        }
      },
      onMessage: (text) => {
        const message = parseEngineMessage(text);
        this.timeoutError = undefined;
        if (message.type === 'ready') {
          onReady();
        } else if (message.type === 'unsupported') {
          onFailure(createUnsupportedError(message.missingFeature));
        } else if (isMounted()) {
          this.emitEvent(message);
        }
      },
      onTerminate: () => {
        if (isMounted()) {
          this.handshake = undefined;
          this.postToHost = undefined;
          this.hostMount.setValue(null);
          onFailure(
            this.timeoutError ??
              new AppError('engineStartFailed', `host ${hostId} ended before the handshake`),
          );
          this.emitEvent({ type: 'disconnected' });
        }
      },
    });
  }

  private emitEvent(event: ConnectionEvent): void {
    for (const listener of this.listeners) {
      listener(event);
    }
  }
}

function createUnsupportedError(missingFeature: string): AppError {
  // Lockdown Mode removes WebAssembly from an otherwise current WebView.
  const code = missingFeature === 'WebAssembly' ? 'engineWithoutWebAssembly' : 'engineOutdated';
  return new AppError(code, `the WebView lacks ${missingFeature}`);
}
