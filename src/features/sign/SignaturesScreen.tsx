import Plus from 'lucide-react-native/icons/plus';
import SignatureIcon from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/Screen';
import { SignatureList } from './components/SignatureList';
import { useCreateSignature } from './data/useCreateSignature';
import { useSignatures } from './data/useSignatures';
import { useSignMessages } from './useSignMessages';

export function SignaturesScreen(): ReactElement {
  const t = useSignMessages();
  const signatures = useSignatures();
  const createSignature = useCreateSignature();
  return (
    <ScrollScreen
      title={t('signatures')}
      footer={<Button icon={Plus} label={t('newSignature')} onPress={createSignature.mutate} />}
    >
      {signatures.length === 0 ? (
        <EmptyState icon={SignatureIcon} title={t('emptyTitle')} message={t('emptyMessage')} />
      ) : (
        <SignatureList />
      )}
    </ScrollScreen>
  );
}
