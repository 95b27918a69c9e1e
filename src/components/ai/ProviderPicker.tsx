import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getHost } from '../../core/ai/hostnames';
import type { AIProvider } from '../../core/entities/AIProvider';
import { useAiProviders } from '../../hooks/useAiProviders';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { useWindowClass } from '../../theme/useWindowClass';
import { AppText } from '../AppText';
import { OptionList } from '../form/OptionList';
import { GlassSurface } from '../GlassSurface';
import { GroupedCard } from '../GroupedCard';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { useDialogs } from '../sheets/useDialogs';
import { Touchable } from '../Touchable';
import { useAiMessages } from './useAiMessages';

export interface ProviderSelection {
  provider: AIProvider;
  onSelectProvider: (providerId: string) => void;
}

/** The header pill that names the provider in use and offers the others. */
export function ProviderPicker({ provider, onSelectProvider }: ProviderSelection): ReactElement {
  const t = useAiMessages();
  const { hasLargeText, isTablet } = useWindowClass();
  const dialogs = useDialogs();
  const options = useAiProviders().map(({ id, label, model, baseUrl }) => ({
    value: id,
    label,
    description: `${model} · ${getHost(baseUrl)}`,
  }));

  async function chooseProvider(): Promise<void> {
    const providerId = await dialogs.openSheet<string>({
      title: t('provider'),
      render: (close) => (
        <>
          <OptionList options={options} value={provider.id} onChange={close} />
          <GroupedCard>
            <Row
              icon={Settings}
              label={t('manageProviders')}
              onPress={() => {
                close();
                router.navigate('/ai-providers');
              }}
            />
          </GroupedCard>
        </>
      ),
    });
    if (providerId !== undefined) {
      onSelectProvider(providerId);
    }
  }

  const accessibleName = t('chooseProvider', { label: provider.label });
  if (hasLargeText && !isTablet) {
    return (
      <IconButton icon={Sparkles} label={accessibleName} onPress={() => void chooseProvider()} />
    );
  }
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={() => void chooseProvider()}
      style={styles.target}
    >
      <GlassSurface style={styles.pill}>
        <AppText variant="captionStrong" numberOfLines={1} style={styles.label}>
          {provider.label}
        </AppText>
        <Icon icon={ChevronDown} color="textSecondary" size={16} />
      </GlassSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '40%', justifyContent: 'center' },
  pill: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: 12 },
  label: { flexShrink: 1 },
});
