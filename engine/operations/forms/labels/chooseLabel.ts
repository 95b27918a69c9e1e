import type { FormField } from '../../../../src/core/entities/FormField';
import { humanizeFieldName } from '../../../../src/core/forms/fieldNames';

const MAX_UNSPLIT_LENGTH = 160;
const MAX_TEXT_LENGTH = 3000;
const MIN_LABEL_LENGTH = 20;
// A sentence that opens an item of the form: "(c) ", "2b. ", "Line 4" or "Step 3".
const ITEM_START_PATTERN =
  /(?:[.:]|; or) (?=\([a-z]\)\.? \p{Lu}|\d{1,2} ?[a-z]?\. |(?:Line|Step) \d)/gu;
const VAGUE_LABEL_PATTERN =
  /^(name|first|middle|last|prefix|suffix|home|work|phone|number|date|(month|day|year|mm|dd|yyyy|\/)+)$/i;

interface LabelSources {
  name: string;
  tooltip?: string;
  printedLabel?: string;
}

/** Prefers the tooltip, then the printed text, then the name. The label is '' if none is readable. */
export function chooseLabel({
  name,
  tooltip,
  printedLabel,
}: LabelSources): Pick<FormField, 'label' | 'instructions'> {
  const readableName = humanizeFieldName(name);
  const text = normalizeLabel(tooltip ?? printedLabel ?? readableName);

  // Acrobat derives tooltips such as "HOME" from the page, where the name is "Telephone_Home".
  if (VAGUE_LABEL_PATTERN.test(text) && readableName !== '') {
    const repeatsText = readableName.toLowerCase().includes(text.toLowerCase());
    return { label: repeatsText ? readableName : `${text} (${readableName})`, instructions: '' };
  }

  // A tooltip for screen readers starts with all the text that precedes the field's own item.
  const itemOffsets = Array.from(
    text.matchAll(ITEM_START_PATTERN),
    (match) => match.index + match[0].length,
  );
  const labelOffset = itemOffsets
    .filter((offset) => text.length - offset >= MIN_LABEL_LENGTH)
    .at(-1);
  if (text.length <= MAX_UNSPLIT_LENGTH || labelOffset === undefined) {
    return { label: text, instructions: '' };
  }
  return { label: text.slice(labelOffset), instructions: text.slice(0, labelOffset).trim() };
}

/** Removes what authors add for screen readers: "Page 1. Z I P code. " gives "ZIP code". */
export function normalizeLabel(text: string): string {
  return text
    .slice(-MAX_TEXT_LENGTH)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^Page \d+\. /, '')
    .replace(/\b[A-Z](?: [A-Z]\b)+/g, (letters) => letters.replace(/ /g, ''))
    .replace(/[ .:]+$/, '')
    .replace(/\.? (\p{Sc})$/u, ' ($1)');
}
