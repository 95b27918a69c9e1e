import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 700;
const MIN_LANDSCAPE_TABLET_WIDTH = 960;
const MIN_LARGE_FONT_SCALE = 1.5;

interface WindowClass {
  /** A tablet's window in split view can be too narrow to count. */
  isTablet: boolean;
  isLandscapeTablet: boolean;
  hasLargeText: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isTablet: width >= MIN_TABLET_WIDTH,
    isLandscapeTablet: width >= MIN_LANDSCAPE_TABLET_WIDTH && width > height,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
