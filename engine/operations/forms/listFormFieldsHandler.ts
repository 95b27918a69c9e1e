import { groupBy, uniq } from 'es-toolkit';

import type { FormField } from '../../../src/core/entities/FormField';
import { sortInReadingOrder } from '../../../src/core/forms/sortInReadingOrder';
import { listFormFields } from '../../../src/core/operations/listFormFields';
import { hasXfa } from '../../pdf/acroForm';
import { loadPdf } from '../../pdf/loadPdf';
import { implementOperation } from '../../runtime/implementOperation';
import { describeField } from './describeField';
import { readPrintedTexts } from './labels/readPrintedTexts';
import { readTooltips } from './labels/readTooltips';
import { locateWidgets } from './locateWidgets';
import { readFields } from './readFields';

const XFA_INDEX_PATTERN = /\[\d+\]$/;

export const listFormFieldsHandler = implementOperation(
  listFormFields,
  async (_options, context) => {
    const { document } = await loadPdf(context.getInputFile(), 'read');
    const fields = readFields(document);
    const locations = locateWidgets(document);
    const sources = {
      locations,
      tooltips: readTooltips(document, fields),
      printedTexts: await readPrintedTexts(document, fields, locations, context),
    };
    const formFields = fields.map((field) => describeField(field, sources));
    assignExclusiveGroups(formFields);
    return {
      fields: sortInReadingOrder(formFields),
      hasXfa: hasXfa(document),
    };
  },
);

/**
 * XFA forms bind checkboxes such as "status[0]" and "status[1]" to one data value, so those with
 * different export values exclude each other.
 */
function assignExclusiveGroups(fields: FormField[]): void {
  const checkboxes = fields.filter(
    ({ type, name }) => type === 'checkbox' && XFA_INDEX_PATTERN.test(name),
  );
  const groups = groupBy(checkboxes, ({ name }) => name.replace(XFA_INDEX_PATTERN, '[*]'));
  for (const [groupName, members] of Object.entries(groups)) {
    const exportValues = uniq(members.map(({ options }) => options.at(0)?.value));
    if (members.length > 1 && exportValues.length === members.length) {
      for (const member of members) {
        member.exclusiveGroup = groupName;
      }
    }
  }
}
