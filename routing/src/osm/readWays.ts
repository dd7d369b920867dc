import { NumberList } from '../graph/NumberList';
import { RecordInterner } from '../graph/RecordInterner';
import { buildRecordTable, type RecordTable } from '../graph/recordTable';
import type { RoadLabel } from '../graph/roadGraph';
import type { OsmWay } from './osmElement';
import { readPbf } from './readPbf';
import { isBridgeDeck, parseLayer } from './tags/parseLevel';
import { isUnreadable, listLimitTags } from './tags/parseLimits';
import { parseRoadAttributes, parseRoadClass, parseRoadLabel, type RoadAttributes } from './tags/parseRoad';
import { parseTurnRestriction, type TurnRestriction } from './tags/parseTurnRestriction';

export interface BridgeDeck {
  wayId: number;
  layer: number;
  nodeIds: number[];
}

/** The drivable ways of a file as columns, with its bridges and turn restrictions. */
export interface OsmWays {
  ids: Float64Array;
  /** The node IDs of `way` are at `firstRefs[way]` to `firstRefs[way + 1]`, exclusive. */
  firstRefs: Uint32Array;
  refs: Float64Array;
  attributeIndexes: Uint32Array;
  attributes: RoadAttributes[];
  labelIndexes: Uint32Array;
  labels: RecordTable<RoadLabel>;
  decks: BridgeDeck[];
  turnRestrictions: TurnRestriction[];
  unreadableLimitCount: number;
  sourceUpdatedAt: string | null;
}

class WayCollector {
  readonly ids = new NumberList(Float64Array);
  readonly firstRefs = new NumberList(Uint32Array);
  readonly refs = new NumberList(Float64Array);
  readonly attributeIndexes = new NumberList(Uint32Array);
  readonly attributes = new RecordInterner<RoadAttributes>();
  readonly labelIndexes = new NumberList(Uint32Array);
  readonly labels = new RecordInterner<RoadLabel>();
  readonly decks: BridgeDeck[] = [];
  unreadableLimitCount = 0;

  addWay({ id, refs, tags }: OsmWay): void {
    if (!tags || refs.length < 2) return;
    if (isBridgeDeck(tags)) this.decks.push({ wayId: id, layer: parseLayer(tags), nodeIds: refs });
    const roadClass = parseRoadClass(tags);
    if (!roadClass) return;
    const limitTags = listLimitTags(tags);
    this.ids.push(id);
    this.firstRefs.push(this.refs.length);
    for (const ref of refs) this.refs.push(ref);
    this.attributeIndexes.push(this.attributes.internRecord(parseRoadAttributes(tags, roadClass, limitTags)));
    this.labelIndexes.push(this.labels.internRecord(parseRoadLabel(tags, limitTags)));
    this.unreadableLimitCount += limitTags.filter(isUnreadable).length;
  }
}

/** The first pass over a file. */
export async function readWays(path: string, reportFraction: (fraction: number) => void): Promise<OsmWays> {
  const collector = new WayCollector();
  const turnRestrictions: TurnRestriction[] = [];
  let timestampS = 0;
  await readPbf(
    path,
    (item) => {
      if (item.type === 'way') collector.addWay(item);
      if (item.type === undefined) timestampS = item.osmosis_replication_timestamp;
      const turnRestriction = item.type === 'relation' && parseTurnRestriction(item);
      if (turnRestriction) turnRestrictions.push(turnRestriction);
    },
    reportFraction,
  );
  collector.firstRefs.push(collector.refs.length);
  return {
    ids: collector.ids.toArray(),
    firstRefs: collector.firstRefs.toArray(),
    refs: collector.refs.toArray(),
    attributeIndexes: collector.attributeIndexes.toArray(),
    attributes: collector.attributes.records,
    labelIndexes: collector.labelIndexes.toArray(),
    labels: buildRecordTable(collector.labels.records),
    decks: collector.decks,
    turnRestrictions,
    unreadableLimitCount: collector.unreadableLimitCount,
    sourceUpdatedAt: timestampS > 0 ? new Date(timestampS * 1_000).toISOString().slice(0, 10) : null,
  };
}
