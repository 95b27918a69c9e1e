import { unlockDocument } from '../src/use-cases/passwords/unlockDocument';
import type { TestRuntime } from './testRuntime';

/** Enters `password` at every password prompt, or cancels the prompt when it is null. */
export function answerPasswordPrompts(runtime: TestRuntime, password: string | null): void {
  const { pendingRequest } = runtime.passwords;
  pendingRequest.subscribe(() => {
    const request = pendingRequest.getValue();
    if (request && password !== null) {
      const { document, kind, settle } = request;
      void unlockDocument(runtime, document.id, password, kind).then(() => settle(true));
    } else {
      request?.settle(false);
    }
  });
}
