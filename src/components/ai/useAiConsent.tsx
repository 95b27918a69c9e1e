import { View } from 'react-native';

import { getHost } from '../../core/ai/hostnames';
import type { AIProvider } from '../../core/entities/AIProvider';
import { useAction } from '../../hooks/useAction';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { SPACING } from '../../theme/tokens';
import { setProviderConsent } from '../../use-cases/ai/providers';
import { Button } from '../Button';
import { GroupedCard } from '../GroupedCard';
import { Row } from '../Row';
import { useDialogs } from '../sheets/useDialogs';
import { useAiMessages } from './useAiMessages';

/**
 * Returns the function to await before a request. The first time it names the host and what is
 * sent there. It resolves with whether the user agrees.
 */
export function useAiConsent(): (provider: AIProvider) => Promise<boolean> {
  const t = useAiMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();

  const consent = useAction(async (runtime, provider: AIProvider) => {
    const host = getHost(provider.baseUrl);
    const isAllowed = await dialogs.openSheet<boolean>({
      title: t('consentTitle', { host }),
      description: t('consentDescription'),
      render: (close) => (
        <>
          <GroupedCard>
            <Row label={t('consentChat')} description={t('consentChatDetail')} />
            <Row label={t('consentSummary')} description={t('consentSummaryDetail')} />
            <Row label={t('consentTags')} description={t('consentTagsDetail')} />
            <Row label={t('consentMatch')} description={t('consentMatchDetail')} />
          </GroupedCard>
          <View style={{ gap: SPACING.sm }}>
            <Button label={t('allow')} onPress={() => close(true)} />
            <Button variant="outlined" label={common('cancel')} onPress={() => close(false)} />
          </View>
        </>
      ),
    });
    if (isAllowed) {
      await setProviderConsent(runtime, provider.id, true);
    }
    return isAllowed ?? false;
  });

  // `useAction` reports a failed save.
  return async (provider) =>
    provider.hasConsent || consent.mutateAsync(provider).catch(() => false);
}
