import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionList } from '../../../components/form/OptionList';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { GroupedCard } from '../../../components/GroupedCard';
import type { ScanPage } from '../../../core/entities/ScanDraft';
import { scanFilterSchema, type ScanFilter } from '../../../core/operations/rectifyImage';
import { useScanDraft } from '../data/useScanDraft';
import { useScannerMessages } from '../useScannerMessages';
import { ScanThumbnail } from './ScanThumbnail';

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
  const options = scanFilterSchema.options.map((filter) => ({
    value: filter,
    label: t(filter),
    description: t(`${filter}Description`),
    leading: (
      <View style={styles.thumbnail}>
        <ScanThumbnail page={{ ...page, filter }} />
      </View>
    ),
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

const styles = StyleSheet.create({ thumbnail: { paddingVertical: 4 } });
