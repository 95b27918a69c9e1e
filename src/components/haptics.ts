import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';

/** For a capture, a drop or the start of a selection. */
export function playImpactHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(noop);
}

/** For a finished save or job. */
export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop);
}
