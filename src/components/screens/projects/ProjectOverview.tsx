import Box from 'lucide-react-native/icons/box';
import FileText from 'lucide-react-native/icons/file-text';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Job } from '../../../utils/model/job';
import { isDamaged, isMarkedForWork } from '../../../utils/panels/panelState';
import { useStackNavigation } from '../../navigation/routes';
import type { ColorName } from '../../theme/colors';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FillRow } from '../../ui/FillRow';
import { Text } from '../../ui/Text';
import { useIsNarrowWindow } from '../../ui/useIsNarrowWindow';
import { CustomerLinks } from './CustomerLinks';

const PROJECT_LINKS = [
  { routeName: 'Preview3d', label: '3D preview', icon: Box },
  { routeName: 'CutList', label: 'Cut list', icon: Scissors },
  { routeName: 'QuoteHistory', label: 'Quotes', icon: FileText },
] as const;

function PanelCount({
  count,
  label,
  color,
}: {
  count: number;
  label: string;
  color: ColorName;
}): ReactElement {
  return (
    <View accessible role="group" aria-label={`${count} ${label}`} style={styles.count}>
      <Text variant="title" color={color}>
        {count}
      </Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function ProjectOverview({
  project,
  panels,
}: Pick<Job, 'project' | 'panels'>): ReactElement {
  const navigation = useStackNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <>
      <FillRow>
        {PROJECT_LINKS.map(({ routeName, label, icon }) => (
          <Button
            key={routeName}
            label={label}
            icon={isNarrowWindow ? undefined : icon}
            variant="tonal"
            isCompact
            onPress={() => navigation.navigate(routeName, { projectId: project.id })}
          />
        ))}
      </FillRow>
      <CustomerLinks phone={project.phone} email={project.email} />
      {panels.length > 0 && (
        <Card>
          <FillRow minimumItemWidth={80}>
            <PanelCount
              count={panels.length}
              label={panels.length === 1 ? 'panel' : 'panels'}
              color="text"
            />
            <PanelCount count={panels.filter(isDamaged).length} label="damaged" color="error" />
            <PanelCount
              count={panels.filter(isMarkedForWork).length}
              label="to replace"
              color="success"
            />
          </FillRow>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ count: { alignItems: 'center' } });
