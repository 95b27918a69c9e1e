import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Document } from '../../core/entities/Document';
import type { ToolRules } from '../../core/tools/tools';
import { useWindowClass } from '../../theme/useWindowClass';
import { DocumentRow } from '../documents/DocumentRow';
import { GroupedCard } from '../GroupedCard';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { useChooseSourceAction } from './useChooseSourceAction';
import { useToolMessages } from './useToolMessages';
import type { ToolSource } from './useToolSource';

/** A longer list is folded, so that the tool's options stay within reach. */
const MAX_UNFOLDED_COUNT = 8;
const FOLDED_COUNT = 3;

interface ToolSourceCardProps {
  source: ToolSource;
  rules: ToolRules;
}

/** Lists a tool's input documents, and adds, reorders and removes them. */
export function ToolSourceCard({ source, rules }: ToolSourceCardProps): ReactElement {
  const t = useToolMessages();
  const chooseAction = useChooseSourceAction(source, rules);
  const { documents, setDocumentIds } = source;
  const documentIds = documents.map(({ id }) => id);
  const { hasLargeText } = useWindowClass();
  const allowsMultiple = rules.maxInputCount > 1;
  const [showsAll, setShowsAll] = useState(false);
  const isFolded = !showsAll && documents.length > MAX_UNFOLDED_COUNT;

  function moveUp(index: number): void {
    const reorderedIds = [...documentIds];
    reorderedIds.splice(index - 1, 2, documentIds[index], documentIds[index - 1]);
    setDocumentIds(reorderedIds);
  }

  function renderButtons({ id, title }: Document, index: number): ReactElement {
    if (!allowsMultiple) {
      return (
        <IconButton
          variant="plain"
          icon={ArrowLeftRight}
          label={t('changeDocument')}
          onPress={chooseAction.onPress}
        />
      );
    }
    return (
      <View style={!hasLargeText && styles.buttonRow}>
        {index > 0 && (
          <IconButton
            variant="plain"
            icon={ArrowUp}
            label={t('moveUp', { title })}
            onPress={() => moveUp(index)}
          />
        )}
        <IconButton
          variant="plain"
          icon={X}
          label={t('remove', { title })}
          onPress={() => setDocumentIds(documentIds.filter((otherId) => otherId !== id))}
        />
      </View>
    );
  }

  function getFootnote(): string | undefined {
    if (allowsMultiple && documents.length < rules.minInputCount) {
      return t('chooseAtLeast', { count: rules.minInputCount });
    }
    if (documents.length > rules.maxInputCount) {
      return t('chooseAtMost', { count: rules.maxInputCount });
    }
    return undefined;
  }

  return (
    <GroupedCard caption={t('source')} footnote={getFootnote()}>
      {documents.slice(0, isFolded ? FOLDED_COUNT : undefined).map((document, index) => (
        <DocumentRow
          key={document.id}
          document={document}
          hidesDate
          trailing={renderButtons(document, index)}
        />
      ))}
      {isFolded && (
        <Row
          icon={ChevronDown}
          label={t('showAll', { count: documents.length })}
          trailing={null}
          onPress={() => setShowsAll(true)}
        />
      )}
      {documents.length < rules.maxInputCount && <Row {...chooseAction} />}
    </GroupedCard>
  );
}

const styles = StyleSheet.create({ buttonRow: { flexDirection: 'row' } });
