import type { ReactElement } from 'react';

import { TagEditor } from '../../../components/documents/TagEditor';
import { Card, Section } from '../../../components/GroupedCard';
import { playSuccessHaptic } from '../../../components/haptics';
import { navigateBack } from '../../../components/navigation';
import { showToast } from '../../../components/Toasts';
import type { Document } from '../../../core/entities/Document';
import { normalizeTags } from '../../../core/library/libraryFilter';
import { useAction } from '../../../hooks/useAction';
import { useAutoTagMessages } from '../useAutoTagMessages';

interface SuggestedTagsProps {
  document: Document;
  tags: string[];
}

/** Lets the user edit the model's tags. Saving closes the screen. */
export function SuggestedTags({ document, tags }: SuggestedTagsProps): ReactElement {
  const t = useAutoTagMessages();
  const save = useAction(async ({ storage }, chosenTags: string[]) => {
    await storage.documents.updateDocument(document.id, { tags: chosenTags });
    playSuccessHaptic();
    showToast(t('saved'));
    navigateBack();
  });

  return (
    <Section
      caption={t('suggestedTags')}
      footnote={t(document.encrypted ? 'protectedHint' : 'editHint')}
    >
      <Card>
        <TagEditor initialTags={normalizeTags([...document.tags, ...tags])} onSave={save.mutate} />
      </Card>
    </Section>
  );
}
