import { noop } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';

import { useShareDocuments } from '../../../components/documents/useShareDocuments';
import { openEditor } from '../../../components/navigation';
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
  const signingPageIndex = signingField?.location?.pageIndex ?? 0;
  return (document) =>
    dialogs.showMenu({
      title: t('savedTitle'),
      description: t('savedDescription'),
      groups: [
        [
          {
            icon: Signature,
            label: t('sign'),
            onPress: () => openEditor('sign', document.id, signingPageIndex),
          },
          { icon: Share, label: common('share'), onPress: () => share.mutate([document]) },
        ],
        [{ icon: Check, label: common('done'), onPress: noop }],
      ],
    });
}
