import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { CENTERED_COLUMN, RADIUS, SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { useScannerMessages } from '../useScannerMessages';
import { SaveButton } from './SaveButton';

const SHUTTER_SIZE = 72;

interface ShutterBarProps {
  /** Whether a page is being added. */
  isBusy: boolean;
  canSave: boolean;
  onImport: () => void;
  /** Undefined until the camera is ready. */
  onShutter: (() => void) | undefined;
  /** Replaces Save during a retake. */
  onCancelRetake: (() => void) | undefined;
}

export function ShutterBar({
  isBusy,
  canSave,
  onImport,
  onShutter,
  onCancelRetake,
}: ShutterBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const t = useScannerMessages();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton
          icon={Images}
          label={t('importPhotos')}
          isDisabled={isBusy}
          onPress={onImport}
        />
      </View>
      <Touchable
        aria-label={t('shutter')}
        disabled={isBusy || !onShutter}
        onPress={onShutter}
        style={styles.shutterRing}
      >
        <View style={styles.shutter}>
          {isBusy && <ActivityIndicator aria-hidden color={colors.surface} />}
        </View>
      </Touchable>
      <View style={styles.side}>
        {onCancelRetake && (
          <IconButton icon={X} label={t('cancelRetake')} onPress={onCancelRetake} />
        )}
        {canSave && !onCancelRetake && <SaveButton isDisabled={isBusy} />}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    ...CENTERED_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingBottom: 12,
  },
  side: { flex: 1, alignItems: 'center' },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderRadius: RADIUS.full,
    borderWidth: 4,
    borderColor: colors.text,
  },
  shutter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.text,
  },
}));
