import { sortBy } from 'es-toolkit';
import Crop from 'lucide-react-native/icons/crop';
import Crown from 'lucide-react-native/icons/crown';
import EyeOff from 'lucide-react-native/icons/eye-off';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Layers from 'lucide-react-native/icons/layers';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stamp from 'lucide-react-native/icons/stamp';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Tags from 'lucide-react-native/icons/tags';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToolId } from '../../core/tools';
import { useIsPro } from '../../hooks/useIsPro';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { GroupedCard } from '../GroupedCard';
import { TintedIcon } from '../Icon';
import { navigateBack } from '../navigation';
import { Row } from '../Row';
import { ScrollScreen } from '../Screen';
import { useToolNames } from '../tools/useToolNames';
import { PurchaseButtons } from './PurchaseButtons';
import { useProMessages } from './useProMessages';

const PRO_TOOLS = [
  { id: 'protect', icon: ShieldCheck },
  { id: 'watermark', icon: Stamp },
  { id: 'crop', icon: Crop },
  { id: 'compare', icon: GitCompareArrows },
  { id: 'sanitize', icon: EyeOff },
  { id: 'batch', icon: Layers },
  { id: 'diagnostics', icon: Stethoscope },
  { id: 'aiMatch', icon: WandSparkles },
  { id: 'autoTag', icon: Tags },
] as const;

interface PaywallProps {
  /** The locked tool that led here. It is listed first. */
  requestedToolId?: ToolId;
}

export function Paywall({ requestedToolId }: PaywallProps): ReactElement {
  const t = useProMessages();
  const common = useCommonMessages();
  const toolNames = useToolNames();
  const isPro = useIsPro();
  const tools = sortBy(PRO_TOOLS, [({ id }) => id !== requestedToolId]);
  return (
    <ScrollScreen
      title={t('productName')}
      footer={
        isPro ? <Button label={common('done')} onPress={navigateBack} /> : <PurchaseButtons />
      }
    >
      <View style={styles.introduction}>
        <TintedIcon icon={Crown} size={56} />
        <AppText role="heading" variant="title" isCentered>
          {t(isPro ? 'owned' : 'headline')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t(isPro ? 'thanks' : 'terms')}
        </AppText>
      </View>
      <GroupedCard footnote={t('aiFootnote')}>
        {tools.map(({ id, icon }) => (
          <Row
            key={id}
            icon={icon}
            label={toolNames(id)}
            description={toolNames(`${id}Description`)}
          />
        ))}
      </GroupedCard>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ introduction: { alignItems: 'center', gap: SPACING.sm } });
