import Scissors from 'lucide-react-native/icons/scissors';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { deliverCrewSheet } from '../../../state/actions/documents/deliverCrewSheet';
import { useAction } from '../../../state/hooks/useAction';
import { useJob } from '../../../state/hooks/useJob';
import { useLocale } from '../../../state/hooks/useServices';
import { splitIntoChunks } from '../../../utils/collections/splitIntoChunks';
import type { FormattedCut } from '../../../utils/cutPlan/formatCut';
import {
  formatCutList,
  type CutListRow,
  type FormattedCutList,
  type FormattedRoll,
} from '../../../utils/cutPlan/formatCutList';
import { joinDetails } from '../../../utils/format/formatList';
import type { Job } from '../../../utils/model/job';
import { isMarkedForWork } from '../../../utils/panels/panelState';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { DividedList } from '../../ui/DividedList';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { VirtualList } from '../../ui/VirtualList';
import { JobNoticeList } from '../notices/JobNoticeList';
import { DeliveryButtons } from '../quotes/DeliveryButtons';
import { CutDrawing } from './CutDrawing';
import { useCutListOption } from './useCutListOption';

/** The list mounts a card whole, so a long one is split. */
const ROWS_PER_CARD = 20;

type ListItem =
  | { type: 'unplanned'; title: string; rows: CutListRow[] }
  | { type: 'roll'; roll: FormattedRoll }
  | { type: 'cut'; cut: FormattedCut };

function listItems({ unplannedRows, rolls }: FormattedCutList): ListItem[] {
  return [
    ...splitIntoChunks(unplannedRows, ROWS_PER_CARD).map((rows, index): ListItem => ({
      type: 'unplanned',
      title: index === 0 ? 'Not on a roll' : 'Not on a roll, continued',
      rows,
    })),
    ...rolls.flatMap((roll): ListItem[] => [
      { type: 'roll', roll },
      ...roll.cuts.map((cut): ListItem => ({ type: 'cut', cut })),
    ]),
  ];
}

function RowsCard({ title, rows }: { title: string; rows: CutListRow[] }): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <Card title={title}>
      <DividedList>
        {rows.map((row, index) => (
          <ListRow key={index} {...row} />
        ))}
      </DividedList>
    </Card>
  );
}

function RollHeading({ roll }: { roll: FormattedRoll }): ReactElement {
  return (
    <View style={{ paddingTop: SPACING.sm }}>
      <Text role="heading" variant="heading">
        {roll.title}
      </Text>
      <Text variant="caption">{roll.meshName}</Text>
    </View>
  );
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (item.type === 'unplanned') return <RowsCard title={item.title} rows={item.rows} />;
  return item.type === 'roll' ? <RollHeading roll={item.roll} /> : <CutDrawing cut={item.cut} />;
}

function CutListView({ job }: { job: Job }): ReactElement {
  const locale = useLocale();
  const navigation = useStackNavigation();
  const runDeliverCrewSheet = useAction(deliverCrewSheet);
  const { optionJob, optionIndex, setOptionIndex } = useCutListOption(job);
  const cutList = useMemo(() => formatCutList(optionJob, locale), [optionJob, locale]);
  const header = (
    <ScreenHeader
      title="Cut list"
      subtitle={joinDetails([job.project.customerName, cutList.overlapText])}
    />
  );

  if (job.options.length <= 1 && !optionJob.panels.some(isMarkedForWork)) {
    return (
      <Screen>
        {header}
        <EmptyState
          icon={Scissors}
          title="Nothing to cut yet"
          message="Set panels to Rescreen to see what to load and how to cut it."
        >
          <Button label="Back to the panels" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      footer={
        <DeliveryButtons
          shareVariant="primary"
          onDeliver={(method) => runDeliverCrewSheet(method, optionJob)}
        />
      }
    >
      {header}
      <VirtualList
        ListHeaderComponent={
          <Column gap="md" style={{ paddingBottom: SPACING.md }}>
            {job.options.length > 1 && (
              <SegmentedControl
                label="Option to cut for"
                choices={job.options.map((_, index) => ({
                  value: index,
                  label: `Option ${index + 1}`,
                }))}
                value={optionIndex}
                onChange={setOptionIndex}
              />
            )}
            <RowsCard title="To load" rows={cutList.loadRows} />
            <JobNoticeList job={job} notices={cutList.notices} />
          </Column>
        }
        data={listItems(cutList)}
        getItemType={(item) => item.type}
        renderItem={renderItem}
      />
    </Screen>
  );
}

export function CutListScreen({ route }: ScreenProps<'CutList'>): ReactElement {
  return (
    <QueryView query={useJob(route.params.projectId)}>
      {(job) => <CutListView job={job} />}
    </QueryView>
  );
}
