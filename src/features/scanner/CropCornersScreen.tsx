import { isEqual } from 'es-toolkit';
import { Redirect, Stack } from 'expo-router';
import Expand from 'lucide-react-native/icons/expand';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { MeasuredView } from '../../components/MeasuredView';
import { navigateBack } from '../../components/navigation';
import { Screen } from '../../components/Screen';
import { Toolbar, ToolbarButton } from '../../components/Toolbar';
import { ToolbarHint } from '../../components/ToolbarHint';
import { FULL_FRAME_CORNERS, type Corners } from '../../core/scan/corners';
import { useRuntime } from '../../hooks/useRuntime';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { SPACING } from '../../theme/tokens';
import { CornerEditor } from './components/CornerEditor';
import { useScanDraft } from './data/useScanDraft';
import { useScannerMessages } from './useScannerMessages';

export function CropCornersScreen({ pageId }: { pageId: string }): ReactElement {
  const t = useScannerMessages();
  const common = useCommonMessages();
  const { scanDraft } = useRuntime().storage;
  const { pages, updatePages } = useScanDraft();
  const page = pages.find(({ id }) => id === pageId);
  if (!page) {
    return <Redirect href="/scan" />;
  }

  const setCorners = (corners: Corners | null): void => updatePages([pageId], () => ({ corners }));
  return (
    <Screen>
      {/* The swipe back on iOS would compete with the handles at the left. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Header
        title={t('crop')}
        actions={<Button isCompact label={common('done')} onPress={navigateBack} />}
      />
      <View style={styles.editor}>
        <MeasuredView>
          {(bounds) => (
            <CornerEditor
              photoUri={scanDraft.getPhoto(page).uri}
              photoSize={page.photoSize}
              bounds={bounds}
              corners={page.corners ?? FULL_FRAME_CORNERS}
              onChange={setCorners}
            />
          )}
        </MeasuredView>
      </View>
      <Toolbar
        accessory={
          <View style={styles.hint}>
            <ToolbarHint>{t('cropHint')}</ToolbarHint>
          </View>
        }
      >
        <ToolbarButton
          icon={Scan}
          label={t('detectedEdges')}
          isDisabled={!page.detectedCorners || isEqual(page.corners, page.detectedCorners)}
          onPress={() => setCorners(page.detectedCorners)}
        />
        <ToolbarButton
          icon={Expand}
          label={t('wholePhoto')}
          isDisabled={!page.corners}
          onPress={() => setCorners(null)}
        />
      </Toolbar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the handles out of the area of Android's back gesture.
  editor: { flex: 1, paddingHorizontal: SPACING.sm },
  hint: { paddingTop: SPACING.sm },
});
