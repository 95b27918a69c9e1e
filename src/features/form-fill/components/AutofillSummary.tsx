import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { GroupedCard } from '../../../components/GroupedCard';
import { Row } from '../../../components/Row';
import { useDialogs } from '../../../components/sheets/useDialogs';
import type { FormField } from '../../../core/entities/FormField';
import { formatFieldValue, getFieldValue } from '../../../core/forms/fieldValues';
import type { FillState } from '../../../core/forms/fillState';
import { useFillMessages } from '../useFillMessages';

interface AutofillSummaryProps {
  fields: FormField[];
  state: FillState;
  onShowField: (field: FormField) => void;
}

/** Counts the fields that were filled from the profile, and lists them on a tap. */
export function AutofillSummary({
  fields,
  state,
  onShowField,
}: AutofillSummaryProps): ReactElement | null {
  const t = useFillMessages();
  const dialogs = useDialogs();
  const filledFields = fields.filter(({ name }) => state.autofilledNames.includes(name));
  if (filledFields.length === 0) {
    return null;
  }
  const title = t('autofilledCount', { count: filledFields.length });

  async function reviewFields(): Promise<void> {
    const selectedField = await dialogs.openSheet<FormField>({
      title,
      render: (close) => (
        <GroupedCard>
          {filledFields.map((field) => (
            <Row
              key={field.name}
              label={formatFieldValue(field, getFieldValue(state.changes, field))}
              description={field.label}
              onPress={() => close(field)}
            />
          ))}
        </GroupedCard>
      ),
    });
    if (selectedField) {
      onShowField(selectedField);
    }
  }

  return <Row icon={CircleCheck} label={title} onPress={() => void reviewFields()} />;
}
