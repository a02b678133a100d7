import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useMemo, type ReactElement } from 'react';
import { useJob } from '../../../state/hooks/useJob';
import { usePreference } from '../../../state/hooks/usePreference';
import { useLocale } from '../../../state/hooks/useServices';
import { joinDetails } from '../../../utils/format/formatList';
import { formatMoney } from '../../../utils/format/formatMoney';
import { ENCLOSURE_TYPE_LABELS } from '../../../utils/format/labels';
import type { Job } from '../../../utils/model/job';
import { calculateRunningTotal } from '../../../utils/pricing/priceJob';
import { applyFirstOption } from '../../../utils/pricing/quoteOptions';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { listChoices } from '../../ui/choices';
import { Column } from '../../ui/Column';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TotalBar } from '../../ui/TotalBar';
import { SelectionBar } from '../selection/SelectionBar';
import { SelectionChips } from '../selection/SelectionChips';
import { useBulkEdit } from '../selection/useBulkEdit';
import { usePanelSelection } from '../selection/usePanelSelection';
import { ProjectOverview } from './ProjectOverview';
import { SectionList, type SectionView } from './SectionList';
import { useProjectMenu } from './useProjectMenu';

const VIEW_CHOICES = listChoices<SectionView>({ map: 'Map', list: 'List' });

function ProjectDetail({
  job,
  route,
  navigation,
}: ScreenProps<'ProjectDetail'> & { job: Job }): ReactElement {
  const { project, panels, business } = job;
  const locale = useLocale();
  const [view, setView] = usePreference<SectionView>('sectionView', ['map', 'list']);
  const selection = usePanelSelection(route.params.selectedPanelIds);
  const isSelecting = selection.selectedIds !== null;
  const bulkEditor = useBulkEdit(project.id);
  const showProjectMenu = useProjectMenu(job, bulkEditor);
  const runningTotal = useMemo(() => calculateRunningTotal(applyFirstOption(job)), [job]);

  const header = (
    <Column gap="md" style={{ paddingBottom: SPACING.md }}>
      <ProjectOverview project={project} panels={panels} />
      {panels.length > 0 && (
        <Row>
          <Column isFlexible>
            <SegmentedControl label="View" choices={VIEW_CHOICES} value={view} onChange={setView} />
          </Column>
          {!isSelecting && (
            <Button
              label="Select"
              icon={SquareCheck}
              variant="outlined"
              isCompact
              onPress={selection.startSelecting}
            />
          )}
        </Row>
      )}
      {isSelecting && <SelectionChips panels={panels} selection={selection} />}
    </Column>
  );
  const footer = (
    <>
      {bulkEditor.undoNotice}
      {isSelecting && <SelectionBar job={job} selection={selection} bulkEditor={bulkEditor} />}
      <TotalBar
        label="Running total"
        amountText={formatMoney(runningTotal, business.currency, locale)}
      >
        {isSelecting ? (
          <Button label="Done" onPress={selection.stopSelecting} />
        ) : (
          <Button
            label="Estimate"
            onPress={() => navigation.navigate('Estimate', { projectId: project.id })}
          />
        )}
      </TotalBar>
    </>
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <ScreenHeader
        title={project.customerName}
        subtitle={joinDetails([project.siteAddress, ENCLOSURE_TYPE_LABELS[project.enclosureType]])}
        action={{ icon: Ellipsis, label: 'Project menu', onPress: showProjectMenu }}
      />
      <SectionList job={job} view={view} selection={selection} header={header} />
    </Screen>
  );
}

export function ProjectDetailScreen(props: ScreenProps<'ProjectDetail'>): ReactElement {
  return (
    <QueryView query={useJob(props.route.params.projectId)}>
      {(job) => <ProjectDetail {...props} job={job} />}
    </QueryView>
  );
}
