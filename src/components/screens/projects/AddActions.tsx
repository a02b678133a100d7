import Columns3 from 'lucide-react-native/icons/columns-3';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import type { Job } from '../../../utils/model/job';
import { useDialogs } from '../../dialogs/useDialogs';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { EmptyState } from '../../ui/EmptyState';
import { FillRow } from '../../ui/FillRow';
import { SectionDialog } from '../sections/SectionDialog';

/** The ways to add panels. They form the empty state of a project without sections. */
export function AddActions({ job }: { job: Job }): ReactElement {
  const navigation = useStackNavigation();
  const { showDialog } = useDialogs();
  const parameters = { projectId: job.project.id };
  const sectionActions = (
    <Column gap="sm">
      <FillRow>
        <Button
          label="Add wall"
          icon={Columns3}
          variant="tonal"
          onPress={() => navigation.navigate('AddWall', parameters)}
        />
        <Button
          label="Add section"
          icon={Plus}
          variant="tonal"
          onPress={() =>
            showDialog((closeDialog) => (
              <SectionDialog {...parameters} projectSections={job.sections} onClose={closeDialog} />
            ))
          }
        />
      </FillRow>
      <Button
        label="Start from a template"
        icon={House}
        variant="tonal"
        onPress={() => navigation.navigate('Template', parameters)}
      />
    </Column>
  );
  if (job.sections.length > 0) return sectionActions;
  return (
    <EmptyState
      icon={Ruler}
      title="No panels yet"
      message="Add panels one by one for a repair, or lay out a whole wall or cage at once."
    >
      <Button
        label="Add panel"
        icon={Plus}
        onPress={() => navigation.navigate('PanelEditor', parameters)}
      />
      {sectionActions}
    </EmptyState>
  );
}
