import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';

import { SwitchRow } from '../../../components/form/SwitchRow';
import { GroupedCard } from '../../../components/GroupedCard';
import { OcrLanguageRow } from '../../../components/scanning/OcrLanguageRow';
import { PageSizeRow } from '../../../components/scanning/PageSizeRow';
import { useDefaultPageSize } from '../../../hooks/useDefaultPageSize';
import { useSettings, useUpdateSettings } from '../../../hooks/useSettings';
import { defineMessages } from '../../../i18n/defineMessages';

const useMessages = defineMessages('scanningSettings', {
  en: {
    caption: 'Scanning',
    defaultPageSize: 'Default page size',
    liveEdges: 'Live edge outline',
    liveEdgesDescription: 'Turn off to save battery, or if the camera keeps clicking',
  },
  es: {
    caption: 'Escaneo',
    defaultPageSize: 'Tamaño de página habitual',
    liveEdges: 'Contorno en directo',
    liveEdgesDescription: 'Desactívalo para ahorrar batería o si la cámara no deja de sonar',
  },
});

export function ScanningSection(): ReactElement {
  const t = useMessages();
  const defaultPageSize = useDefaultPageSize();
  const { showsLiveEdges } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <GroupedCard caption={t('caption')}>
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
