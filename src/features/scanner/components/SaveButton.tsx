import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { MAX_BAR_FONT_SCALE } from '../../../components/Header';
import { Touchable } from '../../../components/Touchable';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { createStyles } from '../../../theme/createStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/tokens';

/** Opens the form that saves the scan. */
export function SaveButton({ isDisabled }: { isDisabled?: boolean }): ReactElement {
  const styles = useStyles();
  const t = useCommonMessages();
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => router.navigate('/scan/save')}
      style={styles.button}
    >
      <AppText variant="bodyStrong" color="onButton" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('save')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 20,
    borderRadius: RADIUS.full,
    backgroundColor: colors.button,
  },
}));
