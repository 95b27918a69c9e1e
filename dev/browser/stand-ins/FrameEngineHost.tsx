import type { ReactElement, SyntheticEvent } from 'react';

import { useEngineUri } from '../../../src/adapters/useEngineUri';
import type { EngineHostProps } from '../../../src/core/ports/EngineHost';

/** Runs the engine's asset in an iframe, behind the bridge that react-native-webview provides. */
export function FrameEngineHost({
  onConnect,
  onMessage,
  onTerminate,
}: EngineHostProps): ReactElement | null {
  const uri = useEngineUri(onTerminate);

  function connectFrame({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
    const frameWindow = currentTarget.contentWindow;
    if (!frameWindow) {
      return;
    }
    const postMessage = (data: string): void => queueMicrotask(() => onMessage(data));
    Object.assign(frameWindow, { ReactNativeWebView: { postMessage } });
    onConnect((data) => frameWindow.postMessage(data));
  }

  if (uri === undefined) {
    return null;
  }
  return (
    // oxlint-disable-next-line react/iframe-missing-sandbox -- the bridge needs same-origin access
    <iframe
      aria-hidden
      tabIndex={-1}
      title="Engine"
      src={uri}
      onLoad={connectFrame}
      style={{ position: 'absolute', width: 1, height: 1, border: 0 }}
    />
  );
}
