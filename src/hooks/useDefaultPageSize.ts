import { getRegionalPageSize, type PageSize } from '../core/scan/pageLayout';
import { useRuntime } from './useRuntime';
import { useSettings } from './useSettings';

/** Returns the page size from Settings, which starts as the paper size of the user's region. */
export function useDefaultPageSize(): PageSize {
  const { regionCode } = useRuntime().services.systemSettings.getLocale();
  return useSettings().defaultPageSize ?? getRegionalPageSize(regionCode);
}
