import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { useDialogs } from '../../../components/sheets/useDialogs';
import { SPACING } from '../../../theme/tokens';
import type { ProtectOptions } from '../../../use-cases/tools/protectTool';
import { useProtectMessages } from '../useProtectMessages';

/** Returns the function that warns of what is lost, and asks whether to save a copy instead. */
export function useConfirmProtection(): (
  options: ProtectOptions,
) => Promise<ProtectOptions | undefined> {
  const t = useProtectMessages();
  const dialogs = useDialogs();

  return (options) => {
    const action = options.protection ? 'protect' : 'remove';
    return dialogs.openSheet<ProtectOptions>({
      title: t(`${action}Title`),
      description: t(`${action}Description`),
      render: (close) => (
        <View style={{ gap: SPACING.sm }}>
          <Button
            label={t(`${action}Replace`)}
            onPress={() => close({ ...options, replacesOriginal: true })}
          />
          <Button
            variant="outlined"
            label={t(`${action}Copy`)}
            onPress={() => close({ ...options, replacesOriginal: false })}
          />
        </View>
      ),
    });
  };
}
