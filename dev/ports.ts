const DEFAULT_PREVIEW_PORT = 8081;

/** The stand-in servers listen on the ports that follow the preview's. */
export function getServerPorts(previewPort: number): { printer: number; fakeProvider: number } {
  return { printer: previewPort + 1, fakeProvider: previewPort + 2 };
}

export function getPreviewPort(): number {
  return Number(process.env.PREVIEW_PORT ?? DEFAULT_PREVIEW_PORT);
}
