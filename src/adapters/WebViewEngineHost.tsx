import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { EngineHostProps } from '../core/ports/EngineHost';
import { useEngineUri } from './useEngineUri';

const LOCAL_URL_PATTERN = /^(file|about|blob):/;

export function WebViewEngineHost({
  onConnect,
  onMessage,
  onTerminate,
}: EngineHostProps): ReactElement | null {
  const webViewRef = useRef<WebView>(null);
  const uri = useEngineUri(onTerminate);
  if (uri === undefined) {
    return null;
  }
  return (
    <View aria-hidden style={styles.hidden}>
      <WebView
        ref={webViewRef}
        source={{ uri }}
        allowFileAccess
        // The library hands a URL outside the whitelist to the system browser. So every URL passes
        // the whitelist, and the handler refuses all that are not local.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => LOCAL_URL_PATTERN.test(url)}
        // Office conversion lays text out here, and Android would scale it with the system font.
        textZoom={100}
        onLoad={() => onConnect((message) => webViewRef.current?.postMessage(message))}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={onTerminate}
        onRenderProcessGone={onTerminate}
        onContentProcessDidTerminate={onTerminate}
      />
    </View>
  );
}

// iOS never loads a WebView that has `display: none` or no size.
const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, pointerEvents: 'none' },
});
