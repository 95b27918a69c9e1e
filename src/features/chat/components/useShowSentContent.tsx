import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Card, Section } from '../../../components/GroupedCard';
import { useDialogs } from '../../../components/sheets/useDialogs';
import type { SentContent } from '../../../core/entities/ChatThread';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { useChatMessages } from '../useChatMessages';

/** Returns the function that opens an answer's "What was sent" sheet. */
export function useShowSentContent(): (sentContent: SentContent) => void {
  const t = useChatMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();

  return ({ host, excerpts, earlierMessageCount: count, languageSample }) =>
    void dialogs.openSheet({
      title: t('whatWasSent'),
      description: t(count > 0 ? 'sentDescriptionWithHistory' : 'sentDescription', { host, count }),
      render: () => (
        <>
          {excerpts.map(({ pageIndex, text }, index) => (
            <Passage
              key={index}
              caption={common('pageNumber', { pageNumber: pageIndex + 1 })}
              text={text}
            />
          ))}
          {languageSample && (
            <Passage
              caption={t('languageSample', { pageNumber: languageSample.pageIndex + 1 })}
              text={languageSample.text}
            />
          )}
        </>
      ),
    });
}

function Passage({ caption, text }: { caption: string; text: string }): ReactElement {
  return (
    <Section caption={caption}>
      <Card>
        <AppText variant="caption" selectable>
          {text}
        </AppText>
      </Card>
    </Section>
  );
}
