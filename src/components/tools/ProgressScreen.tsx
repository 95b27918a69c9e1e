import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { TintedIcon, type IconComponent } from '../Icon';
import { ScrollScreen } from '../Screen';
import { TaskProgress } from './TaskProgress';
import { useToolMessages } from './useToolMessages';

interface ProgressScreenProps extends ComponentProps<typeof TaskProgress> {
  title: string;
  icon: IconComponent;
}

/** Replaces a screen while its task runs. */
export function ProgressScreen({ title, icon, ...progress }: ProgressScreenProps): ReactElement {
  const t = useToolMessages();
  return (
    <ScrollScreen title={title}>
      <View style={styles.content}>
        <View style={styles.introduction}>
          <TintedIcon icon={icon} size={56} />
          <AppText color="textSecondary" isCentered>
            {t('keepOpen')}
          </AppText>
        </View>
        <TaskProgress {...progress} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  // The padding keeps Cancel away from the position of the previous screen's footer.
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingBottom: 2 * SPACING.xxl,
  },
  introduction: { alignItems: 'center', gap: 12 },
});
