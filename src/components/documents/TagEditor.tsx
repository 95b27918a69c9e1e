import { xor } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { includesTag, listTags, normalizeTags } from '../../core/library/libraryFilter';
import { useDocuments } from '../../hooks/useDocuments';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { TextField } from '../form/TextField';
import { IconButton } from '../IconButton';
import { useDocumentMessages } from './useDocumentMessages';

interface TagEditorProps {
  initialTags: string[];
  onSave: (tags: string[]) => void;
}

/** Toggles the Library's tags and adds new ones, separated by commas. */
export function TagEditor({ initialTags, onSave }: TagEditorProps): ReactElement {
  const t = useDocumentMessages();
  const common = useCommonMessages();
  const libraryTags = listTags(useDocuments());
  const [offeredTags, setOfferedTags] = useState(normalizeTags([...initialTags, ...libraryTags]));
  const [selectedTags, setSelectedTags] = useState(initialTags);
  const [text, setText] = useState('');

  // A typed tag takes the spelling of an existing one, and counts even before it is added.
  const typedTags = normalizeTags(text.split(','));
  const allTags = normalizeTags([...offeredTags, ...typedTags]);
  const chosenTags = allTags.filter((tag) => includesTag([...selectedTags, ...typedTags], tag));

  function addTypedTags(): void {
    setOfferedTags(allTags);
    setSelectedTags(chosenTags);
    setText('');
  }

  return (
    <>
      <TextField
        label={t('newTag')}
        value={text}
        autoCapitalize="none"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={addTypedTags}
        trailing={
          <IconButton variant="plain" icon={Plus} label={common('add')} onPress={addTypedTags} />
        }
      />
      <View style={styles.tags}>
        {offeredTags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            isSelected={selectedTags.includes(tag)}
            onPress={() => setSelectedTags(xor(selectedTags, [tag]))}
          />
        ))}
      </View>
      <Button label={common('save')} onPress={() => onSave(chosenTags)} />
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
