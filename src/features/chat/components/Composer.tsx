import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ThemedTextInput } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';
import type { Chat } from '../data/useChat';
import { useChatMessages } from '../useChatMessages';

const MAX_INPUT_HEIGHT = 132;

export function Composer({ chat }: { chat: Chat }): ReactElement {
  const t = useChatMessages();
  const styles = useStyles();

  function sendDraft(): void {
    Keyboard.dismiss();
    chat.askQuestion(chat.draft);
  }

  return (
    <View style={styles.pill}>
      <ThemedTextInput
        aria-label={t('askAbout')}
        placeholder={t('placeholder')}
        value={chat.draft}
        multiline
        onChangeText={chat.setDraft}
        style={styles.input}
      />
      <View style={styles.button}>
        {chat.isAnswering ? (
          <IconButton variant="filled" icon={Square} label={t('stop')} onPress={chat.stopAnswer} />
        ) : (
          <IconButton
            variant="filled"
            icon={ArrowUp}
            label={t('send')}
            isDisabled={chat.draft.trim() === ''}
            onPress={sendDraft}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: { maxHeight: MAX_INPUT_HEIGHT },
  button: { alignSelf: 'flex-end', padding: 2 },
}));
