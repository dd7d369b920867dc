import { getPositionAlong, measureLine } from '@gabarit/core/geometry/measuredLine';
import type { Position } from '@gabarit/core/schemas/geometry';
import { appendToGroup } from '../graph/grouping';
import type { GraphStructure } from '../graph/placedStructure';
import type { IgnRoadLimit } from './ignData';
import { createIgnStructure, LIMIT_FIELD_NAMES } from './mergedStructure';

export interface OrientedSection {
  section: IgnRoadLimit;
  /** The section is drawn against the forward direction of its group. */
  isReversed: boolean;
}

/** Connected BD TOPO sections with the same limits, which are one structure. */
export interface RoadLimitGroup {
  structure: GraphStructure;
  members: OrientedSection[];
}

/** The keys of a section's start and end. Two sections belong together when they share one. */
function listEndKeys({ coordinates, limits }: IgnRoadLimit): string[] {
  const limitsKey = LIMIT_FIELD_NAMES.map((field) => limits[field]).join();
  const ends = [coordinates[0], coordinates[coordinates.length - 1]];
  return ends.map(([lng, lat]) => `${lng.toFixed(6)},${lat.toFixed(6)},${limitsKey}`);
}

function classifySections(sections: IgnRoadLimit[]): Pick<GraphStructure, 'type' | 'subtype'> {
  const { maxHeightM, maxWidthM, maxWeightT } = sections[0].limits;
  if (sections.some(({ level }) => level < 0)) return { type: 'tunnel', subtype: null };
  if (maxHeightM !== null) return { type: 'other', subtype: 'heightLimit' };
  if (sections.some(({ level }) => level > 0)) return { type: 'bridge', subtype: null };
  return { type: 'other', subtype: maxWidthM !== null && maxWeightT === null ? 'narrowing' : 'trafficOrder' };
}

/** The middle of the first section off the ground, which is the structure itself, or else of the first section. */
function locateSections(sections: IgnRoadLimit[]): Position {
  const line = measureLine((sections.find(({ level }) => level !== 0) ?? sections[0]).coordinates);
  return getPositionAlong(line, line.lengthM / 2);
}

function describeSections(sections: IgnRoadLimit[]): GraphStructure {
  const roadName = sections.map((section) => section.roadNumber ?? section.roadName).find(Boolean) ?? null;
  const description = { ...classifySections(sections), name: null, roadName };
  return createIgnStructure('ignBdTopo', sections[0], description, locateSections(sections));
}

/** A group takes its ID from its lowest section ID, which IGN keeps from one edition to the next. */
export function groupRoadLimits(roadLimits: IgnRoadLimit[]): RoadLimitGroup[] {
  const sectionsByEndKey = new Map<string, IgnRoadLimit[]>();
  for (const section of roadLimits) {
    for (const endKey of listEndKeys(section)) appendToGroup(sectionsByEndKey, endKey, section);
  }

  const remainingSections = new Set(roadLimits);
  const groups: RoadLimitGroup[] = [];
  for (const firstSection of remainingSections) {
    remainingSections.delete(firstSection);
    const members: OrientedSection[] = [{ section: firstSection, isReversed: false }];
    for (const member of members) {
      listEndKeys(member.section).forEach((endKey, endIndex) => {
        for (const section of sectionsByEndKey.get(endKey) ?? []) {
          if (!remainingSections.delete(section)) continue;
          const isOpposed = listEndKeys(section)[endIndex] === endKey;
          members.push({ section, isReversed: member.isReversed !== isOpposed });
        }
      });
    }
    groups.push({ structure: describeSections(members.map(({ section }) => section)), members });
  }
  return groups;
}
