import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../utils/format/formatCount';
import { joinDetails } from '../../../utils/format/formatList';
import type { Panel } from '../../../utils/model/panel';
import type { Section } from '../../../utils/model/section';
import { useStackNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useSectionMenu } from './useSectionMenu';

export type SectionHeaderProps = {
  section: Section;
  projectSections: Section[];
  panels: Panel[];
  /** The selected ones among `panels`. Undefined outside select mode. */
  selectedIds: string[] | undefined;
  onTogglePanels: (panels: Panel[]) => void;
};

export function SectionHeader(props: SectionHeaderProps): ReactElement {
  const { section, projectSections, panels, selectedIds, onTogglePanels } = props;
  const { id: sectionId, projectId, name } = section;
  const navigation = useStackNavigation();
  const openMenu = useSectionMenu(section, projectSections, panels.length);
  const estimatedCount = panels.filter((panel) => panel.dimensionSource === 'estimated').length;
  const selectLabel =
    panels.length > 0 && selectedIds?.length === panels.length ? 'Deselect' : 'Select';
  return (
    <Row>
      <View style={styles.title}>
        <Text role="heading" variant="bodyStrong">
          {name}
        </Text>
        <Text variant="caption">
          {joinDetails([
            formatCount(panels.length, 'panel'),
            estimatedCount > 0 && `${estimatedCount} estimated`,
          ])}
        </Text>
      </View>
      {selectedIds ? (
        <View style={styles.actions}>
          <Button
            label={selectLabel}
            accessibilityLabel={`${selectLabel} ${name}`}
            variant="text"
            isCompact
            onPress={() => onTogglePanels(panels)}
          />
        </View>
      ) : (
        <View style={[styles.actions, styles.iconActions]}>
          <IconButton
            icon={Plus}
            label={`Add panel to ${name}`}
            onPress={() => navigation.navigate('PanelEditor', { projectId, sectionId })}
          />
          <IconButton icon={Ellipsis} label={`${name} menu`} onPress={openMenu} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  actions: { flexDirection: 'row', marginVertical: -SPACING.md },
  iconActions: { marginRight: -SPACING.md },
});
