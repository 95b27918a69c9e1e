import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { useExtractMessages } from '../useExtractMessages';
import { useResourceFacts } from '../useResourceFacts';
import { DecodedImage, type ImageProps } from './DecodedImage';
import { SelectionCheckbox, type SelectionProps } from './SelectionCheckbox';

const THUMBNAIL_SIZE_PX = 420;

export function ImageTile({
  isSelected,
  onToggle,
  ...imageProps
}: ImageProps & SelectionProps): ReactElement {
  const t = useExtractMessages();
  const styles = useStyles();
  const { document, image, index } = imageProps;
  const { dimensions, file, pages } = useResourceFacts().describeImage(image);
  const name = t('imageNumber', { number: index + 1 });

  function openPreview(): void {
    router.navigate({
      pathname: '/documents/[documentId]/images/[imageIndex]',
      params: { documentId: document.id, imageIndex: index },
    });
  }

  return (
    <View>
      <Touchable
        aria-label={name}
        accessibilityHint={`${dimensions}, ${file}, ${pages}`}
        onPress={openPreview}
        onLongPress={() => onToggle()}
      >
        <View style={[styles.frame, isSelected && styles.selectedFrame]}>
          <DecodedImage {...imageProps} maxSizePx={THUMBNAIL_SIZE_PX} />
        </View>
        <AppText variant="bodyStrong">{dimensions}</AppText>
        <AppText variant="caption" color="textSecondary">
          {file}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {pages}
        </AppText>
      </Touchable>
      <View style={styles.checkbox}>
        <SelectionCheckbox name={name} isSelected={isSelected} onToggle={onToggle} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedFrame: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  checkbox: { position: 'absolute', top: 0, right: 0 },
}));
