/** Precedes each marker. */
export const MARKER_PREFIX = 0xff;

/** ITU-T T.81, table B.1. The application markers are named after their usual content. */
export const JPEG_MARKER = {
  baselineFrame: 0xc0,
  extendedFrame: 0xc1,
  progressiveFrame: 0xc2,
  huffmanTable: 0xc4,
  firstRestart: 0xd0,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  quantizationTable: 0xdb,
  jfif: 0xe0,
  exif: 0xe1,
  iccProfile: 0xe2,
  /** Says whether the components are YCbCr or RGB, so a decoder needs it. */
  adobe: 0xee,
};
