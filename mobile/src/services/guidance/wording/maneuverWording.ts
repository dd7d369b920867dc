import type { ManeuverPrompt } from '@gabarit/core/guidance/guidanceEvent';
import type { Maneuver, TurnDirection } from '@gabarit/core/schemas/routePlan';
import type { TFunction } from 'i18next';
import { describeAhead, describeDistance, joinParts, type Wording } from './spokenQuantities';

const EXIT_ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'] as const;

export const TURN_SIDES: Record<TurnDirection, 'left' | 'straight' | 'right'> = {
  sharpLeft: 'left',
  left: 'left',
  slightLeft: 'left',
  straight: 'straight',
  slightRight: 'right',
  right: 'right',
  sharpRight: 'right',
};

function describeRoundabout(exitNumber: number | undefined, t: TFunction): string {
  if (exitNumber === undefined) return t('voice.maneuvers.enterRoundabout');
  const ordinal = EXIT_ORDINALS.at(exitNumber - 1);
  return ordinal
    ? t('voice.maneuvers.roundabout', { ordinal: t(`voice.ordinals.${ordinal}`) })
    : t('voice.maneuvers.roundaboutByNumber', { exitNumber });
}

/** The instruction without its road, in lower case: "turn right". */
export function describeInstruction(
  { type, direction = 'straight', exitNumber, viaNumber }: Maneuver,
  t: TFunction,
): string {
  switch (type) {
    case 'depart':
    case 'turn':
      return t(`voice.maneuvers.turn.${direction}`);
    case 'fork':
    case 'onRamp':
    case 'offRamp':
      return t(`voice.maneuvers.${type}.${TURN_SIDES[direction]}`);
    case 'roundabout':
      return describeRoundabout(exitNumber, t);
    case 'via':
      return t('voice.maneuvers.via', { viaNumber });
    default:
      return t(`voice.maneuvers.${type}`);
  }
}

/** The first of a sign's numbers or towns, without the superscripts that speech engines skip, as in "Sᵗ Dié". */
function getFirstItem(list: string | undefined): string | undefined {
  return list?.split(/[;,]/)[0].normalize('NFKC');
}

/** "turn right onto the D 67". A road's name follows a pause instead, since its gender is unknown. */
function describeInstructionWithRoad(maneuver: Maneuver, t: TFunction): string {
  const { type, roadName } = maneuver;
  const instruction = describeInstruction(maneuver, t);
  const roadNumber = getFirstItem(maneuver.roadNumber);
  if (type === 'via' || type === 'arrive') return instruction;
  if (!roadNumber) return joinParts([instruction, roadName], ', ');
  const road = t(`voice.roads.${/^[AE]/.test(roadNumber) ? 'startingWithVowel' : 'other'}`, { roadNumber });
  const leadsToRoad = type === 'roundabout' || type === 'onRamp' || type === 'offRamp';
  return t(leadsToRoad ? 'voice.roads.toward' : 'voice.roads.onto', { instruction, road });
}

/** The signs "Toutes directions" and "Autres directions" are read as they are. */
function describeDestination(destination: string, t: TFunction): string {
  return /directions$/i.test(destination) ? destination : t('voice.maneuvers.toward', { destination });
}

export function describeManeuverPrompt(
  { stage, maneuver, chainedManeuver }: ManeuverPrompt,
  distanceM: number,
  wording: Wording,
): string {
  const { t } = wording;
  if (stage === 'continue') return t('voice.maneuvers.continue', { distance: describeDistance(distanceM, wording) });
  const destination = getFirstItem(maneuver.destination);
  const parts = [
    describeInstructionWithRoad(maneuver, t),
    destination && describeDestination(destination, t),
    chainedManeuver && t('voice.maneuvers.then', { instruction: describeInstruction(chainedManeuver, t) }),
  ];
  // The last prompt states its distance too: a convoy that turns one street early cannot back out.
  return describeAhead(joinParts(parts, ', '), maneuver.type === 'via' ? 0 : distanceM, wording);
}
