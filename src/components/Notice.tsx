import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Card } from './GroupedCard';
import { Icon } from './Icon';

const ICON_PROPS_BY_TONE = {
  info: { icon: Info, color: 'accent' },
  success: { icon: CircleCheck, color: 'success' },
  warning: { icon: TriangleAlert, color: 'warning' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

export type NoticeTone = keyof typeof ICON_PROPS_BY_TONE;

interface NoticeProps {
  message: string;
  tone?: NoticeTone;
  /** A button for the next step. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'info', children }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const iconProps = ICON_PROPS_BY_TONE[tone];
  const borderColor = colors[tone === 'error' || tone === 'warning' ? iconProps.color : 'border'];
  return (
    <Card role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" style={{ borderColor }}>
      <View style={styles.row}>
        <Icon {...iconProps} />
        <AppText style={styles.message}>{message}</AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  message: { flexShrink: 1, minWidth: 0 },
});
