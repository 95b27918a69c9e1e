/** Renders the app icon, the adaptive icon and the splash image from assets/mark.svg. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createCanvas, loadImage } from '@napi-rs/canvas';

import { DARK_COLORS } from '../src/theme/tokens';
import { PROJECT_DIRECTORY } from './paths';

const ICON_SIZE = 1024;
const IMAGE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/images');

// Android masks an adaptive icon to a circle of 61% of its side, and uses only the alpha channel
// of the monochrome one.
const ICONS = [
  { fileName: 'icon.png', markScale: 0.66, hasBackground: true },
  { fileName: 'adaptive-icon.png', markScale: 0.48, hasBackground: false },
];

async function buildIcons(): Promise<void> {
  const mark = await loadImage(path.join(PROJECT_DIRECTORY, 'assets/mark.svg'));
  await mkdir(IMAGE_DIRECTORY, { recursive: true });
  for (const { fileName, markScale, hasBackground } of ICONS) {
    const canvas = createCanvas(ICON_SIZE, ICON_SIZE);
    const context = canvas.getContext('2d');
    if (hasBackground) {
      const gradient = context.createLinearGradient(0, 0, 0, ICON_SIZE);
      gradient.addColorStop(0, DARK_COLORS.backgroundGradient[0]);
      gradient.addColorStop(1, DARK_COLORS.backgroundGradient[1]);
      context.fillStyle = gradient;
      context.fillRect(0, 0, ICON_SIZE, ICON_SIZE);
    }
    const markSize = ICON_SIZE * markScale;
    const offset = (ICON_SIZE - markSize) / 2;
    context.drawImage(mark, offset, offset, markSize, markSize);
    await writeFile(path.join(IMAGE_DIRECTORY, fileName), await canvas.encode('png'));
  }
}

void buildIcons();
