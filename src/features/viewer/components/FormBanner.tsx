import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { HEADER_HEIGHT, MAX_BAR_FONT_SCALE } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { openEditor } from '../../../components/navigation';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/tokens';
import { useViewerMessages } from '../useViewerMessages';

export const FORM_BANNER_HEIGHT = MIN_TOUCH_SIZE + SPACING.sm;

interface FormBannerProps {
  documentId: string;
  pageIndex: number;
}

/** Floats below the Viewer's header. */
export function FormBanner({ documentId, pageIndex }: FormBannerProps): ReactElement {
  const t = useViewerMessages();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  return (
    <View style={[styles.area, { top }]}>
      <Touchable onPress={() => openEditor('fill', documentId, pageIndex)} style={styles.banner}>
        <Icon icon={TextCursorInput} color="onButton" />
        <AppText
          variant="bodyStrong"
          color="onButton"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {t('fillForm')}
        </AppText>
        <Icon icon={ChevronRight} color="onButton" size={18} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  area: { position: 'absolute', left: SPACING.md, right: SPACING.md, alignItems: 'center' },
  banner: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.button,
  },
  label: { flex: 1 },
}));
