import { useState, type ReactElement } from 'react';

import { OptionList } from '../../../components/form/OptionList';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { GroupedCard } from '../../../components/GroupedCard';
import type { ScanPage } from '../../../core/entities/ScanDraft';
import { scanFilterSchema, type ScanFilter } from '../../../core/operations/rectifyImage';
import { useScanDraft } from '../data/useScanDraft';
import { useScannerMessages } from '../useScannerMessages';

export function FilterPicker({
  page,
  onDone,
}: {
  page: ScanPage;
  onDone: () => void;
}): ReactElement {
  const t = useScannerMessages();
  const { pages, updatePages } = useScanDraft();
  const [appliesToAll, setAppliesToAll] = useState(false);
  const options = scanFilterSchema.options.map((value) => ({
    value,
    label: t(value),
    description: t(`${value}Description`),
  }));

  function applyFilter(filter: ScanFilter): void {
    updatePages(appliesToAll ? pages.map(({ id }) => id) : [page.id], () => ({ filter }));
    onDone();
  }

  return (
    <>
      {pages.length > 1 && (
        <GroupedCard>
          <SwitchRow label={t('applyToAll')} value={appliesToAll} onChange={setAppliesToAll} />
        </GroupedCard>
      )}
      <OptionList options={options} value={page.filter} onChange={applyFilter} />
    </>
  );
}
