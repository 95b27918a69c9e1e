import { render, screen, waitFor } from '@testing-library/react-native';

import { WebViewEngineHost } from './WebViewEngineHost';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///engine.html' }) }),
  },
}));

async function renderHost() {
  const handlers = { onConnect: jest.fn(), onMessage: jest.fn(), onTerminate: jest.fn() };
  const postMessage = jest.fn();
  render(<WebViewEngineHost {...handlers} />, { createNodeMock: () => ({ postMessage }) });
  const { props } = await waitFor(() => screen.UNSAFE_getByType('WebView'), { timeout: 30_000 });
  return { ...handlers, postMessage, webViewProps: props };
}

it('loads the engine from its file, which Android has to allow', async () => {
  const { webViewProps } = await renderHost();

  expect(webViewProps).toMatchObject({
    source: { uri: 'file:///engine.html' },
    allowFileAccess: true,
  });
});

it('posts messages to the page once it has loaded', async () => {
  const { webViewProps, onConnect, postMessage } = await renderHost();
  onConnect.mockImplementation((postToHost) => postToHost('start'));

  webViewProps.onLoad();

  expect(postMessage).toHaveBeenCalledWith('start');
});

it("relays the page's messages", async () => {
  const { webViewProps, onMessage } = await renderHost();

  webViewProps.onMessage({ nativeEvent: { data: 'ready' } });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

it.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'reports %s as termination',
  async (event) => {
    const { webViewProps, onTerminate } = await renderHost();

    webViewProps[event]();

    expect(onTerminate).toHaveBeenCalledTimes(1);
  },
);

it('refuses to navigate to a network address', async () => {
  const { webViewProps } = await renderHost();

  expect(webViewProps.onShouldStartLoadWithRequest({ url: 'http://127.0.0.1/' })).toBe(false);
});
