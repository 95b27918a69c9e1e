import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import type { Browser } from '@playwright/test';
import * as z from 'zod';

import { printWithChromium } from '../scripts/printWithChromium';
import { getServerPorts } from './ports';

const jobSchema = z.object({
  html: z.string(),
  widthPt: z.number(),
  heightPt: z.number(),
  marginPt: z.number(),
});

async function respondWithPdf(
  request: IncomingMessage,
  response: ServerResponse,
  getBrowser: () => Promise<Browser>,
): Promise<void> {
  try {
    const job = jobSchema.parse(await json(request));
    const pdf = await printWithChromium(await getBrowser(), job);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
  }
}

/** Stands in for the phone's HTML printing: answers a posted `HtmlPrintJob` with its PDF. */
export function startPrintServer(previewPort: number, getBrowser: () => Promise<Browser>): Server {
  const previewOrigins = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${previewPort}`);
  return createServer((request, response) => {
    const { origin = '' } = request.headers;
    if (!previewOrigins.includes(origin)) {
      response.writeHead(403).end();
      return;
    }
    response.setHeader('Access-Control-Allow-Origin', origin);
    void respondWithPdf(request, response, getBrowser);
  }).listen(getServerPorts(previewPort).printer, '127.0.0.1');
}
