import * as z from 'zod';

import { isLocalServer } from '../../core/ai/providerKinds';
import { AppError, hasErrorCode } from '../../core/AppError';
import type { ProviderConnection } from '../../core/ports/ChatProvider';
import { createUnreachableError, sendRequest, type ProviderRequest } from './sendRequest';

// A running server answers these at once, even while it generates. Silence means that the
// computer is off or that a firewall drops the packets.
const METADATA_TIMEOUT_MS = 15_000;
const NON_CHAT_MODEL_PATTERN = /embed|rerank|whisper|dall-e|imagen|moderation|(^|-)tts(-|$)/i;

const tokenCountSchema = z.int().positive().optional().catch(undefined);
const modelListSchema = z.object({
  // Ollama sends null when no model is installed.
  data: z
    .array(
      z.object({
        id: z.string(),
        context_length: tokenCountSchema,
        max_model_len: tokenCountSchema,
      }),
    )
    .nullable(),
});
const ollamaRunningModelsSchema = z.object({
  models: z.array(z.object({ name: z.string(), context_length: tokenCountSchema })),
});
const ollamaModelSchema = z.object({ serving_context_length: tokenCountSchema });
const lmStudioInstanceSchema = z.object({
  id: z.string(),
  config: z.object({ context_length: tokenCountSchema }),
});
const lmStudioModelsSchema = z.object({
  models: z.array(z.object({ loaded_instances: z.array(lmStudioInstanceSchema) })),
});
const llamaCppPropertiesSchema = z.object({
  default_generation_settings: z.object({ n_ctx: tokenCountSchema }),
});

interface ContextLengthSource extends Pick<ProviderRequest, 'url' | 'body'> {
  readContextLength: (responseBody: unknown) => number | undefined;
}

export async function listModels(
  connection: ProviderConnection,
  signal?: AbortSignal,
): Promise<string[]> {
  const request = { url: `${connection.baseUrl}/models`, timeoutMs: METADATA_TIMEOUT_MS, signal };
  const body = await sendRequest(connection, request).catch((error: unknown) => {
    throw hasErrorCode(error, 'providerTimeout') ? createUnreachableError(connection) : error;
  });
  const modelList = modelListSchema.safeParse(body).data;
  if (!modelList) {
    throw new AppError('providerIncompatible', 'body is not a model list');
  }
  const modelIds = (modelList.data ?? [])
    .map(({ id }) => (connection.kind === 'gemini' ? id.replace(/^models\//, '') : id))
    .filter((id) => !NON_CHAT_MODEL_PATTERN.test(id));
  return [...new Set(modelIds)].sort();
}

export async function getContextLength(
  connection: ProviderConnection,
  signal?: AbortSignal,
): Promise<number | undefined> {
  for (const { url, body, readContextLength } of listContextLengthSources(connection)) {
    try {
      const request = { url, body, timeoutMs: METADATA_TIMEOUT_MS, signal };
      const contextLength = readContextLength(await sendRequest(connection, request));
      if (contextLength !== undefined) {
        return contextLength;
      }
    } catch (error) {
      // Any other failure means that this server lacks the endpoint.
      if (hasErrorCode(error, 'cancelled')) {
        throw error;
      }
      if (hasErrorCode(error, 'providerTimeout') && isLocalServer(connection)) {
        throw createUnreachableError(connection);
      }
    }
  }
  return undefined;
}

/** None of these reports the trained maximum, which a local server seldom allocates. */
function listContextLengthSources(connection: ProviderConnection): ContextLengthSource[] {
  const { kind, baseUrl, model } = connection;
  const rootUrl = baseUrl.replace(/\/v1$/, '');

  const modelList: ContextLengthSource = {
    url: `${baseUrl}/models`,
    readContextLength(body) {
      const entry = modelListSchema.parse(body).data?.find(({ id }) => id === model);
      return entry?.max_model_len ?? entry?.context_length;
    },
  };
  const ollamaRunningModels: ContextLengthSource = {
    url: `${rootUrl}/api/ps`,
    readContextLength: (body) =>
      ollamaRunningModelsSchema
        .parse(body)
        .models.find(({ name }) => name === model || name === `${model}:latest`)?.context_length,
  };
  const ollamaModel: ContextLengthSource = {
    url: `${rootUrl}/api/show`,
    body: { model },
    readContextLength: (body) => ollamaModelSchema.parse(body).serving_context_length,
  };
  const lmStudioModels: ContextLengthSource = {
    url: `${rootUrl}/api/v1/models`,
    readContextLength: (body) =>
      lmStudioModelsSchema
        .parse(body)
        .models.flatMap((entry) => entry.loaded_instances)
        .find(({ id }) => id === model)?.config.context_length,
  };
  const llamaCppProperties: ContextLengthSource = {
    url: `${rootUrl}/props`,
    readContextLength: (body) =>
      llamaCppPropertiesSchema.parse(body).default_generation_settings.n_ctx,
  };

  const sourcesByKind = {
    gateway: [modelList],
    gemini: [],
    ollama: [ollamaRunningModels, ollamaModel],
    lmstudio: [lmStudioModels],
    openaiCompatible: isLocalServer(connection) ? [llamaCppProperties, modelList] : [modelList],
  };
  return sourcesByKind[kind];
}
