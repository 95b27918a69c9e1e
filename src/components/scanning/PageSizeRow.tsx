import Proportions from 'lucide-react-native/icons/proportions';
import type { ReactElement } from 'react';

import type { PageSize } from '../../core/scan/pageLayout';
import { SelectRow } from '../form/SelectRow';
import { usePageMessages } from './usePageMessages';
import { usePageSizeOptions } from './usePageSizeOptions';

interface PageSizeRowProps {
  label?: string;
  value: PageSize;
  onChange: (pageSize: PageSize) => void;
}

export function PageSizeRow(props: PageSizeRowProps): ReactElement {
  const t = usePageMessages();
  const options = usePageSizeOptions();
  return <SelectRow icon={Proportions} label={t('pageSize')} options={options} {...props} />;
}
