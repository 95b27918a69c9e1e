import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { createStyles } from '../../../theme/createStyles';
import { SPACING } from '../../../theme/tokens';

export function QuestionBubble({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <AppText color="onButton" selectable>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.button,
  },
}));
