import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';

import { SelectRow } from '../../../components/form/SelectRow';
import { GroupedCard } from '../../../components/GroupedCard';
import { useSettings, useUpdateSettings } from '../../../hooks/useSettings';
import { defineMessages } from '../../../i18n/defineMessages';

const useMessages = defineMessages('appearanceSettings', {
  en: {
    caption: 'Appearance',
    dark: 'Dark',
    language: 'Language',
    light: 'Light',
    system: 'System',
    theme: 'Theme',
  },
  es: {
    caption: 'Apariencia',
    dark: 'Oscuro',
    language: 'Idioma',
    light: 'Claro',
    system: 'Sistema',
    theme: 'Tema',
  },
});

export function AppearanceSection(): ReactElement {
  const t = useMessages();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <GroupedCard caption={t('caption')}>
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
