import { pageSizeSchema, type PageSize } from '../../core/scan/pageLayout';
import type { Option } from '../form/OptionList';
import { usePageMessages } from './usePageMessages';

export function usePageSizeOptions(): Option<PageSize>[] {
  const t = usePageMessages();
  return pageSizeSchema.options.map((value) => ({
    value,
    label: t(value),
    description: t(`${value}Description`),
  }));
}
