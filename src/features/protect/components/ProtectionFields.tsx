import type { ReactElement } from 'react';

import { SwitchRow } from '../../../components/form/SwitchRow';
import { GroupedCard } from '../../../components/GroupedCard';
import { Notice } from '../../../components/Notice';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  PERMISSION_NAMES,
} from '../../../core/protection/protection';
import { hasDistinctOwnerPassword, listRestrictions, type ProtectionForm } from '../protectionForm';
import { useProtectMessages } from '../useProtectMessages';
import { NewPasswordFields } from './NewPasswordFields';

interface ProtectionFieldsProps {
  form: ProtectionForm;
  onChange: (form: ProtectionForm) => void;
}

export function ProtectionFields({ form, onChange }: ProtectionFieldsProps): ReactElement {
  const t = useProtectMessages();
  return (
    <>
      <NewPasswordFields
        label={t('userPassword')}
        repetitionLabel={t('repeatUserPassword')}
        hint={t('userPasswordHint', {
          minLength: MIN_PASSWORD_LENGTH,
          maxLength: MAX_PASSWORD_LENGTH,
        })}
        value={form.user}
        onChange={(user) => onChange({ ...form, user })}
      />
      <GroupedCard caption={t('permissions')}>
        {PERMISSION_NAMES.map((name) => (
          <SwitchRow
            key={name}
            label={t(name)}
            value={form.permissions[name]}
            onChange={(isAllowed) =>
              onChange({ ...form, permissions: { ...form.permissions, [name]: isAllowed } })
            }
          />
        ))}
      </GroupedCard>
      <NewPasswordFields
        isOptional
        label={t('ownerPassword')}
        repetitionLabel={t('repeatOwnerPassword')}
        hint={t('ownerPasswordHint')}
        value={form.owner}
        onChange={(owner) => onChange({ ...form, owner })}
      />
      {listRestrictions(form).length > 0 && !hasDistinctOwnerPassword(form) && (
        <Notice tone="warning" message={t('restrictionsNeedOwner')} />
      )}
    </>
  );
}
