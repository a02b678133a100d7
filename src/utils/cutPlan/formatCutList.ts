import { groupBy } from '../collections/groupBy';
import { formatCount } from '../format/formatCount';
import { joinDetails } from '../format/formatList';
import { formatRollSize } from '../materials/formatRollSize';
import type { UnitSystem } from '../model/fields';
import type { Job } from '../model/job';
import type { Locale } from '../model/locale';
import type { Material } from '../model/material';
import type { JobNotice } from '../notices/JobNotice';
import { listCutListNotices } from '../notices/listCutListNotices';
import { isSizeEstimated } from '../panels/panelState';
import { formatMeasure } from '../pricing/formatLine';
import { formatLength, formatMinorUnitLength } from '../units/formatLength';
import { UNIT_SYSTEMS } from '../units/unitSizes';
import { buildCutList, type MeshCuts, type SplineUsage, type UnplannedPiece } from './buildCutList';
import { formatCut, formatPieceSize, type FormattedCut } from './formatCut';
import type { RollCuts } from './listRollCuts';

export type CutListRow = { title: string; detail: string; value: string };
export type FormattedRoll = { title: string; meshName: string; cuts: FormattedCut[] };

export type FormattedCutList = {
  overlapText: string;
  loadRows: CutListRow[];
  notices: JobNotice[];
  rolls: FormattedRoll[];
  unplannedRows: CutListRow[];
};

function listMeshRows(
  { mesh, widthUsages }: MeshCuts,
  unitSystem: UnitSystem,
  locale: Locale,
): CutListRow[] {
  return widthUsages.map(({ widthUm, count, lengthUm }) => ({
    title: `${mesh.name}, ${formatMinorUnitLength(widthUm, unitSystem, locale)} wide`,
    detail: `from ${formatCount(count, 'roll')}`,
    value: formatLength(lengthUm, unitSystem, locale),
  }));
}

function formatSplineRow(
  { spline, lengthUm, spoolCount }: SplineUsage,
  unitSystem: UnitSystem,
  locale: Locale,
): CutListRow {
  const { majorUnitUm, lengthUnit } = UNIT_SYSTEMS[unitSystem];
  return {
    title: spline.name,
    detail: spoolCount === null ? '' : `from ${formatCount(spoolCount, 'spool')}`,
    value: formatMeasure(
      { quantity: String(Math.ceil(lengthUm / majorUnitUm)), unit: lengthUnit },
      locale,
    ),
  };
}

function listUnplannedRows(
  pieces: UnplannedPiece[],
  unitSystem: UnitSystem,
  locale: Locale,
): CutListRow[] {
  const rows = pieces.map(({ panel, mesh, size }) => ({
    title: panel.label,
    detail: mesh?.name ?? 'No mesh chosen',
    value: size
      ? formatPieceSize([size.widthUm, size.heightUm], isSizeEstimated(panel), unitSystem, locale)
      : 'Measure on site',
  }));
  return [...groupBy(rows, ({ detail, value }) => joinDetails([detail, value])).values()].map(
    (equalRows) => ({
      ...equalRows[0],
      title: equalRows.map(({ title }) => title).join(', '),
    }),
  );
}

/** The text and proportions that both the Cut list screen and the crew sheet draw. */
export function formatCutList(job: Job, locale: Locale): FormattedCutList {
  const unitSystem = job.project.units;
  const { meshes, splines, unplannedPieces } = buildCutList(job);

  function formatRoll(
    { number, widthUm, rollLengthUm, cuts }: RollCuts,
    mesh: Material,
  ): FormattedRoll {
    const rollSize = formatRollSize({ rollWidthsUm: [widthUm], rollLengthUm }, unitSystem, locale);
    return {
      title: joinDetails([`Roll ${number}`, rollSize]),
      meshName: mesh.name,
      cuts: cuts.map((cut) => formatCut(cut, widthUm, unitSystem, locale)),
    };
  }

  return {
    overlapText: `${formatMinorUnitLength(job.business.cutAllowanceUm, unitSystem, locale)} overlap on each side`,
    loadRows: [
      ...meshes.flatMap((meshCuts) => listMeshRows(meshCuts, unitSystem, locale)),
      ...splines.map((usage) => formatSplineRow(usage, unitSystem, locale)),
    ],
    notices: listCutListNotices(job, locale),
    rolls: meshes.flatMap(({ mesh, rolls }) => rolls.map((roll) => formatRoll(roll, mesh))),
    unplannedRows: listUnplannedRows(unplannedPieces, unitSystem, locale),
  };
}
