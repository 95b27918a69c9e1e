import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';

import { useShareDocuments } from '../../../components/documents/useShareDocuments';
import { useDialogs } from '../../../components/sheets/useDialogs';
import type { Document } from '../../../core/entities/Document';
import type { FormField } from '../../../core/entities/FormField';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { useFillMessages } from '../useFillMessages';

/** Returns the function that offers Sign and Share for a form that was just saved. */
export function useOfferNextSteps(fields: FormField[]): (document: Document) => void {
  const t = useFillMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();
  const share = useShareDocuments();
  // A form without a signature field is usually signed below its last field.
  const signingField = fields.find(({ type }) => type === 'signature') ?? fields.at(-1);
  const signingPageNumber = (signingField?.location?.pageIndex ?? 0) + 1;
  return (document) =>
    dialogs.showMenu({
      title: t('savedTitle'),
      description: t('savedDescription'),
      groups: [
        [
          {
            icon: Signature,
            label: t('sign'),
            onPress: () => router.push(`/documents/${document.id}/sign?page=${signingPageNumber}`),
          },
          { icon: Share, label: common('share'), onPress: () => share.mutate([document]) },
        ],
        [{ icon: Check, label: common('done'), onPress: noop }],
      ],
    });
}
