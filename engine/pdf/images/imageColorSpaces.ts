import { PDFArray, PDFDict, PDFName, PDFStream, type PDFObject } from '@cantoo/pdf-lib';

import { lookupNumber, lookupNumbers } from '../lookups';

const COMPONENT_COUNTS_BY_FAMILY = new Map([
  ['DeviceRGB', 3],
  ['CalRGB', 3],
  ['Lab', 3],
  ['DeviceCMYK', 4],
]);
const DISPLAY_FAMILIES = ['DeviceGray', 'CalGray', 'DeviceRGB', 'CalRGB'];

// X of sRGB's red and Y of its green, between their values for the D50 and D65 white points.
const SRGB_CALIBRATION = { redX: 0.42, greenY: 0.72, gamma: 2.2 };
const MAX_CALIBRATION_DIFFERENCE = 0.05;

/** The resolved items of a colour space array, or a name as an array of one. */
type ColorSpaceItems = (PDFObject | undefined)[];

/** A colour space whose components are a grey level, or red, green and blue. */
export interface DisplayColorSpace {
  channelCount: 1 | 3;
  iccProfile: PDFStream | undefined;
}

export function countComponents(items: ColorSpaceItems): number {
  const familyName = getFamilyName(items);
  const [, colorantNames] = items;
  if (familyName === 'DeviceN' && colorantNames instanceof PDFArray) {
    return colorantNames.size();
  }
  return (
    COMPONENT_COUNTS_BY_FAMILY.get(familyName) ??
    lookupNumber(findIccProfile(items)?.dict, 'N') ??
    1
  );
}

export function toDisplayColorSpace(items: ColorSpaceItems): DisplayColorSpace | undefined {
  const iccProfile = findIccProfile(items);
  const isDisplayFamily =
    DISPLAY_FAMILIES.includes(getFamilyName(items)) && !hasCustomCalibration(items);
  const channelCount = isDisplayFamily
    ? countComponents(items)
    : lookupNumber(iccProfile?.dict, 'N');
  return channelCount === 1 || channelCount === 3 ? { channelCount, iccProfile } : undefined;
}

/** Whether the items are those of a CalRGB colour space that visibly differs from sRGB. */
export function hasCustomCalibration([family, parameters]: ColorSpaceItems): boolean {
  if (family !== PDFName.of('CalRGB') || !(parameters instanceof PDFDict)) {
    return false;
  }
  const { redX, greenY, gamma } = SRGB_CALIBRATION;
  const matrix = lookupNumbers(parameters, 'Matrix');
  const differences = [
    matrix[0] - redX,
    matrix[4] - greenY,
    (lookupNumbers(parameters, 'Gamma').at(0) ?? 1) - gamma,
  ];
  // Producers that give no matrix mean the screen's RGB, not the standard's default of XYZ.
  return (
    matrix.length > 0 &&
    differences.some((difference) => Math.abs(difference) > MAX_CALIBRATION_DIFFERENCE)
  );
}

function getFamilyName([family]: ColorSpaceItems): string {
  return family instanceof PDFName ? family.decodeText() : '';
}

function findIccProfile([family, profile]: ColorSpaceItems): PDFStream | undefined {
  return family === PDFName.of('ICCBased') && profile instanceof PDFStream ? profile : undefined;
}
