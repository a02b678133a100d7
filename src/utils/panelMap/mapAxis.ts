import { groupBy } from '../collections/groupBy';
import { getExtent, type Interval } from '../layout/bounds';

/** A cell boundary. `startIndexes` are the boundaries at which the cells that end here start. */
type Boundary = { positionUm: number; startIndexes: number[] };

/**
 * One axis of a map. It is linear except where a cell is stretched to `minimumCellSize`. All bays
 * share the stretch, so edges that are level on the cage are level on the map.
 */
export type MapAxis = { boundaries: Boundary[]; minimumCellSize: number; minimumScale: number };

const BISECTION_STEP_COUNT = 20;

export function createMapAxis(cellIntervalsUm: Interval[], minimumCellSize: number): MapAxis {
  const positionsUm = [...new Set(cellIntervalsUm.flatMap(({ start, end }) => [start, end]))];
  positionsUm.sort((first, second) => first - second);
  const indexByPosition = new Map(positionsUm.map((positionUm, index) => [positionUm, index]));
  const intervalsByEnd = groupBy(cellIntervalsUm, (interval) => interval.end);
  const largestCellUm = getExtent(cellIntervalsUm.map(({ start, end }) => end - start)).end;
  return {
    boundaries: positionsUm.map((positionUm) => ({
      positionUm,
      startIndexes:
        intervalsByEnd.get(positionUm)?.map(({ start }) => indexByPosition.get(start) ?? 0) ?? [],
    })),
    minimumCellSize,
    minimumScale: minimumCellSize / largestCellUm,
  };
}

/** The drawing coordinate of each boundary. `scale` is in drawing units per µm. */
function listCoordinates({ boundaries, minimumCellSize }: MapAxis, scale: number): number[] {
  const coordinates: number[] = [];
  let coordinate = 0;
  let previousUm = 0;
  for (const { positionUm, startIndexes } of boundaries) {
    coordinate += (positionUm - previousUm) * scale;
    for (const startIndex of startIndexes) {
      coordinate = Math.max(coordinate, (coordinates[startIndex] ?? 0) + minimumCellSize);
    }
    coordinates.push(coordinate);
    previousUm = positionUm;
  }
  return coordinates;
}

/** The largest scale at which `axis` fits `availableSize`, or `minimumScale` when none does. */
export function findFittingScale(axis: MapAxis, availableSize: number): number {
  let lowerScale = axis.minimumScale;
  let upperScale = Math.max(lowerScale, availableSize / (axis.boundaries.at(-1)?.positionUm ?? 1));
  for (let step = 0; step < BISECTION_STEP_COUNT && lowerScale < upperScale; step += 1) {
    const scale = (lowerScale + upperScale) / 2;
    if ((listCoordinates(axis, scale).at(-1) ?? 0) <= availableSize) {
      lowerScale = scale;
    } else {
      upperScale = scale;
    }
  }
  return lowerScale;
}

/** The index of the last boundary at or before `positionUm`. */
function findBoundaryIndex(boundaries: Boundary[], positionUm: number): number {
  let lowerIndex = 0;
  let upperIndex = boundaries.length - 1;
  while (lowerIndex < upperIndex) {
    const index = Math.ceil((lowerIndex + upperIndex) / 2);
    if ((boundaries[index]?.positionUm ?? 0) <= positionUm) {
      lowerIndex = index;
    } else {
      upperIndex = index - 1;
    }
  }
  return lowerIndex;
}

/** Returns the increasing function from µm to drawing units. */
export function createAxisProjection(axis: MapAxis, scale: number): (positionUm: number) => number {
  const coordinates = listCoordinates(axis, scale);
  return (positionUm) => {
    const index = findBoundaryIndex(axis.boundaries, positionUm);
    const startUm = axis.boundaries[index]?.positionUm ?? 0;
    const endUm = axis.boundaries[index + 1]?.positionUm ?? Infinity;
    const start = coordinates[index] ?? 0;
    const end = coordinates[index + 1] ?? start;
    return start + ((end - start) * (positionUm - startUm)) / (endUm - startUm);
  };
}

/** Two decimals remove floating-point error and keep SVG markup short. */
export function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 100) / 100;
}
