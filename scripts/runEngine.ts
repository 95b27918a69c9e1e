/**
 * Runs engine operations without the UI and prints one JSON line per request.
 *
 *   npm run engine:run -- <operation> <file>... --output <directory> [--options <json>]
 *   npm run engine:run -- --requests <file>
 *
 * For convertOfficeDocument it also prints the HTML: the first output file is the PDF.
 */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import * as z from 'zod';

import { AppError, toAppError } from '../src/core/AppError';
import type { Operation } from '../src/core/engine/defineOperation';
import { toUniqueFileNames } from '../src/core/files/fileNames';
import { convertOfficeDocument } from '../src/core/operations/convertOfficeDocument';
import { convertOfficeToPdf } from '../test/engine/convertOfficeToPdf';
import { readTestFile, type TestFile } from '../test/engine/EngineHarness';
import { listModules } from './listModules';
import { withEngine, type EngineSession } from './withEngine';

const requestSchema = z.object({
  operation: z.string(),
  inputFiles: z.array(z.string()),
  options: z.looseObject({ password: z.string().optional() }).default({}),
  outputDirectory: z.string().default('.'),
});

type Request = z.infer<typeof requestSchema>;

async function parseRequests(): Promise<Request[]> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      requests: { type: 'string' },
      output: { type: 'string' },
      options: { type: 'string', default: '{}' },
    },
  });
  if (values.requests) {
    return z.array(requestSchema).parse(JSON.parse(await readFile(values.requests, 'utf8')));
  }
  const [operation, ...inputFiles] = positionals;
  const options: unknown = JSON.parse(values.options);
  return [requestSchema.parse({ operation, inputFiles, options, outputDirectory: values.output })];
}

function findOperation(name: string): Operation {
  const modules = listModules<Partial<Record<string, Operation>>>('src/core/operations');
  const operation = modules.get(name)?.()[name];
  if (!operation) {
    throw new AppError('invalidOptions', `src/core/operations exports no operation "${name}"`);
  }
  return operation;
}

async function writeOutputFiles(files: TestFile[], outputDirectory: string): Promise<string[]> {
  const fileNames = toUniqueFileNames(files.map((file) => file.name));
  const filePaths = fileNames.map((fileName) => path.resolve(outputDirectory, fileName));
  await mkdir(outputDirectory, { recursive: true });
  for (const [index, file] of files.entries()) {
    await writeFile(filePaths[index], file.bytes);
  }
  return filePaths;
}

async function runRequest(session: EngineSession, request: Request): Promise<object> {
  const { password, ...options } = request.options;
  const operation = findOperation(request.operation);
  const inputFiles = await Promise.all(
    request.inputFiles.map((filePath) => readTestFile(filePath, password)),
  );
  const response =
    operation.name === convertOfficeDocument.name && inputFiles.length > 0
      ? await convertOfficeToPdf(session, inputFiles[0], options)
      : await session.engine.run(operation, inputFiles, options);
  return {
    durationMs: Math.round(response.durationMs),
    transferMs: Math.round(response.transferMs),
    outputFiles: await writeOutputFiles(response.outputFiles, request.outputDirectory),
    result: response.result,
  };
}

async function runRequests(session: EngineSession): Promise<void> {
  for (const request of await parseRequests()) {
    try {
      console.log(JSON.stringify(await runRequest(session, request)));
    } catch (error) {
      const { code, message } = toAppError(error);
      console.log(JSON.stringify({ error: { code, message } }));
      process.exitCode = 1;
    }
  }
}

void withEngine(runRequests);
