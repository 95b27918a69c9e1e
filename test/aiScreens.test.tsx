import { setStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Image } from 'react-native';

import { createFakeServices } from './fakes/createFakeServices';
import { renderApp } from './renderApp';
import { askQuestion, startAiRuntime } from './startAiRuntime';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function openDocumentScreen(screenName) {
  const { runtime, documentId } = await startAiRuntime(['Cover', 'The rent is 950 euros.']);
  await renderApp(runtime.services, `/documents/${documentId}/${screenName}`);
}

async function openChatWithAnswer(answer) {
  const context = await startAiRuntime(['Rent']);
  context.chatProvider.createReply = () => answer;
  await askQuestion(context, 'Rent?');
  await renderApp(context.runtime.services, `/documents/${context.documentId}/chat`);
  await screen.findByRole('button', { name: 'Copy' });
}

it('shows the errors of an incomplete provider form', async () => {
  await renderApp(createFakeServices(), '/ai-providers');

  await pressButton(/OpenRouter/);
  await pressButton('Save');

  expect(await screen.findByText('Enter the key for this address.')).toBeOnTheScreen();
});

it('answers a question with a page chip', async () => {
  await openDocumentScreen('chat');

  fireEvent.changeText(await screen.findByLabelText('Ask about this document'), 'What rent?');
  await pressButton('Send');

  expect(await screen.findByRole('button', { name: 'Page 2' })).toBeOnTheScreen();
});

it('copies an answer', async () => {
  await openChatWithAnswer('It is 950 euros.');

  await pressButton('Copy');

  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith('It is 950 euros.');
});

it('clears a chat after a confirmation', async () => {
  await openChatWithAnswer('It is 950 euros.');

  await pressButton('Clear chat');
  await pressButton('Clear');

  expect(await screen.findByText('What is this about?')).toBeOnTheScreen();
});

it('shows an image in an answer as its description', async () => {
  await openChatWithAnswer('![Chart](http://127.0.0.1:9/chart.png)');

  expect(await screen.findByText('Chart')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});

it('shows a summary', async () => {
  await openDocumentScreen('summary');

  await pressButton('Summarize');

  expect(await screen.findByRole('button', { name: 'Save as PDF' })).toBeOnTheScreen();
});

it('shows the translation of each page', async () => {
  await openDocumentScreen('translate');

  await pressButton('Translate 2 pages');

  expect(await screen.findByText('(English) The rent is 950 euros.')).toBeOnTheScreen();
});

it('shows suggested tags', async () => {
  const { runtime, documentId } = await startAiRuntime(['A residential lease']);
  await runtime.services.billing.buy();
  await renderApp(runtime.services, `/tools/auto-tag?documentIds=${documentId}`);

  await pressButton('Suggest tags');

  expect(await screen.findByRole('checkbox', { name: 'residential' })).toBeChecked();
});
