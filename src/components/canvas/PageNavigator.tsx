import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { PagePositionButton } from '../documents/PagePositionButton';
import { GlassSurface } from '../GlassSurface';
import { PageStepper } from '../PageStepper';
import type { CanvasEditor } from './useCanvasEditor';

/** Turns the page, or opens Go to page. */
export function PageNavigator({ editor }: { editor: CanvasEditor }): ReactElement {
  const { document, pageIndex, pageCount, goToPage } = editor;
  return (
    <GlassSurface style={styles.pill}>
      <PageStepper pageIndex={pageIndex} pageCount={pageCount} onChange={goToPage}>
        <PagePositionButton document={document} pageIndex={pageIndex} onGoToPage={goToPage} />
      </PageStepper>
    </GlassSurface>
  );
}

const styles = StyleSheet.create({ pill: { alignSelf: 'center', marginVertical: SPACING.xs } });
