import fc from 'fast-check';

import { PROVIDER_KINDS } from '../entities/AIProvider';
import { isLocalHostname } from './hostnames';
import { parseBaseUrl } from './parseBaseUrl';

it.each([
  ['ollama', '192.168.1.20', 'http://192.168.1.20:11434/v1'],
  ['ollama', ' 192.168.1. 20 : 11434/ ', 'http://192.168.1.20:11434/v1'],
  ['ollama', 'HTTP://Studio.local:11434/api/chat', 'http://studio.local:11434/v1'],
  ['ollama', 'desktop:80', 'http://desktop/v1'],
  ['ollama', 'https://ai.example.com/ollama', 'https://ai.example.com/ollama/v1'],
  ['ollama', '１０.０.０.５：8080', 'http://10.0.0.5:8080/v1'],
  ['lmstudio', '100.64.0.7', 'http://100.64.0.7:1234/v1'],
  ['lmstudio', 'http://[fd00::5]:1234//v1/chat/completions', 'http://[fd00::5]:1234/v1'],
  ['openaiCompatible', '"https://api.example.com/v1",', 'https://api.example.com/v1'],
  ['ollama', 'http://localhost:11434.', 'http://localhost:11434/v1'],
  ['gateway', 'openrouter.ai', 'https://openrouter.ai/api/v1'],
  [
    'gemini',
    'generativelanguage.googleapis.com/v1beta/models?key=secret',
    'https://generativelanguage.googleapis.com/v1beta/openai',
  ],
  ['openaiCompatible', 'api.example.com', 'https://api.example.com/v1'],
  ['openaiCompatible', 'api.example.com/openai/v1/', 'https://api.example.com/openai/v1'],
  ['openaiCompatible', 'https://api.example.com/chat/completions', 'https://api.example.com'],
  ['openaiCompatible', 'localhost:8000', 'http://localhost:8000/v1'],
] as const)('reads the %s address "%s"', (kind, address, expectedBaseUrl) => {
  expect(parseBaseUrl(address, kind)).toEqual({ baseUrl: expectedBaseUrl });
});

it.each([
  'http://api.example.com',
  'http://203.0.113.5',
  'http://172.32.0.1',
  'http://100.128.0.1',
  'http://192.168.1.20.example.com',
  'http://localhost.example.com',
  'http://3405803781',
  'http://[2001:db8::1]',
])('refuses plain HTTP to %s', (address) => {
  expect(parseBaseUrl(address, 'ollama')).toEqual({ problem: 'insecureAddress' });
});

it.each([
  '',
  'http://',
  'ftp://example.com',
  'https://user:key@example.com',
  '0.0.0.0:11434',
  'http//192.168.1.20',
  '192,168,1,20',
])('rejects "%s" as an address', (address) => {
  expect(parseBaseUrl(address, 'ollama')).toEqual({ problem: 'invalidAddress' });
});

it('yields a problem, an HTTPS address or a local address for any text', () => {
  const addresses = fc.oneof(fc.string(), fc.webUrl(), fc.domain(), fc.ipV4());
  const property = fc.property(addresses, fc.constantFrom(...PROVIDER_KINDS), (address, kind) => {
    const { baseUrl } = parseBaseUrl(address, kind);
    return !baseUrl || baseUrl.startsWith('https://') || isLocalHostname(new URL(baseUrl).hostname);
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});
