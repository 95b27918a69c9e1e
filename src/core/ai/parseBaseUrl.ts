import { attempt, trim } from 'es-toolkit';

import type { ProviderKind } from '../entities/AIProvider';
import { getIpRange, isLocalHostname } from './hostnames';
import { RULES_BY_PROVIDER_KIND } from './providerKinds';

export type AddressProblem = 'invalidAddress' | 'insecureAddress';

type ParsedBaseUrl =
  | { baseUrl: string; problem?: undefined }
  | { baseUrl?: undefined; problem: AddressProblem };

/** What comes along with an address that is copied from a code sample or a sentence. */
const SURROUNDING_CHARACTERS = Array.from('"\'`“”‘’<>.,;');
/** A scheme without its colon, or a comma for a dot, would pass as the name of a local host. */
const HOSTNAME_PATTERN = /^(?!https?$)[\w.:[\]-]+$/;
const SCHEME_PATTERN = /^[a-z][a-z0-9+]*:\//i;
const PORT_PATTERN = /:\d+(\/|$)/;
const ENDPOINT_PATTERN = /\/(chat\/completions|completions|models|responses)$/;
/** The paths of the servers' own APIs, which their documentation shows first. */
const NATIVE_API_PATTERN = /\/api(\/v[01])?(\/(chat|generate|tags))?$/;

/** Turns an address as people type or paste it into the base URL of a chat-completions API. */
export function parseBaseUrl(address: string, kind: ProviderKind): ParsedBaseUrl {
  const text = trim(address.normalize('NFKC').replace(/[\s\p{Cf}]/gu, ''), SURROUNDING_CHARACTERS);
  const url = parseWebUrl(text);
  if (!url) {
    return { problem: 'invalidAddress' };
  }
  const isPlainHttp = url.protocol === 'http:';
  if (isPlainHttp && !isLocalHostname(url.hostname)) {
    return { problem: 'insecureAddress' };
  }
  const { isLocal, defaultBaseUrl } = RULES_BY_PROVIDER_KIND[kind];
  if (isLocal && isPlainHttp && !PORT_PATTERN.test(text)) {
    url.port = new URL(defaultBaseUrl).port;
  }
  // The query is dropped: a pasted one can hold a key, and the base URL is stored in the clear.
  return { baseUrl: url.origin + getApiPath(url, kind) };
}

function parseWebUrl(text: string): URL | undefined {
  const hasScheme = SCHEME_PATTERN.test(text);
  const [, url] = attempt(() => new URL(hasScheme ? text : `http://${text}`));
  if (!url || !/^https?:$/.test(url.protocol) || url.username !== '' || url.password !== '') {
    return undefined;
  }
  // A server listens on 0.0.0.0, but no client can reach it there.
  if (getIpRange(url.hostname) === 'unspecified' || !HOSTNAME_PATTERN.test(url.hostname)) {
    return undefined;
  }
  return hasScheme || isLocalHostname(url.hostname) ? url : new URL(`https://${text}`);
}

function getApiPath(url: URL, kind: ProviderKind): string {
  const typedPath = url.pathname.replace(/\/+/g, '/').replace(/\/$/, '');
  const path = typedPath.replace(ENDPOINT_PATTERN, '');
  if (RULES_BY_PROVIDER_KIND[kind].isLocal) {
    return `${path.replace(NATIVE_API_PATTERN, '').replace(/\/v1$/i, '')}/v1`;
  }
  const knownUrl = Object.values(RULES_BY_PROVIDER_KIND)
    .map(({ defaultBaseUrl }) => new URL(defaultBaseUrl))
    .find(({ origin }) => origin === url.origin);
  if (knownUrl) {
    return knownUrl.pathname;
  }
  // A pasted endpoint shows where the API is, even if that is the root.
  return typedPath === '' ? '/v1' : path;
}
