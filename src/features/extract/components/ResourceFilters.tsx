import type { ReactElement } from 'react';

import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { GroupedCard } from '../../../components/GroupedCard';
import { isDecoration } from '../../../core/images/isDecoration';
import type { EmbeddedResources } from '../../../core/operations/listEmbeddedResources';
import type { ListKey, ResourceSelectionState } from '../data/useResourceSelection';
import { useExtractMessages } from '../useExtractMessages';

interface ResourceFiltersProps {
  resources: EmbeddedResources;
  state: ResourceSelectionState;
}

/** Switches between the images and the attachments, and hides tiny images. */
export function ResourceFilters({
  resources: { images, attachments },
  state,
}: ResourceFiltersProps): ReactElement {
  const t = useExtractMessages();
  const decorationCount = images.filter(isDecoration).length;
  return (
    <>
      <SegmentedControl<ListKey>
        label={t('kind')}
        options={[
          { value: 'imageIndexes', label: t('images', { count: images.length }) },
          { value: 'attachmentIndexes', label: t('attachments', { count: attachments.length }) },
        ]}
        value={state.listKey}
        onChange={state.setListKey}
      />
      {state.listKey === 'imageIndexes' && decorationCount > 0 && (
        <GroupedCard>
          <SwitchRow
            label={t('hideDecorations')}
            description={t('hideDecorationsDescription', { count: decorationCount })}
            value={state.hidesDecorations}
            onChange={state.setHidesDecorations}
          />
        </GroupedCard>
      )}
    </>
  );
}
