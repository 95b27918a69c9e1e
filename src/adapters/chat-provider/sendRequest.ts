import axios from 'axios';

import { findProviderError } from '../../core/ai/findProviderError';
import { isLocalServer } from '../../core/ai/providerKinds';
import type { ProviderResponse } from '../../core/ai/ProviderResponse';
import { AppError, throwIfCancelled } from '../../core/AppError';
import { startForegroundTimer } from '../../core/async/foregroundTimer';
import type { ProviderConnection } from '../../core/ports/ChatProvider';

export interface ProviderRequest {
  url: string;
  /** Makes the request a POST. */
  body?: object;
  timeoutMs: number;
  signal: AbortSignal | undefined;
}

// XMLHttpRequest always follows redirects, which would carry the body to another host. React
// Native's Request drops `redirect`, so it has to reach expo/fetch through `fetchOptions`.
const httpClient = axios.create({
  adapter: 'fetch',
  fetchOptions: { redirect: 'manual' },
  validateStatus: null,
});

/** Resolves with the body of a successful response. */
export async function sendRequest(
  connection: ProviderConnection,
  request: ProviderRequest,
): Promise<unknown> {
  const response = await fetchResponse(connection, request);
  const error = findProviderError(response, connection.apiKey, Date.now());
  if (error) {
    throw error;
  }
  return response.body;
}

export function createUnreachableError(connection: ProviderConnection): AppError {
  const { baseUrl } = connection;
  const code = isLocalServer(connection) ? 'serverUnreachable' : 'noConnection';
  return new AppError(code, `baseUrl ${baseUrl} did not respond`, { baseUrl });
}

async function fetchResponse(
  connection: ProviderConnection,
  { url, body, timeoutMs, signal }: ProviderRequest,
): Promise<ProviderResponse> {
  throwIfCancelled(signal);
  // On Android, axios reports its own timeout with the error code of a failed connection.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const cancelTimer = startForegroundTimer(timeoutMs, abortRequest);
  signal?.addEventListener('abort', abortRequest);
  try {
    const { status, headers, data } = await httpClient.request<unknown>({
      url,
      method: body ? 'POST' : 'GET',
      data: body,
      headers: connection.apiKey ? { Authorization: `Bearer ${connection.apiKey}` } : {},
      signal: controller.signal,
    });
    return { status, headers, body: data };
  } catch {
    // An AxiosError holds the key and the body, so no part of it leaves this function.
    throwIfCancelled(signal);
    if (controller.signal.aborted) {
      throw new AppError('providerTimeout', `timeoutMs ${timeoutMs} elapsed`, {
        seconds: timeoutMs / 1000,
      });
    }
    throw createUnreachableError(connection);
  } finally {
    cancelTimer();
    signal?.removeEventListener('abort', abortRequest);
  }
}
