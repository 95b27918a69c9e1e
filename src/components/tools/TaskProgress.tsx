import type { ReactElement } from 'react';

import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { Button } from '../Button';
import { Section } from '../GroupedCard';
import { ProgressCard } from '../ProgressCard';
import { useDialogs } from '../sheets/useDialogs';
import { useToolMessages } from './useToolMessages';

interface TaskProgressProps {
  label: string;
  fraction: number;
  onCancel: () => void;
}

/**
 * A running task. Leaving the screen cancels it, so that asks first. Keep it out of the footer,
 * where the second half of a double tap on the start button would hit Cancel.
 */
export function TaskProgress({ label, fraction, onCancel }: TaskProgressProps): ReactElement {
  const t = useToolMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();
  useLeaveGuard(true, () =>
    dialogs.confirm({
      title: t('leaveTitle'),
      confirmLabel: t('stopAndLeave'),
      cancelLabel: t('keepGoing'),
      isDestructive: true,
    }),
  );

  return (
    <Section>
      <ProgressCard label={label} fraction={fraction} />
      <Button variant="outlined" label={common('cancel')} onPress={onCancel} />
    </Section>
  );
}
