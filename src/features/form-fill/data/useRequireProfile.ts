import { router } from 'expo-router';

import { useDialogs } from '../../../components/sheets/useDialogs';
import { isProfileEmpty, type Profile } from '../../../core/entities/Profile';
import { useRuntime } from '../../../hooks/useRuntime';
import { useFillMessages } from '../useFillMessages';

/** Returns the function that passes the profile to `callback`, or offers to fill in an empty one. */
export function useRequireProfile(): (callback: (profile: Profile) => void) => void {
  const t = useFillMessages();
  const dialogs = useDialogs();
  const { storage } = useRuntime();

  async function offerProfile(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('emptyProfileTitle'),
      description: t('emptyProfileMessage'),
      confirmLabel: t('editProfile'),
    });
    if (isConfirmed) {
      router.push('/settings/profile');
    }
  }

  return (callback) => {
    const profile = storage.profile.getValue();
    if (isProfileEmpty(profile)) {
      void offerProfile();
    } else {
      callback(profile);
    }
  };
}
