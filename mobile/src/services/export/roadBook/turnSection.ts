import { compareRouteOrder } from '@gabarit/core/routes/routeOrder';
import type { Maneuver } from '@gabarit/core/schemas/routePlan';
import { drawManeuver } from '../../../components/guidance/maneuverDrawing';
import { getStructureTitle } from '../../../components/structures/structureDisplay';
import { describeInstruction } from '../../guidance/wording/maneuverWording';
import { capitalizeText, joinParts } from '../../guidance/wording/spokenQuantities';
import type { ExportContext } from '../exportContext';
import { buildMarkup, type Markup } from '../markup';
import { isConflict, renderLimits } from './hazardSections';
import { formatKm, renderTableSection, renderTitledText } from './layout';

function renderArrow(maneuver: Maneuver): Markup {
  if (maneuver.type === 'via' || maneuver.type === 'arrive') return buildMarkup`<circle cx="24" cy="24" r="12"/>`;
  const { arrow, otherRoads } = drawManeuver(maneuver);
  return buildMarkup`${otherRoads && buildMarkup`<path d="${otherRoads}" stroke-opacity="0.35"/>`}<path d="${arrow}"/>`;
}

function renderInstruction(maneuver: Maneuver, { t }: ExportContext): Markup {
  const { roadNumber, roadName, destination } = maneuver;
  const road = joinParts([roadNumber, roadName, destination && t('voice.maneuvers.toward', { destination })], ' · ');
  const text = renderTitledText(capitalizeText(describeInstruction(maneuver, t)), road);
  return buildMarkup`<div class="entry"><svg class="arrow" viewBox="0 0 48 48">${renderArrow(maneuver)}</svg><div>${text}</div></div>`;
}

/** Conflicts are repeated between the turns, because this is the page that is open while driving. */
export function renderTurns(context: ExportContext): Markup {
  const { route, check, t, formatter } = context;
  const turns = route.maneuvers.map((maneuver, index) => {
    const nextManeuver = route.maneuvers.at(index + 1);
    return {
      distanceAlongM: maneuver.distanceAlongM,
      instruction: renderInstruction(maneuver, context),
      nextDistance: nextManeuver && formatter.formatDistance(nextManeuver.distanceAlongM - maneuver.distanceAlongM),
    };
  });
  const conflicts = check.structures.filter(isConflict).map((structure) => ({
    distanceAlongM: structure.distanceAlongM,
    instruction: buildMarkup`<div class="reminder">${getStructureTitle(structure, t)}${renderLimits(structure, context)[0]}</div>`,
    nextDistance: undefined,
  }));
  const rows = [...turns, ...conflicts]
    .sort(compareRouteOrder)
    .map(({ distanceAlongM, ...columns }) => ({ km: formatKm(distanceAlongM, context), ...columns }));
  return renderTableSection(t('roadBook.sections.turns'), rows, context);
}
