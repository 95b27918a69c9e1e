import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconComponent } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { useLibraryMessages } from '../useLibraryMessages';

export const MAX_FOLDER_CARD_WIDTH = 240;

interface FolderCardProps {
  icon: IconComponent;
  name: string;
  documentCount: number;
  isSelected: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function FolderCard({
  icon,
  name,
  documentCount,
  isSelected,
  ...handlers
}: FolderCardProps): ReactElement {
  const t = useLibraryMessages();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      {...handlers}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Icon icon={icon} color="accent" />
      <View style={styles.labels}>
        <AppText variant="captionStrong" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {t('documentCount', { count: documentCount })}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    maxWidth: MAX_FOLDER_CARD_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  labels: { flexShrink: 1 },
}));
