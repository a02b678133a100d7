import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { type MaterialCatalog, useMaterialCatalog } from '../../../state/hooks/useMaterialCatalog';
import { MATERIAL_PRESETS } from '../../../utils/materials/materialPresets';
import type { Material } from '../../../utils/model/material';
import { SPACING } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { Column } from '../../ui/Column';
import { EmptyState } from '../../ui/EmptyState';
import { FillRow } from '../../ui/FillRow';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { VirtualList } from '../../ui/VirtualList';
import { useMaterialDialog } from './MaterialDialog';
import { MaterialRow } from './MaterialRow';

const GROUP_TITLES = {
  mesh: 'Mesh',
  spline: 'Spline',
  sample: 'For the sample project only',
  archived: 'Archived',
};

function getGroup(material: Material): keyof typeof GROUP_TITLES {
  if (material.isArchived) return 'archived';
  return material.isSample ? 'sample' : material.kind;
}

/** Each group's title, followed by its materials. */
function listItems(materials: Material[]): (string | Material)[] {
  return Object.entries(GROUP_TITLES).flatMap(([group, title]) => {
    const groupMaterials = materials.filter((material) => getGroup(material) === group);
    return groupMaterials.length > 0 ? [title, ...groupMaterials] : [];
  });
}

function MaterialList({ business, materials }: MaterialCatalog): ReactElement {
  const openMaterialDialog = useMaterialDialog(business.defaultUnits, business.currency);
  const groups = new Set(materials.map(getGroup));
  const presets = MATERIAL_PRESETS.filter(({ kind }) => !groups.has(kind));

  const header = (
    <Column style={{ marginBottom: SPACING.md }}>
      {!groups.has('mesh') && !groups.has('spline') && (
        <EmptyState
          icon={Grid3x3}
          title="Add your first mesh and spline"
          message="Estimates use your own prices, roll sizes and waste."
        />
      )}
      <Card title="Start from a common one">
        <ChipRow label="Common materials">
          {presets.map((preset) => (
            <Chip
              key={preset.name}
              label={preset.name}
              onPress={() => openMaterialDialog(preset)}
            />
          ))}
        </ChipRow>
      </Card>
    </Column>
  );
  const footer = (
    <FillRow minimumItemWidth={130}>
      <Button
        label="Add mesh"
        icon={Plus}
        onPress={() => openMaterialDialog({ kind: 'mesh', name: '' })}
      />
      <Button
        label="Add spline"
        icon={Plus}
        onPress={() => openMaterialDialog({ kind: 'spline', name: '' })}
      />
    </FillRow>
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <VirtualList
        data={listItems(materials)}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        ListHeaderComponent={presets.length > 0 ? header : null}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text role="heading" variant="captionStrong" color="textSecondary">
              {item}
            </Text>
          ) : (
            <MaterialRow material={item} business={business} />
          )
        }
      />
    </Screen>
  );
}

export function MaterialListScreen(): ReactElement {
  return (
    <QueryView query={useMaterialCatalog()}>{(catalog) => <MaterialList {...catalog} />}</QueryView>
  );
}
