/**
 * Carries a message of the app's protocol between the page and a Worker. Comlink's messages, which
 * have no `payload`, share that channel: a separate MessageChannel would copy every bitmap.
 */
export interface WorkerEnvelope<Payload> {
  payload?: Payload;
}
