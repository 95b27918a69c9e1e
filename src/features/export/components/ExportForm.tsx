import type { ReactElement } from 'react';

import { PageRangeField } from '../../../components/form/PageRangeField';
import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { SelectRow } from '../../../components/form/SelectRow';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { GroupedCard, Section } from '../../../components/GroupedCard';
import type { ExportFields } from '../data/exportFields';
import { useExportMessages } from '../useExportMessages';

const RESOLUTIONS = [
  { dpi: 72, name: 'lowResolution' },
  { dpi: 150, name: 'screenResolution' },
  { dpi: 300, name: 'printResolution' },
] as const;

interface ExportFormProps {
  fields: ExportFields;
  pageRangeError: unknown;
  onChange: (changes: Partial<ExportFields>) => void;
}

export function ExportForm({ fields, pageRangeError, onChange }: ExportFormProps): ReactElement {
  const t = useExportMessages();
  return (
    <>
      <Section footnote={t(`${fields.format}Description`)}>
        <SegmentedControl
          label={t('format')}
          options={[
            { value: 'txt', label: t('text') },
            { value: 'md', label: 'Markdown' },
            { value: 'csv', label: 'CSV' },
            { value: 'images', label: t('images') },
          ]}
          value={fields.format}
          onChange={(format) => onChange({ format })}
        />
      </Section>
      {fields.format === 'csv' && (
        <GroupedCard>
          <SwitchRow
            label={t('linesAsRows')}
            value={fields.usesLinesAsRows}
            onChange={(usesLinesAsRows) => onChange({ usesLinesAsRows })}
          />
        </GroupedCard>
      )}
      {fields.format === 'images' && (
        <GroupedCard>
          <SelectRow
            label={t('fileType')}
            options={[
              { value: 'png', label: 'PNG', description: t('pngDescription') },
              { value: 'jpeg', label: 'JPEG', description: t('jpegDescription') },
            ]}
            value={fields.imageFormat}
            onChange={(imageFormat) => onChange({ imageFormat })}
          />
          <SelectRow<number>
            label={t('resolution')}
            options={RESOLUTIONS.map(({ dpi, name }) => ({
              value: dpi,
              label: t('dpi', { dpi }),
              description: t(name),
            }))}
            value={fields.dpi}
            onChange={(dpi) => onChange({ dpi })}
          />
        </GroupedCard>
      )}
      <PageRangeField
        error={pageRangeError}
        value={fields.pageRangeText}
        onChangeText={(pageRangeText) => onChange({ pageRangeText })}
      />
    </>
  );
}
