import type { OsmRelation } from '../osmElement';

/** From the most to the least specific. A conditional restriction counts as always in force. */
const RESTRICTION_KEYS = [
  'restriction:hgv',
  'restriction:motor_vehicle',
  'restriction',
  'restriction:hgv:conditional',
  'restriction:conditional',
];
const RELATION_TYPES = ['restriction', 'restriction:hgv'];
const EXEMPTING_VEHICLES = ['hgv', 'motor_vehicle', 'vehicle'];

export interface TurnRestriction {
  kind: 'no' | 'only';
  isUTurn: boolean;
  fromWayIds: number[];
  viaNodeId?: number;
  viaWayIds: number[];
  toWayIds: number[];
}

/** Undefined for a relation that restricts no turn of a heavy vehicle. */
export function parseTurnRestriction({ tags = {}, members }: OsmRelation): TurnRestriction | undefined {
  const value = RESTRICTION_KEYS.map((key) => tags[key]).find(Boolean) ?? '';
  const kind = (['no', 'only'] as const).find((prefix) => value.startsWith(`${prefix}_`));
  const isExempt = tags.except?.split(';').some((vehicle) => EXEMPTING_VEHICLES.includes(vehicle.trim()));
  if (!RELATION_TYPES.includes(tags.type ?? '') || !kind || isExempt || value.includes('on_red')) return undefined;
  const listMemberIds = (role: string, type: string): number[] =>
    members.filter((member) => member.role === role && member.type === type).map((member) => member.ref);
  return {
    kind,
    isUTurn: value.includes('u_turn'),
    fromWayIds: listMemberIds('from', 'way'),
    viaNodeId: listMemberIds('via', 'node').at(0),
    viaWayIds: listMemberIds('via', 'way'),
    toWayIds: listMemberIds('to', 'way'),
  };
}
