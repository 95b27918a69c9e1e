import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCommonMessages } from '../i18n/useCommonMessages';
import { MaxFontScaleContext } from '../theme/MaxFontScaleContext';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { GlassSurface } from './GlassSurface';
import { IconButton } from './IconButton';
import { navigateBack } from './navigation';

/** Without the status bar. */
export const HEADER_HEIGHT = 60;
/** Text in a bar of fixed height grows only this much with the system's text size. */
export const MAX_BAR_FONT_SCALE = 1.3;

export interface HeaderProps {
  title: string;
  /** `IconButton`s at the right. */
  actions?: ReactNode;
}

/** The row below the status bar that every header is laid out in. */
export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: top }]}>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

/** The header of a stacked screen: Back, a title pill and actions. */
export function Header({ title, actions }: HeaderProps): ReactElement {
  const t = useCommonMessages();
  return (
    <HeaderBar>
      <IconButton icon={ChevronLeft} label={t('back')} onPress={navigateBack} />
      <View style={styles.titleArea}>
        <GlassSurface style={styles.titlePill}>
          <AppText role="heading" variant="bodyStrong" numberOfLines={1}>
            {title}
          </AppText>
        </GlassSurface>
      </View>
      {actions}
    </HeaderBar>
  );
}

/** The header of a tab: a large title and actions. */
export function TabHeader({ title, actions }: HeaderProps): ReactElement {
  return (
    <HeaderBar>
      <AppText role="heading" variant="title" numberOfLines={1} style={styles.tabTitle}>
        {title}
      </AppText>
      {actions}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md - 2,
    pointerEvents: 'box-none',
  },
  titleArea: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  titlePill: { flexShrink: 1, alignItems: 'stretch', paddingHorizontal: SPACING.md },
  tabTitle: { flex: 1, paddingLeft: 2 },
});
