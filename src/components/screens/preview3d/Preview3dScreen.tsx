import Box from 'lucide-react-native/icons/box';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useJob } from '../../../state/hooks/useJob';
import type { Job } from '../../../utils/model/job';
import { PREVIEW_MODE_LABELS, type PreviewMode } from '../../../utils/scene/viewports';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { listChoices } from '../../ui/choices';
import { Column } from '../../ui/Column';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorBoundary } from '../../ui/ErrorBoundary';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { createCameraStore } from './createCameraStore';
import { IllustrativeBanner } from './IllustrativeBanner';
import { MapFallback } from './MapFallback';
import { SceneLegend } from './SceneLegend';
import { SceneView } from './SceneView';

type PreviewProps = { job: Job; onPanelPress: (panelId: string) => void };

const TITLE = '3D preview';
const MODE_CHOICES = listChoices(PREVIEW_MODE_LABELS);

function Preview({ job, onPanelPress }: PreviewProps): ReactElement {
  const [mode, setMode] = useState<PreviewMode>('current');
  const [cameraStore] = useState(createCameraStore);
  return (
    <>
      <ScreenHeader
        title={TITLE}
        subtitle={job.project.customerName}
        action={{ icon: RotateCcw, label: 'Reset view', onPress: cameraStore.resetCamera }}
      />
      <IllustrativeBanner />
      <Screen
        isScrollable={false}
        footer={
          <SegmentedControl label="View" choices={MODE_CHOICES} value={mode} onChange={setMode} />
        }
      >
        <Column isFlexible gap="md" style={styles.content}>
          <SceneView job={job} mode={mode} cameraStore={cameraStore} onPanelPress={onPanelPress} />
          <SceneLegend />
        </Column>
      </Screen>
    </>
  );
}

export function Preview3dScreen({ navigation, route }: ScreenProps<'Preview3d'>): ReactElement {
  const { projectId } = route.params;
  const query = useJob(projectId);

  function openPanel(panelId?: string): void {
    navigation.navigate('PanelEditor', { projectId, panelId });
  }

  function renderJob(job: Job): ReactElement {
    const header = <ScreenHeader title={TITLE} subtitle={job.project.customerName} />;
    if (job.panels.length === 0) {
      return (
        <Screen>
          {header}
          <EmptyState
            icon={Box}
            title="Nothing to show yet"
            message="Add panels to see the enclosure in 3D."
          >
            <Button label="Add panel" onPress={() => openPanel()} />
          </EmptyState>
        </Screen>
      );
    }
    return (
      <ErrorBoundary
        renderFallback={() => (
          <Screen isScrollable={false}>
            {header}
            <MapFallback job={job} onPanelPress={openPanel} />
          </Screen>
        )}
      >
        <Preview job={job} onPanelPress={openPanel} />
      </ErrorBoundary>
    );
  }

  return <QueryView query={query}>{renderJob}</QueryView>;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
