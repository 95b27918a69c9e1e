import * as z from 'zod';

/** From the lightest compression to the strongest. */
export const IMAGE_QUALITIES = [80, 60, 40] as const;
export const DEFAULT_IMAGE_QUALITY = 60;

export type ImageQuality = (typeof IMAGE_QUALITIES)[number];

export const imageQualitySchema = z.literal(IMAGE_QUALITIES).default(DEFAULT_IMAGE_QUALITY);

export const MAX_IMAGE_SIZES_PX: Record<ImageQuality, number> = { 80: 2000, 60: 1500, 40: 1000 };
