import { offsetPosition } from '@gabarit/core/geometry/distance';
import { limitsSchema } from '@gabarit/core/schemas/structure';
import { TEST_CONVOY } from '@gabarit/core/testing/builders';
import { checkGeometry } from '../../src/check/checkGeometry';
import { buildStructureTable } from '../../src/graph/structureTable';
import { buildOverlay } from '../../src/matching/buildOverlay';
import { buildGraphFromAsciiMap } from './asciiMap';

/** IGN's geometry never coincides with OSM's: every IGN record lies this far east and north of its nodes. */
const IGN_SHIFT_M = 1.5;

function buildIgnData({ teSections = [], teStructures = [], roadLimits = [] }, listPositions) {
  const sourceUpdatedAt = '2026-09-15';
  return {
    teSections: teSections.map(({ nodes, ...overrides }, index) => ({
      ...{ id: `T${index}`, category: 'TE72', roadName: 'D1', prescriptionIds: [], sourceUpdatedAt },
      coordinates: listPositions(nodes, IGN_SHIFT_M),
      ...overrides,
    })),
    teStructures: teStructures.map(({ node = '', ...overrides }, index) => ({
      ...{ id: `F${index}`, type: 'underpass', subtype: null, name: null, roadName: null, sourceUpdatedAt },
      prescriptionIds: [],
      position: listPositions(node, IGN_SHIFT_M)[0],
      limits: limitsSchema.parse(overrides),
      ...overrides,
    })),
    roadLimits: roadLimits.map(({ nodes, ...overrides }, index) => ({
      ...{ id: `R${index}`, roadNumber: null, roadName: null, level: 0, isOneWay: false, sourceUpdatedAt },
      coordinates: listPositions(nodes, IGN_SHIFT_M),
      limits: limitsSchema.parse(overrides),
      ...overrides,
    })),
  };
}

/** An ASCII map with IGN records, which name their geometry by the map's nodes as its ways do. */
export async function buildCheckedMap(definition) {
  const { base, positions } = await buildGraphFromAsciiMap(definition);
  const listPositions = (nodes, shiftM) => [...nodes].map((node) => offsetPosition(positions[node], shiftM, shiftM));
  const overlay = buildOverlay(base, buildIgnData(definition, listPositions));
  const snapshot = { ...overlay, graph: base.graph, structures: buildStructureTable(base.graph, overlay.structures) };
  return {
    base,
    overlay,
    snapshot,
    positions,
    structures: overlay.structures.map(({ structure }) => structure),
    /** Checks the line through `nodes`. With `shiftM` it no longer repeats the graph's vertices. */
    checkRoute: (nodes, { shiftM = 0, convoy = TEST_CONVOY } = {}) =>
      checkGeometry(snapshot, listPositions(nodes, shiftM), convoy),
  };
}
