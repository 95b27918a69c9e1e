import type { FormField } from '../../../../src/core/entities/FormField';
import { toSelection } from '../../../../src/core/forms/fieldValues';
import { fillForm } from '../../../../src/core/operations/fillForm';
import { listFormFields } from '../../../../src/core/operations/listFormFields';
import type { PdfCheck } from '../PdfCheck';
import { writeToDisk } from '../PdfOnDisk';
import { renderWithPoppler, type PageImage } from '../poppler';
import { findProtectionProblems, findQpdfProblems } from '../qpdf';
import { readPdfFeatures } from '../readPdfFeatures';

const SAMPLE_TEXT = 'Łukasz Петров ₹';
const RENDER_OPTIONS = { longEdgePixels: 1200 };
const MIN_CHANNEL_DIFFERENCE = 24;
const MIN_CHANGED_SAMPLE_COUNT = 12;
const TECHNICAL_LABEL_PATTERN = /^$|\[\d+\]|\w_\d/;

/** Lists each form, changes every field that can change, and reads the result with qpdf and poppler. */
export const check: PdfCheck = {
  target: 1,
  countAssertions: ({ expected }) => (expected.fieldCount > 0 ? 1 : 0),
  async findProblems({ engine, entry, file, source, tempDirectory }) {
    const { fields } = (await engine.run(listFormFields, [file], {})).result;
    const visibleFields = fields.filter(({ location }) => location !== null);
    const edits = visibleFields.flatMap((field) => {
      const value = chooseNewValue(field);
      return value === undefined ? [] : { field, value };
    });
    const values = Object.fromEntries(edits.map(({ field, value }) => [field.name, value]));
    const [outputFile] = (await engine.run(fillForm, [file], { values })).outputFiles;

    const output = writeToDisk(outputFile, tempDirectory, file.password);
    const problems = [
      ...findQpdfProblems(output, entry.expected.qpdfCheckExitStatus),
      ...findProtectionProblems(source, output),
    ];
    if (fields.length !== entry.expected.fieldCount) {
      problems.push(`fieldCount is ${fields.length}, expected ${entry.expected.fieldCount}`);
    }
    if (edits.length === 0) {
      return problems;
    }

    const savedFields = new Set(readPdfFeatures(output).fields);
    const [sourcePages, outputPages] = [source, output].map((pdf) =>
      renderWithPoppler(pdf, RENDER_OPTIONS),
    );
    for (const { field, value } of edits) {
      if (TECHNICAL_LABEL_PATTERN.test(field.label)) {
        problems.push(`${field.name} has the label "${field.label}"`);
      }
      if (!savedFields.has(`${field.name}=${JSON.stringify(toQpdfValue(field, value))}`)) {
        problems.push(`${field.name} does not read back`);
      }
      if (countChangedSamples(field, sourcePages, outputPages) < MIN_CHANGED_SAMPLE_COUNT) {
        problems.push(`${field.name} looks unchanged`);
      }
    }
    return problems;
  },
};

function chooseNewValue(field: FormField): string | undefined {
  if (field.isReadOnly || field.type === 'button' || field.type === 'signature') {
    return undefined;
  }
  if (field.type === 'text') {
    return SAMPLE_TEXT.slice(0, field.maxLength ?? undefined);
  }
  const otherOption = field.options.find(
    ({ value, label }) => label.trim() !== '' && !toSelection(field.value).includes(value),
  );
  return otherOption?.value ?? '';
}

function toQpdfValue({ type }: FormField, value: string): string {
  return type === 'checkbox' || type === 'radio' ? `/${value || 'Off'}` : `u:${value}`;
}

function countChangedSamples(
  { location }: FormField,
  sourcePages: PageImage[],
  outputPages: PageImage[],
): number {
  if (!location) {
    return 0;
  }
  const { pageIndex, pageSize, rect } = location;
  const [before, after] = [sourcePages[pageIndex], outputPages[pageIndex]];
  const [left, top, width, height] = [rect.x, rect.y, rect.width, rect.height].map((length) =>
    Math.round((length * before.width) / pageSize.width),
  );
  let changedSampleCount = 0;
  for (let y = top; y < top + height; y += 1) {
    const rowOffset = (y * before.width + left) * 3;
    for (let offset = rowOffset; offset < rowOffset + width * 3; offset += 1) {
      if (Math.abs(before.pixels[offset] - after.pixels[offset]) >= MIN_CHANNEL_DIFFERENCE) {
        changedSampleCount += 1;
      }
    }
  }
  return changedSampleCount;
}
