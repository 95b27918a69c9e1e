import Flashlight from 'lucide-react-native/icons/flashlight';
import IdCard from 'lucide-react-native/icons/id-card';
import Proportions from 'lucide-react-native/icons/proportions';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderBar } from '../../../components/Header';
import { usePageMessages } from '../../../components/scanning/usePageMessages';
import { usePageSizeOptions } from '../../../components/scanning/usePageSizeOptions';
import { useDialogs } from '../../../components/sheets/useDialogs';
import type { IdFormat } from '../../../core/scan/pageLayout';
import { useSettings, useUpdateSettings } from '../../../hooks/useSettings';
import { useScanDraft } from '../data/useScanDraft';
import { useScannerMessages } from '../useScannerMessages';
import { HeaderPill } from './HeaderPill';

interface ScannerHeaderProps {
  hasCamera: boolean;
  isTorchOn: boolean;
  idFormat: IdFormat | null;
  onTorchChange: (isTorchOn: boolean) => void;
  /** Undefined while the mode cannot change. */
  onIdFormatChange: ((idFormat: IdFormat | null) => void) | undefined;
}

export function ScannerHeader({
  hasCamera,
  isTorchOn,
  idFormat,
  onTorchChange,
  onIdFormatChange,
}: ScannerHeaderProps): ReactElement {
  const t = useScannerMessages();
  const pageMessages = usePageMessages();
  const dialogs = useDialogs();
  const options = usePageSizeOptions();
  const { pageSize, updateDetails } = useScanDraft();
  const { showsLiveEdges } = useSettings();
  const updateSettings = useUpdateSettings();

  async function selectPageSize(): Promise<void> {
    const selectedSize = await dialogs.selectOption({
      title: pageMessages('pageSize'),
      options,
      value: pageSize,
    });
    if (selectedSize) {
      updateDetails({ pageSize: selectedSize });
    }
  }

  return (
    <HeaderBar>
      {hasCamera && (
        <>
          <HeaderPill
            icon={Flashlight}
            label={t('torch')}
            isOn={isTorchOn}
            onPress={() => onTorchChange(!isTorchOn)}
          />
          <HeaderPill
            icon={Scan}
            label={t('liveEdges')}
            isOn={showsLiveEdges}
            onPress={() => updateSettings({ showsLiveEdges: !showsLiveEdges })}
          />
        </>
      )}
      <View style={styles.spacer} />
      <HeaderPill
        icon={Proportions}
        label={`${pageMessages('pageSize')}: ${pageMessages(pageSize)}`}
        text={pageMessages(pageSize)}
        onPress={() => void selectPageSize()}
      />
      <HeaderPill
        icon={IdCard}
        label={t('idMode')}
        text={t('id')}
        isOn={idFormat !== null}
        onPress={onIdFormatChange && (() => onIdFormatChange(idFormat ? null : 'card'))}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ spacer: { flex: 1 } });
