import { sortBy } from 'es-toolkit';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToolId } from '../../core/tools/tools';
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
import { TOOL_CATALOG } from '../tools/toolCatalog';
import { useToolNames } from '../tools/useToolNames';
import { PurchaseButtons } from './PurchaseButtons';
import { useProMessages } from './useProMessages';

interface PaywallProps {
  /** The locked tool that led here. It is listed first. */
  requestedToolId?: ToolId;
}

export function Paywall({ requestedToolId }: PaywallProps): ReactElement {
  const t = useProMessages();
  const common = useCommonMessages();
  const toolNames = useToolNames();
  const isPro = useIsPro();
  const tools = sortBy(TOOL_CATALOG.pro, [({ id }) => id !== requestedToolId]);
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
