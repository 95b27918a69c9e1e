import * as Linking from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/GroupedCard';
import { MarkdownText } from '../../../components/MarkdownText';
import type { ProviderKind } from '../../../core/entities/AIProvider';
import { useAction } from '../../../hooks/useAction';
import { SPACING } from '../../../theme/tokens';
import { useProviderMessages } from '../useProviderMessages';

const KEY_URLS_BY_KIND: Partial<Record<ProviderKind, string>> = {
  gateway: 'https://openrouter.ai/keys',
  gemini: 'https://aistudio.google.com/apikey',
};

/** What to do outside the app before a provider of `kind` can connect. */
export function SetupHelp({ kind }: { kind: ProviderKind }): ReactElement {
  const t = useProviderMessages();
  const keyUrl = KEY_URLS_BY_KIND[kind];
  const opening = useAction((_runtime, url: string) => Linking.openURL(url));
  return (
    <Card style={styles.card}>
      <MarkdownText text={t(`${kind}Help`)} />
      {keyUrl !== undefined && (
        <Button
          variant="outlined"
          icon={ExternalLink}
          label={t('getKey')}
          onPress={() => opening.mutate(keyUrl)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingTop: 12 } });
