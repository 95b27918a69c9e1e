import type { ReactElement } from 'react';

import { SwitchRow } from '../form/SwitchRow';
import { useToolMessages } from './useToolMessages';

interface ReplaceOriginalRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The switch for `CopyOptions.replacesOriginal`. */
export function ReplaceOriginalRow(props: ReplaceOriginalRowProps): ReactElement {
  const t = useToolMessages();
  return (
    <SwitchRow
      label={t('replaceOriginal')}
      description={t('replaceOriginalDescription')}
      {...props}
    />
  );
}
