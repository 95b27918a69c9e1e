import { sortBy } from 'es-toolkit';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';

import type { ToolId } from '../../core/tools/tools';
import { useIsPro } from '../../hooks/useIsPro';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { Button } from '../Button';
import { GroupedCard } from '../GroupedCard';
import { Headline } from '../Headline';
import { navigateBack } from '../navigation';
import { Row } from '../Row';
import { ScrollScreen } from '../Screen';
import { showToast } from '../Toasts';
import { TOOL_CATALOG } from '../tools/toolCatalog';
import { useToolIntroductions } from '../tools/useToolIntroductions';
import { useToolNames } from '../tools/useToolNames';
import { PurchaseButtons } from './PurchaseButtons';
import { useProMessages } from './useProMessages';

interface PaywallProps {
  /** The locked tool that led here. It is listed first, and replaces the Paywall once unlocked. */
  requestedToolId?: ToolId;
}

export function Paywall({ requestedToolId }: PaywallProps): ReactElement {
  const t = useProMessages();
  const common = useCommonMessages();
  const toolNames = useToolNames();
  const introductions = useToolIntroductions();
  const isPro = useIsPro();
  const tools = sortBy(TOOL_CATALOG.pro, [({ id }) => id !== requestedToolId]);
  return (
    <ScrollScreen
      title={t('productName')}
      footer={
        isPro ? (
          <Button label={common('done')} onPress={navigateBack} />
        ) : (
          <PurchaseButtons onUnlocked={requestedToolId && (() => showToast(t('owned')))} />
        )
      }
    >
      <Headline
        icon={Crown}
        title={t(isPro ? 'owned' : 'headline')}
        titleVariant="title"
        message={t(isPro ? 'thanks' : 'terms')}
      />
      <GroupedCard footnote={t('aiFootnote')}>
        {tools.map(({ id, icon }) => (
          <Row
            key={id}
            icon={icon}
            label={toolNames(id)}
            description={id === requestedToolId ? introductions(id) : toolNames(`${id}Description`)}
          />
        ))}
      </GroupedCard>
    </ScrollScreen>
  );
}
