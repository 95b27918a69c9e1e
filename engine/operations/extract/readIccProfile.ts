import { decodeStreamIfIntact } from '../../pdf/decodeStream';
import type { DisplayColorSpace } from '../../pdf/images/imageColorSpaces';

// ICC.1, 7.2.9.
const SIGNATURE_OFFSET = 36;
// A profile's description is ASCII in version 2, and UTF-16 in version 4.
const SRGB_DESCRIPTIONS = ['sRGB', 's\0R\0G\0B'];

/** Returns the profile that an image file has to carry. sRGB needs none: viewers assume it. */
export function readIccProfile(colorSpace: DisplayColorSpace | undefined): Uint8Array | undefined {
  const profile = colorSpace?.iccProfile && decodeStreamIfIntact(colorSpace.iccProfile);
  const text = new TextDecoder('latin1').decode(profile);
  const isSrgb = SRGB_DESCRIPTIONS.some((description) => text.includes(description));
  return text.startsWith('acsp', SIGNATURE_OFFSET) && !isSrgb ? profile : undefined;
}
