import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SignatureImage } from '../../../components/canvas/SignatureImage';
import { GroupedCard } from '../../../components/GroupedCard';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import type { Signature } from '../../../core/entities/Signature';
import { LIGHT_COLORS, PAPER_COLOR, RADIUS, SPACING } from '../../../theme/tokens';
import { useSignatureMenu } from '../data/useSignatureMenu';
import { useSignatures } from '../data/useSignatures';
import { useSignMessages } from '../useSignMessages';

interface SignatureListProps {
  /** Without it, a tap on a signature opens its menu. */
  onSelect?: (signature: Signature) => void;
}

export function SignatureList({ onSelect }: SignatureListProps): ReactNode {
  const t = useSignMessages();
  const signatures = useSignatures();
  const showMenu = useSignatureMenu();

  const renderRow = (signature: Signature): ReactElement => (
    <View key={signature.id} style={styles.row}>
      <Touchable onPress={() => (onSelect ?? showMenu)(signature)} style={styles.target}>
        <View style={styles.paper}>
          <SignatureImage svgPath={signature.svgPath} color={signature.color} />
        </View>
        <AppText numberOfLines={2} style={styles.name}>
          {signature.name}
        </AppText>
      </Touchable>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label={t('moreActions', { name: signature.name })}
        onPress={() => showMenu(signature)}
      />
    </View>
  );
  return signatures.length > 0 && <GroupedCard>{signatures.map(renderRow)}</GroupedCard>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  target: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: SPACING.xs,
    padding: SPACING.sm,
  },
  paper: {
    width: 104,
    height: 56,
    padding: SPACING.sm,
    borderRadius: RADIUS.small,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: LIGHT_COLORS.outline,
    backgroundColor: PAPER_COLOR,
  },
  name: { maxWidth: '100%' },
});
