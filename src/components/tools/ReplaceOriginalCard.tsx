import type { ReactElement } from 'react';

import { SwitchRow } from '../form/SwitchRow';
import { GroupedCard } from '../GroupedCard';
import { useToolMessages } from './useToolMessages';

interface ReplaceOriginalCardProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The switch for `CopyOptions.replacesOriginal`. */
export function ReplaceOriginalCard(props: ReplaceOriginalCardProps): ReactElement {
  const t = useToolMessages();
  return (
    <GroupedCard>
      <SwitchRow
        label={t('replaceOriginal')}
        description={t('replaceOriginalDescription')}
        {...props}
      />
    </GroupedCard>
  );
}
