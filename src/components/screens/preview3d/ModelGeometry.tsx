import type { ReactElement } from 'react';
import { MODEL_RADIUS } from '../../../utils/scene/buildSceneModel';
import type { MeshGeometry } from '../../../utils/scene/meshGeometry';

type Props = { geometry: MeshGeometry; colors?: Float32Array };

export function ModelGeometry({ geometry, colors }: Props): ReactElement {
  return (
    <bufferGeometry>
      <bufferAttribute attach="index" args={[geometry.indexes, 1]} />
      <bufferAttribute attach="attributes-position" args={[geometry.positions, 3]} />
      {colors && <bufferAttribute attach="attributes-color" args={[colors, 4]} />}
      {/* three caches a computed sphere, which would miss taps after the positions change. */}
      <sphere attach="boundingSphere" radius={MODEL_RADIUS} />
    </bufferGeometry>
  );
}
