import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';

import { GroupedCard } from '../../../components/GroupedCard';
import { Row } from '../../../components/Row';
import { hasDistinctOwnerPassword, listRestrictions, type ProtectionForm } from '../protectionForm';
import { useProtectMessages } from '../useProtectMessages';

/** Says what a recipient will be able to do. Without `form`, protection is being removed. */
export function ProtectionPreview({ form }: { form: ProtectionForm | undefined }): ReactElement {
  const t = useProtectMessages();
  const restrictions = form && hasDistinctOwnerPassword(form) ? listRestrictions(form) : [];
  const actions = restrictions.map((name) => t(name).toLowerCase()).join(', ');

  return (
    <GroupedCard caption={t('preview')}>
      {form ? (
        <Row
          icon={Lock}
          label={t('previewProtected')}
          description={actions ? t('previewRestricted', { actions }) : t('previewUnrestricted')}
        />
      ) : (
        <Row icon={LockOpen} label={t('previewOpen')} description={t('previewOpenDescription')} />
      )}
    </GroupedCard>
  );
}
