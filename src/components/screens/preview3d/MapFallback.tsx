import type { ReactElement } from 'react';
import { groupBy } from '../../../utils/collections/groupBy';
import type { Job } from '../../../utils/model/job';
import { SPACING } from '../../theme/metrics';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { VirtualList } from '../../ui/VirtualList';
import { PanelMap } from '../panelMap/PanelMap';

type Props = { job: Job; onPanelPress: (panelId: string) => void };

export function MapFallback({ job, onPanelPress }: Props): ReactElement {
  const panelsBySectionId = groupBy(job.panels, (panel) => panel.sectionId);
  return (
    <VirtualList
      data={job.sections.filter((section) => panelsBySectionId.has(section.id))}
      keyExtractor={(section) => section.id}
      ListHeaderComponent={
        <Notice
          tone="warning"
          message="3D could not start on this phone, so here is the panel map."
        />
      }
      ListHeaderComponentStyle={{ marginBottom: SPACING.md }}
      renderItem={({ item: section }) => (
        <Card title={section.name}>
          <PanelMap panels={panelsBySectionId.get(section.id) ?? []} onPanelPress={onPanelPress} />
        </Card>
      )}
    />
  );
}
