import { escape } from 'es-toolkit';

import {
  createXmlElement,
  getDescendants,
  getNumber,
  type OptionalElement,
} from '../../package/xml';

// The rows of a sheet.
const MAX_POINT_COUNT = 1_048_576;

/** Returns the values that were saved in a `cat`, `val` or similar element. A gap is undefined. */
export function readPoints(source: OptionalElement): (string | undefined)[] {
  const points: (string | undefined)[] = [];
  for (const point of getDescendants(source, 'pt')) {
    points[Math.min(getNumber(point, 'idx') ?? 0, MAX_POINT_COUNT)] = point.textContent.trim();
  }
  const statedCount = getNumber(source?.querySelector('ptCount'), 'val') ?? 0;
  const length = Math.max(points.length, Math.min(statedCount, MAX_POINT_COUNT));
  return Array.from({ length }, (_, index) => points[index]);
}

/** Returns the content of a `cat`, `val` or similar element. */
export function createPoints(
  type: 'str' | 'num',
  values: (string | number | undefined)[],
): Element {
  const points = values.map((value, index) =>
    value === undefined ? '' : `<pt idx="${index}"><v>${escape(String(value))}</v></pt>`,
  );
  return createXmlElement(
    `<${type}Ref><${type}Cache><ptCount val="${values.length}"/>${points.join('')}</${type}Cache></${type}Ref>`,
  );
}
