import { compareSeverities } from '@gabarit/core/conflicts/severity';
import {
  hasUnverifiedHeight,
  isConflict,
  listDecisiveMargins,
  resumesLimit,
  type AlertTarget,
} from '@gabarit/core/guidance/alertTargets';
import type { StructureAlert } from '@gabarit/core/guidance/guidanceEvent';
import type { Margin, RouteStructure } from '@gabarit/core/schemas/routeCheck';
import {
  describeAhead,
  describeDistance,
  describeQuantity,
  joinParts,
  toInlineLabel,
  type Wording,
} from './spokenQuantities';

/** A shorter structure is spoken of as a point. */
const MIN_SPOKEN_LENGTH_M = 500;

function describeLimit(
  { dimension, limit, isUpperBound, measurementMethod, failingLanes }: Margin,
  wording: Wording,
): string {
  const { t } = wording;
  const parts = [
    t(`voice.limits.${isUpperBound ? 'heightBelow' : dimension}`, {
      value: describeQuantity(dimension, limit, wording),
    }),
    measurementMethod && t('voice.limits.community'),
    failingLanes && t('voice.limits.lanes', { count: failingLanes.length, lanes: failingLanes.join(', ') }),
  ];
  return joinParts(parts, ' ');
}

export function describeLimits(structure: RouteStructure, wording: Wording): string {
  const limitTexts = listDecisiveMargins(structure).map((margin) => describeLimit(margin, wording));
  return joinParts([...limitTexts, hasUnverifiedHeight(structure) && wording.t('voice.limits.unknown')], ', ');
}

function describeTarget(target: AlertTarget, progressM: number, wording: Wording): string {
  const { t } = wording;
  const { structure } = target;
  const typeLabel = toInlineLabel(t(`common.structureTypes.${structure.subtype ?? structure.type}`), wording);
  const lengthM = target.exitDistanceAlongM - Math.max(progressM, target.distanceAlongM);
  const parts = [
    // The label "height limit" would only repeat the limit that follows it.
    target.isInsideLimit ? t('voice.bridgeOrTunnel') : structure.subtype !== 'heightLimit' && typeLabel,
    describeLimits(structure, wording),
    lengthM >= MIN_SPOKEN_LENGTH_M && t('voice.overLength', { distance: describeDistance(lengthM, wording) }),
  ];
  return joinParts(parts, ', ');
}

/** Joins the stretches of an interrupted limit into one target. */
function mergeResumedLimits(targets: AlertTarget[]): AlertTarget[] {
  const mergedTargets: AlertTarget[] = [];
  for (const target of targets) {
    const previous = mergedTargets.at(-1);
    if (previous && resumesLimit(previous, target)) previous.exitDistanceAlongM = target.exitDistanceAlongM;
    else mergedTargets.push({ ...target });
  }
  return mergedTargets;
}

function describeGroup(targets: AlertTarget[], progressM: number, wording: Wording): string {
  const { t } = wording;
  const structureCount = targets.length;
  const descriptions = targets.map((target) => describeTarget(target, progressM, wording));
  if (structureCount === 1) return descriptions[0];
  const { structure } = targets[0];
  if (structure.type === 'underpass' && new Set(descriptions).size === 1) {
    return t('voice.underpasses', { structureCount, limits: describeLimits(structure, wording) });
  }
  return t('voice.group', { structureCount, descriptions: joinParts(descriptions, '; ') });
}

function describeSubject({ stage, targets }: StructureAlert, progressM: number, wording: Wording): string {
  if (stage === 'repeat') return describeLimits(targets[0].structure, wording);
  if (stage !== 'series' || targets.length === 1) return describeGroup(mergeResumedLimits(targets), progressM, wording);
  const lengthM = targets[targets.length - 1].exitDistanceAlongM - targets[0].distanceAlongM;
  return wording.t('voice.series', { structureCount: targets.length, distance: describeDistance(lengthM, wording) });
}

function describeConvoy(conflicts: RouteStructure[], wording: Wording): string {
  const values = conflicts
    .flatMap(listDecisiveMargins)
    .map(({ dimension, convoyValue }) => describeQuantity(dimension, convoyValue, wording));
  return wording.t('voice.yourConvoy', { values: joinParts(values, ', ') });
}

/** "Danger. In 300 metres, underpass, height 4 metres 30. Your convoy: 4 metres 50." */
export function describeStructureAlert(alert: StructureAlert, progressM: number, wording: Wording): string {
  const { t } = wording;
  const conflicts = alert.targets.map(({ structure }) => structure).filter(isConflict);
  const worstSeverity = conflicts
    .map(({ severity }) => severity)
    .sort(compareSeverities)
    .at(0);
  const sentences = [
    worstSeverity && t(worstSeverity === 'red' ? 'voice.danger' : 'voice.tightMargin'),
    alert.stage === 'update' && t('voice.newMeasurement'),
    describeAhead(describeSubject(alert, progressM, wording), alert.distanceAlongM - progressM, wording),
    worstSeverity && describeConvoy(conflicts, wording),
  ];
  return joinParts(sentences, ' ');
}
