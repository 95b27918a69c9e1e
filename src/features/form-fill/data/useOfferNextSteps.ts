import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';

import { useShareDocuments } from '../../../components/documents/useShareDocuments';
import { useDialogs } from '../../../components/sheets/useDialogs';
import type { Document } from '../../../core/entities/Document';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { useFillMessages } from '../useFillMessages';

/** Returns the function that offers Sign and Share for a form that was just saved. */
export function useOfferNextSteps(): (document: Document) => void {
  const t = useFillMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();
  const share = useShareDocuments();
  return (document) =>
    dialogs.showMenu({
      title: t('savedTitle'),
      description: t('savedDescription'),
      groups: [
        [
          {
            icon: Signature,
            label: t('sign'),
            onPress: () => router.push(`/documents/${document.id}/sign`),
          },
          { icon: Share, label: common('share'), onPress: () => share.mutate([document]) },
        ],
        [{ icon: Check, label: common('done'), onPress: noop }],
      ],
    });
}
