import { maxBy } from 'es-toolkit';

import {
  getHeight,
  getHorizontalOverlap,
  getWidth,
  listGaps,
  type Box,
  type Interval,
} from '../Box';
import { splitBetween } from '../splitBetween';
import { MIN_COLUMN_GAP_EM } from './buildLines';

const SECTION_GAP_EM = 3;
const DETACHED_LINE_GAP_EM = 1.1;
const MAX_LINE_HEIGHT_EM = 1.9;

/** Boxes that no horizontal line can separate. */
interface Strip {
  top: number;
  bottom: number;
  gaps: Interval[];
}

/** Returns the empty vertical channels that have boxes on both sides, tallest first. */
export function findGutters(boxes: Box[], fontSize: number): Box[] {
  const sections = splitBetween(
    groupIntoStrips(boxes),
    (previous, next) => next.top - previous.bottom > SECTION_GAP_EM * fontSize,
  );
  return sections
    .flatMap((strips) => findSectionGutters(strips, fontSize))
    .sort((first, second) => getHeight(second) - getHeight(first));
}

function groupIntoStrips(boxes: Box[]): Strip[] {
  const groups: { top: number; bottom: number; members: Box[] }[] = [];
  for (const box of [...boxes].sort((first, second) => first.top - second.top)) {
    const group = groups.at(-1);
    if (group && box.top < group.bottom) {
      group.members.push(box);
      group.bottom = Math.max(group.bottom, box.bottom);
    } else {
      groups.push({ top: box.top, bottom: box.bottom, members: [box] });
    }
  }
  return groups.map(({ top, bottom, members }) => ({ top, bottom, gaps: listGaps(members) }));
}

function findSectionGutters(strips: Strip[], fontSize: number): Box[] {
  const minWidth = MIN_COLUMN_GAP_EM * fontSize;
  const visitedGaps = new Set<Interval>();

  /** Narrows `channel` strip by strip, and returns the index of the last strip that it passes. */
  function extendChannel(channel: Interval, startIndex: number, step: 1 | -1): number {
    for (let index = startIndex; ; index += step) {
      const gap = maxBy(strips[index + step]?.gaps ?? [], (candidate) =>
        getHorizontalOverlap(candidate, channel),
      );
      if (!gap || getHorizontalOverlap(gap, channel) < minWidth) {
        return index;
      }
      visitedGaps.add(gap);
      channel.left = Math.max(channel.left, gap.left);
      channel.right = Math.min(channel.right, gap.right);
    }
  }

  const gutters: Box[] = [];
  for (const [index, strip] of strips.entries()) {
    for (const gap of strip.gaps.slice(1, -1)) {
      if (getWidth(gap) >= minWidth && !visitedGaps.has(gap)) {
        const channel = { ...gap };
        const lastIndex = extendChannel(channel, index, 1);
        const firstIndex = extendChannel(channel, index, -1);
        const body = omitDetachedLines(strips.slice(firstIndex, lastIndex + 1), fontSize);
        gutters.push({ ...channel, top: body[0].top, bottom: body[body.length - 1].bottom });
      }
    }
  }
  return gutters;
}

/** A header, a footer or the next heading can leave the gutter empty without being in a column. */
function omitDetachedLines(strips: Strip[], fontSize: number): Strip[] {
  const isDetachedLine = (strip: Strip, neighbor: Strip | undefined): boolean =>
    neighbor !== undefined &&
    strip.bottom - strip.top < MAX_LINE_HEIGHT_EM * fontSize &&
    Math.max(neighbor.top - strip.bottom, strip.top - neighbor.bottom) >
      DETACHED_LINE_GAP_EM * fontSize;
  const rest = isDetachedLine(strips[0], strips.at(1)) ? strips.slice(1) : strips;
  return isDetachedLine(rest[rest.length - 1], rest.at(-2)) ? rest.slice(0, -1) : rest;
}
