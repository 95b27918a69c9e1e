import * as z from 'zod';

export const hexColorSchema = z.string().regex(/^#[\da-f]{6}$/i);

/** Red, green and blue, each between 0 and 1. */
export type RgbColor = [number, number, number];

/** Converts "#rrggbb". */
export function parseHexColor(hexColor: string): RgbColor {
  const value = Number.parseInt(hexColor.slice(1), 16);
  return [(value >> 16) / 255, ((value >> 8) & 0xff) / 255, (value & 0xff) / 255];
}

/** The inverse of `parseHexColor`. */
export function formatHexColor(components: number[]): string {
  const digits = components.map((value) =>
    Math.round(value * 255)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('')}`;
}
