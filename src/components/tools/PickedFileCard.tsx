import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalFile } from '../../core/ports/FileStore';
import { useFormatters } from '../../i18n/useFormatters';
import { GroupedCard } from '../GroupedCard';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { useToolMessages } from './useToolMessages';

interface PickedFileCardProps {
  file: LocalFile;
  footnote?: string;
  onPickFile: () => void;
}

/** The source card for a file that is not in the Library. */
export function PickedFileCard({ file, footnote, onPickFile }: PickedFileCardProps): ReactElement {
  const t = useToolMessages();
  const { formatBytes } = useFormatters();
  return (
    <GroupedCard caption={t('source')} footnote={footnote}>
      <Row
        icon={FileText}
        label={file.name}
        description={formatBytes(file.sizeBytes)}
        trailing={
          <View style={styles.button}>
            <IconButton
              variant="plain"
              icon={ArrowLeftRight}
              label={t('changeFile')}
              onPress={onPickFile}
            />
          </View>
        }
      />
    </GroupedCard>
  );
}

// Lines the button up with the one of `ToolSourceCard`.
const styles = StyleSheet.create({ button: { marginRight: -12 } });
