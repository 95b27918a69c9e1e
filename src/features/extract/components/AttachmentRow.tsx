import FileIcon from 'lucide-react-native/icons/file';
import FileImage from 'lucide-react-native/icons/file-image';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/GroupedCard';
import { TintedIcon, type IconComponent } from '../../../components/Icon';
import { useDialogs } from '../../../components/sheets/useDialogs';
import { Touchable } from '../../../components/Touchable';
import { PDF_MIME_TYPE } from '../../../core/files/getMimeType';
import type { Attachment } from '../../../core/operations/listEmbeddedResources';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { SPACING } from '../../../theme/tokens';
import { NO_RESOURCES } from '../../../use-cases/tools/extractTool';
import type { Extraction } from '../data/useExtraction';
import { useExtractMessages } from '../useExtractMessages';
import { useResourceFacts } from '../useResourceFacts';
import { SelectionCheckbox, type SelectionProps } from './SelectionCheckbox';

interface AttachmentRowProps extends SelectionProps {
  attachment: Attachment;
  index: number;
  extraction: Extraction;
}

export function AttachmentRow({
  attachment,
  index,
  extraction,
  ...selectionProps
}: AttachmentRowProps): ReactElement {
  const t = useExtractMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();
  const { fileName, mimeType, description } = attachment;
  const facts = useResourceFacts().describeAttachment(attachment);

  function showDetails(): void {
    const selection = { ...NO_RESOURCES, attachmentIndexes: [index] };
    const items = [
      {
        icon: Share,
        label: common('share'),
        onPress: () => extraction.start({ selection, destination: 'shareSheet' }),
      },
      {
        icon: FilePlus,
        label: t('addToLibrary'),
        isHidden: mimeType !== PDF_MIME_TYPE,
        onPress: () => extraction.start({ selection, destination: 'library' }),
      },
    ];
    dialogs.showMenu({
      title: fileName,
      description: description === undefined ? facts : `${facts}\n${description}`,
      groups: [items],
    });
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={fileName}
        accessibilityHint={facts}
        onPress={showDetails}
        style={styles.summary}
      >
        <TintedIcon icon={getFileIcon(mimeType)} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {fileName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {facts}
          </AppText>
          {description !== undefined && (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {description}
            </AppText>
          )}
        </View>
      </Touchable>
      <SelectionCheckbox name={fileName} {...selectionProps} />
    </Card>
  );
}

function getFileIcon(mimeType: string): IconComponent {
  if (mimeType.startsWith('image/')) {
    return FileImage;
  }
  return mimeType === PDF_MIME_TYPE || mimeType.startsWith('text/') ? FileText : FileIcon;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: SPACING.xs,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  texts: { flex: 1 },
});
