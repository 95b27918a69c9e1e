import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommonMessages } from '../i18n/useCommonMessages';
import { IconButton } from './IconButton';

interface PageStepperProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
  /** Shows the position, between the two buttons. */
  children: ReactNode;
}

export function PageStepper({
  pageIndex,
  pageCount,
  onChange,
  children,
}: PageStepperProps): ReactElement {
  const t = useCommonMessages();
  return (
    <View style={styles.row}>
      <IconButton
        variant="plain"
        color="text"
        icon={ChevronLeft}
        label={t('previousPage')}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      {children}
      <IconButton
        variant="plain"
        color="text"
        icon={ChevronRight}
        label={t('nextPage')}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
