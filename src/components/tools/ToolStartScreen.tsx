import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToolId } from '../../core/tools/tools';
import { SPACING } from '../../theme/tokens';
import { Headline } from '../Headline';
import { ScrollScreen } from '../Screen';
import { getCatalogEntry } from './toolCatalog';
import { useToolIntroductions } from './useToolIntroductions';
import { useToolNames } from './useToolNames';

interface ToolStartScreenProps {
  toolId: ToolId;
  /** The button that chooses the tool's input. */
  footer: ReactNode;
  children?: ReactNode;
}

/** Introduces a tool until it has an input. */
export function ToolStartScreen({ toolId, footer, children }: ToolStartScreenProps): ReactElement {
  const toolNames = useToolNames();
  const introductions = useToolIntroductions();
  const { id, icon } = getCatalogEntry(toolId);
  return (
    <ScrollScreen title={toolNames(id)} footer={footer}>
      <View style={styles.content}>
        <Headline icon={icon} title={toolNames(`${id}Description`)} message={introductions(id)} />
        {children}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
});
