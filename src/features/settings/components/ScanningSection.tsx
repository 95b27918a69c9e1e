import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';

import { SwitchRow } from '../../../components/form/SwitchRow';
import { GroupedCard } from '../../../components/GroupedCard';
import { OcrLanguageRow } from '../../../components/scanning/OcrLanguageRow';
import { PageSizeRow } from '../../../components/scanning/PageSizeRow';
import { useDefaultPageSize } from '../../../hooks/useDefaultPageSize';
import { useSettings, useUpdateSettings } from '../../../hooks/useSettings';
import { useSettingsMessages } from '../useSettingsMessages';

export function ScanningSection(): ReactElement {
  const t = useSettingsMessages();
  const defaultPageSize = useDefaultPageSize();
  const { showsLiveEdges } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <GroupedCard caption={t('scanning')}>
      <PageSizeRow
        label={t('defaultPageSize')}
        value={defaultPageSize}
        onChange={(pageSize) => updateSettings({ defaultPageSize: pageSize })}
      />
      <OcrLanguageRow />
      <SwitchRow
        icon={Scan}
        label={t('liveEdges')}
        description={t('liveEdgesDescription')}
        value={showsLiveEdges}
        onChange={(value) => updateSettings({ showsLiveEdges: value })}
      />
    </GroupedCard>
  );
}
