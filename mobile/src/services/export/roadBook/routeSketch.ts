import { getBoundingBox } from '@gabarit/core/geometry/boundingBox';
import { getPositionAlong, measureLine, type MeasuredLine } from '@gabarit/core/geometry/measuredLine';
import { toPosition } from '@gabarit/core/geometry/position';
import { getFittingZoom, projectPosition } from '@gabarit/core/map/mercator';
import type { Position } from '@gabarit/core/schemas/geometry';
import { LIGHT_THEME } from '../../../constants/theme';
import type { ExportContext } from '../exportContext';
import { listNamedPoints } from '../exportWording';
import { buildMarkup, type Markup } from '../markup';

const WIDTH_PX = 700;
const HEIGHT_PX = 380;
const PADDING_PX = { x: 64, y: 32 };
const MAX_ZOOM = 17;
/** The line is resampled at about one point per two pixels, whatever its vertex count. */
const LINE_SEGMENT_COUNT = 500;
const DISTANCE_STEPS_KM = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1_000, 2_000];
const MAX_DISTANCE_MARK_COUNT = 10;
const LABEL_OFFSETS_PX: Pixel[] = [
  [34, 0],
  [-34, 0],
  [0, 17],
  [0, -17],
];

const { colors, tones, map } = LIGHT_THEME;
const POINT_COLORS = { start: tones.success.solid, via: tones.brand.solid, end: tones.neutral.solid };

type Pixel = [x: number, y: number];
type Projection = (position: Position) => Pixel;

interface Sketch {
  line: MeasuredLine;
  linePixels: Pixel[];
  project: Projection;
}

/** North up, with the line centered in the sketch. */
function createProjection(coordinates: Position[]): Projection {
  const boundingBox = getBoundingBox(coordinates);
  const zoom = Math.min(
    MAX_ZOOM,
    getFittingZoom(boundingBox, WIDTH_PX - 2 * PADDING_PX.x, HEIGHT_PX - 2 * PADDING_PX.y),
  );
  const [west, south, east, north] = boundingBox;
  const [westX, southY] = projectPosition([west, south], zoom);
  const [eastX, northY] = projectPosition([east, north], zoom);
  return (position) => {
    const [x, y] = projectPosition(position, zoom);
    return [x - (westX + eastX - WIDTH_PX) / 2, (southY + northY + HEIGHT_PX) / 2 - y];
  };
}

/** Puts a text on whichever side of its marker is farthest from the line. */
function renderLabel([markerX, markerY]: Pixel, text: string, { linePixels }: Sketch): Markup {
  const candidates = LABEL_OFFSETS_PX.map(([offsetX, offsetY]) => {
    const [x, y] = [markerX + offsetX, markerY + offsetY];
    // A label is about twice as wide as it is high.
    const clearance = Math.min(...linePixels.map((pixel) => Math.hypot((pixel[0] - x) / 2, pixel[1] - y)));
    return { x, y, clearance };
  });
  const [{ x, y }] = candidates.sort((left, right) => right.clearance - left.clearance);
  return buildMarkup`<text x="${x}" y="${y}" dy="4" stroke="${colors.surface}" stroke-width="3" paint-order="stroke">${text}</text>`;
}

/** Kilometer marks give the scale, and locate each table row on the sketch. */
function renderDistanceMarks(sketch: Sketch, { formatter }: ExportContext): Markup[] {
  const { line, project } = sketch;
  const lengthKm = line.lengthM / 1_000;
  const stepKm = DISTANCE_STEPS_KM.find((step) => lengthKm / step <= MAX_DISTANCE_MARK_COUNT) ?? lengthKm;
  // The last mark stays half a step from the end's label.
  return Array.from({ length: Math.round(lengthKm / stepKm) - 1 }, (_, index) => {
    const distanceKm = (index + 1) * stepKm;
    const [x, y] = project(getPositionAlong(line, distanceKm * 1_000));
    const label = renderLabel([x, y], `km ${formatter.formatNumber(distanceKm)}`, sketch);
    return buildMarkup`<circle cx="${x}" cy="${y}" r="3" fill="${colors.surface}" stroke="${colors.text}"/>${label}`;
  });
}

/** A triangle for a tight margin, under a crossed disc for a conflict. */
function renderConflicts({ project }: Sketch, { check }: ExportContext): Markup[] {
  const listPixels = (severity: 'red' | 'amber'): Pixel[] =>
    check.structures
      .filter((structure) => structure.severity === severity)
      .map(({ location }) => project(location.coordinates));
  return [
    ...listPixels('amber').map(
      ([x, y]) =>
        buildMarkup`<path d="M${x} ${y - 8}l8 14h-16z" fill="${tones.warning.solid}" stroke="${colors.text}"/>`,
    ),
    ...listPixels('red').map(
      ([x, y]) => buildMarkup`<g stroke="${tones.error.onSolid}" stroke-width="1.6">
        <circle cx="${x}" cy="${y}" r="8" fill="${tones.error.solid}"/><path d="M${x - 3} ${y - 3}l6 6m0-6-6 6"/></g>`,
    ),
  ];
}

function renderPoints(sketch: Sketch, context: ExportContext): Markup[] {
  return listNamedPoints(context).map((point) => {
    const [x, y] = sketch.project(toPosition(point));
    const label =
      point.kind === 'via'
        ? buildMarkup`<text x="${x}" y="${y}" dy="4" fill="${colors.surface}">${point.viaNumber}</text>`
        : renderLabel([x, y], context.t(`editor.pointKinds.${point.kind}`), sketch);
    return buildMarkup`<circle cx="${x}" cy="${y}" r="9" fill="${POINT_COLORS[point.kind]}" stroke="${colors.surface}" stroke-width="2"/>${label}`;
  });
}

export function renderRouteSketch(context: ExportContext): Markup {
  const line = measureLine(context.geometry.coordinates);
  const project = createProjection(context.geometry.coordinates);
  const linePixels = Array.from({ length: LINE_SEGMENT_COUNT + 1 }, (_, index) =>
    project(getPositionAlong(line, (line.lengthM * index) / LINE_SEGMENT_COUNT)),
  );
  const sketch: Sketch = { line, linePixels, project };

  return buildMarkup`<svg class="sketch" viewBox="0 0 ${WIDTH_PX} ${HEIGHT_PX}" font-size="11" font-weight="600" text-anchor="middle" stroke-linejoin="round">
    <path d="M22 28l6 18-6-4-6 4z" fill="${tones.neutral.solid}"/><text x="22" y="23">N</text>
    <polyline points="${linePixels.join(' ')}" fill="none" stroke="${map.route}" stroke-width="4"/>
    ${renderDistanceMarks(sketch, context)}
    ${renderPoints(sketch, context)}
    ${renderConflicts(sketch, context)}
  </svg>`;
}
