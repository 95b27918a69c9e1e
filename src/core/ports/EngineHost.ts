import type { ComponentType } from 'react';

export interface EngineHostProps {
  /** Called once the engine's page has loaded. */
  onConnect: (postMessage: (message: string) => void) => void;
  onMessage: (message: string) => void;
  /** Called when the page fails to load or the system kills its process. */
  onTerminate: () => void;
}

/** Runs the engine's HTML asset out of sight and relays its string messages. */
export type EngineHost = ComponentType<EngineHostProps>;
