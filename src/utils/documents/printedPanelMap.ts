import { groupBy } from '../collections/groupBy';
import { formatPoints } from '../geometry/formatPoints';
import type { Job } from '../model/job';
import type { Panel } from '../model/panel';
import { buildPanelMap } from '../panelMap/buildPanelMap';
import type { CellLabel } from '../panelMap/fitCellLabel';
import { HATCH_PATTERN } from '../panelMap/hatchPattern';
import {
  FRAME_COLOR,
  PANEL_COLORS,
  PANEL_STATE_LABELS,
  PANEL_STATES,
  type PanelState,
} from '../panelMap/panelColors';
import { splitIntoMapRows } from '../panelMap/splitIntoMapRows';

type StateView = { fill: string; labelColor: string; isHatched: boolean };
type CellView = StateView & { points: string; label: CellLabel; checkMarkPoints: string | null };
type MapView = { sectionName: string; width: number; height: number; cells: CellView[] };
type LegendEntry = StateView & { name: string; checkMarkPoints: string | null };

export type PrintedPanelMap = { legend: LegendEntry[]; maps: MapView[] };

/** CSS pixels. Two maps fit across an A4 page, and one with many bays grows to the full width. */
const MAP_OPTIONS = { availableWidth: 316, minimumCellSize: 34, maxHeight: 130 };
const MAX_BAY_COUNT_PER_ROW = 14;
const STROKE_WIDTH = 2;

const HATCH_TEMPLATE = `{{#isHatched}}<polygon points="{{points}}" fill="url(#hatch)" stroke="${FRAME_COLOR}"/>{{/isHatched}}`;
const CHECK_MARK_TEMPLATE = `{{#checkMarkPoints}}<polyline points="{{.}}" fill="none" stroke="{{labelColor}}" stroke-width="1.5"/>{{/checkMarkPoints}}`;

/** Renders the view's `panelMap`, followed by its optional `panelMapNote`. */
export const PANEL_MAP_TEMPLATE = `
{{#panelMap}}
<div class="block" style="break-after: avoid">
  <h2>Panel map</h2>
  <svg width="0" height="0">
    <pattern id="hatch" width="${HATCH_PATTERN.size}" height="${HATCH_PATTERN.size}" patternUnits="userSpaceOnUse">
      <path d="${HATCH_PATTERN.path}" stroke="${HATCH_PATTERN.color}" stroke-width="${HATCH_PATTERN.strokeWidth}"/>
    </pattern>
  </svg>
  <div class="legend">
    {{#legend}}
    <svg width="16" height="16">
      <rect width="16" height="16" fill="{{fill}}"/>
      {{#isHatched}}<rect width="16" height="16" fill="url(#hatch)"/>{{/isHatched}}
      ${CHECK_MARK_TEMPLATE}
    </svg>
    <span>{{name}}</span>
    {{/legend}}
    <span class="muted">Not to scale</span>
  </div>
  {{#panelMapNote}}<p class="muted">{{.}}</p>{{/panelMapNote}}
</div>
{{#maps}}
<div class="map block" style="width: {{width}}px; min-width: ${MAP_OPTIONS.availableWidth + STROKE_WIDTH}px">
  <h3>{{sectionName}}</h3>
  <svg width="{{width}}" height="{{height}}" viewBox="-1 -1 {{width}} {{height}}" stroke-linejoin="round">
    {{#cells}}
    <polygon points="{{points}}" fill="{{fill}}" stroke="${FRAME_COLOR}" stroke-width="${STROKE_WIDTH}"/>
    ${HATCH_TEMPLATE}
    <text x="{{label.x}}" y="{{label.y}}" font-size="{{label.fontSize}}" fill="{{labelColor}}"
      {{#isHatched}}stroke="{{fill}}" stroke-width="5" paint-order="stroke"{{/isHatched}}>{{label.text}}</text>
    ${CHECK_MARK_TEMPLATE}
    {{/cells}}
  </svg>
</div>
{{/maps}}
{{/panelMap}}`;

function getStateView(state: PanelState): StateView {
  const { fill, label } = PANEL_COLORS[state];
  return { fill, labelColor: label, isHatched: state === 'damaged' };
}

function buildMapView(sectionName: string, panels: Panel[]): MapView {
  const { width, height, cells } = buildPanelMap(panels, MAP_OPTIONS);
  return {
    sectionName,
    width: width + STROKE_WIDTH,
    height: height + STROKE_WIDTH,
    cells: cells.map(({ state, points, label, checkMarkPoints }) => ({
      ...getStateView(state),
      points: formatPoints(points),
      label,
      checkMarkPoints: checkMarkPoints && formatPoints(checkMarkPoints),
    })),
  };
}

/** Null for a job without panels. A section that is too long for the page continues in rows. */
export function buildPrintedPanelMap({ sections, panels }: Job): PrintedPanelMap | null {
  if (panels.length === 0) return null;
  const panelsBySectionId = groupBy(panels, (panel) => panel.sectionId);
  return {
    legend: PANEL_STATES.map((state) => ({
      ...getStateView(state),
      name: state === 'damaged' ? 'Damaged, not included' : PANEL_STATE_LABELS[state],
      checkMarkPoints: state === 'replace' ? '4,8 7,11 12,5' : null,
    })),
    maps: sections.flatMap(({ id, name }) =>
      splitIntoMapRows(panelsBySectionId.get(id) ?? [], MAX_BAY_COUNT_PER_ROW).map(
        (rowPanels, rowIndex) =>
          buildMapView(rowIndex === 0 ? name : `${name}, continued`, rowPanels),
      ),
    ),
  };
}
