import Big from 'big.js';
import { divideRounded } from '../decimal/arithmetic';
import type { PackageCount } from '../model/estimateLine';
import type { Material } from '../model/material';

export type PlannedRollCount = { widthUm: number; count: number };

/** The rolls that the cut plan uses, by mesh material id. */
export type PlannedRollCounts = Record<string, PlannedRollCount[]>;

function countWholePackages(requiredSize: Big, packageSize: Big): number {
  return divideRounded(requiredSize, packageSize, 0, Big.roundUp).toNumber();
}

/**
 * The rolls or spools that hold `requiredSize`, the unrounded µm² or µm including waste.
 * The result is empty when `material` has no roll size.
 */
export function countPackages(
  material: Material,
  requiredSize: Big,
  plannedRolls: PlannedRollCount[],
): PackageCount[] {
  if (material.rollLengthUm === null) return [];
  const rollLengthUm = new Big(material.rollLengthUm);
  if (material.kind === 'spline') {
    return [
      { unit: 'spool', widthUm: null, count: countWholePackages(requiredSize, rollLengthUm) },
    ];
  }

  const [rollWidthUm, ...otherWidthsUm] = material.rollWidthsUm;
  if (rollWidthUm === undefined) return [];
  if (otherWidthsUm.length > 0) {
    return plannedRolls.map(({ widthUm, count }) => ({ unit: 'roll', widthUm, count }));
  }
  const countByArea = countWholePackages(requiredSize, rollLengthUm.times(rollWidthUm));
  const plannedCount = plannedRolls[0]?.count ?? 0;
  return [{ unit: 'roll', widthUm: null, count: Math.max(countByArea, plannedCount) }];
}
