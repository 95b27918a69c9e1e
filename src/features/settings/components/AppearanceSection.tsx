import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';

import { SelectRow } from '../../../components/form/SelectRow';
import { GroupedCard } from '../../../components/GroupedCard';
import { useSettings, useUpdateSettings } from '../../../hooks/useSettings';
import { useSettingsMessages } from '../useSettingsMessages';

export function AppearanceSection(): ReactElement {
  const t = useSettingsMessages();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <GroupedCard caption={t('appearance')}>
      <SelectRow
        icon={SunMoon}
        label={t('theme')}
        value={settings.theme}
        options={[
          { value: 'dark', label: t('dark') },
          { value: 'light', label: t('light') },
          { value: 'system', label: t('system') },
        ]}
        onChange={(theme) => updateSettings({ theme })}
      />
      <SelectRow
        icon={Languages}
        label={t('language')}
        value={settings.language}
        options={[
          { value: 'system', label: t('system') },
          { value: 'en', label: 'English' },
          { value: 'es', label: 'Español' },
        ]}
        onChange={(language) => updateSettings({ language })}
      />
    </GroupedCard>
  );
}
