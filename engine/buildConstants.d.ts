// scripts/buildEngine.ts supplies these.

/** The bundled source of engine/webview/worker.ts. */
declare const WORKER_SOURCE: string;

declare module '*.wasm' {
  const base64: string;
  export default base64;
}

declare module 'core-js/*';
