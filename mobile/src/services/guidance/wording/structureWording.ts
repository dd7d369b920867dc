import { compareSeverities } from '@gabarit/core/conflicts/severity';
import { isConflict, listDecisiveMargins, type AlertTarget } from '@gabarit/core/guidance/alertTargets';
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
  if (structure.severity === 'unknown') return wording.t('voice.limits.unknown');
  return listDecisiveMargins(structure)
    .map((margin) => describeLimit(margin, wording))
    .join(', ');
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

function describeSubject({ stage, targets }: StructureAlert, progressM: number, wording: Wording): string {
  const { t } = wording;
  if (stage === 'repeat') return describeLimits(targets[0].structure, wording);
  if (targets.length === 1) return describeTarget(targets[0], progressM, wording);
  const structureCount = targets.length;
  if (stage === 'series') {
    const lengthM = targets[structureCount - 1].exitDistanceAlongM - targets[0].distanceAlongM;
    return t('voice.series', { structureCount, distance: describeDistance(lengthM, wording) });
  }
  const descriptions = targets.map((target) => describeTarget(target, progressM, wording));
  return t('voice.group', { structureCount, descriptions: joinParts(descriptions, '; ') });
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
