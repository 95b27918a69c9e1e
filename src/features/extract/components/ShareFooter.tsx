import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ProgressCard } from '../../../components/ProgressCard';
import { ScreenFooter } from '../../../components/Screen';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import type { ResourceSelection } from '../../../use-cases/tools/extractTool';
import type { Extraction } from '../data/useExtraction';
import { useExtractMessages } from '../useExtractMessages';

interface ShareFooterProps {
  extraction: Extraction;
  selection: ResourceSelection;
  label: string;
}

/** The Share button, or the progress of the running extraction. */
export function ShareFooter({ extraction, selection, label }: ShareFooterProps): ReactElement {
  const t = useExtractMessages();
  const common = useCommonMessages();
  const getErrorMessage = useErrorMessage();
  if (extraction.isPending) {
    return (
      <ScreenFooter>
        {/* Not at the bottom, where the second half of a double tap on Share would hit it. */}
        <Button variant="outlined" label={common('cancel')} onPress={extraction.cancel} />
        <ProgressCard label={t('extracting')} fraction={extraction.progress} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      {extraction.error && <Notice tone="error" message={getErrorMessage(extraction.error)} />}
      <Button
        icon={Share}
        label={label}
        onPress={() => extraction.start({ selection, destination: 'shareSheet' })}
      />
    </ScreenFooter>
  );
}
