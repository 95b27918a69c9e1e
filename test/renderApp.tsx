import { notifyManager } from '@tanstack/react-query';
import { act, configure, renderRouter, screen } from 'expo-router/testing-library';
import { useEffect } from 'react';

import { ServicesContext } from '../src/providers/ServicesContext';
import { connectEngineInNode } from './engine/connectEngineInNode';

configure({ asyncUtilTimeout: 30_000 });
// Queries settle whenever the engine's thread replies, which is outside any `act` of a test.
notifyManager.setNotifyFunction((notify) => act(notify));

function NodeEngineHost({ onConnect, onMessage }) {
  useEffect(() => connectEngineInNode({ onConnect, onMessage }), [onConnect, onMessage]);
  return null;
}

/** Renders the whole app on fake services and waits for its first screen. */
export async function renderApp(fakeServices, initialUrl = '/') {
  const services = { ...fakeServices, EngineHost: NodeEngineHost };
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  const result = renderRouter('./app', { initialUrl, wrapper });
  // `renderRouter` installs fake timers, under which waiting would outrun the engine's thread.
  jest.useRealTimers();
  await screen.findAllByRole('button');
  return result;
}
