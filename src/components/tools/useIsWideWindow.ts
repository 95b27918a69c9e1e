import { useWindowDimensions } from 'react-native';

/** A tablet in landscape. */
const MIN_WIDE_WINDOW_WIDTH = 960;

/** Whether a tool's preview fits beside its options. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
}
