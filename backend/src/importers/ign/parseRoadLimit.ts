import type { Limits } from '@gabarit/core/schemas/structure';
import { parseDecimal } from '@gabarit/core/text/parseDecimal';
import type { IgnRoadLimit } from '@gabarit/routing/matching/ignData';
import type { FeatureReader } from './FeatureReader';
import { DEFAULT_AXLE_LOAD_T } from './layers';

/** BD TOPO ranks roads from 1, for national links, to 6. */
const LOCAL_ROAD_IMPORTANCE = 5;

function readLimits(reader: FeatureReader): Limits {
  const maxAxleLoadT = reader.readLimit('restriction_de_poids_par_essieu', 't');
  return {
    maxHeightM: reader.readLimit('restriction_de_hauteur', 'm'),
    maxWidthM: reader.readLimit('restriction_de_largeur', 'm'),
    maxLengthM: reader.readLimit('restriction_de_longueur', 'm'),
    maxWeightT: reader.readLimit('restriction_de_poids_total', 't'),
    maxAxleLoadT: maxAxleLoadT === DEFAULT_AXLE_LOAD_T ? null : maxAxleLoadT,
  };
}

/** Reads a BD TOPO road section. One without a limit, or a path that no motor vehicle can enter, gives no record. */
export function parseRoadLimit(reader: FeatureReader, sourceUpdatedAt: string | null): IgnRoadLimit[] {
  const limits = readLimits(reader);
  if (Object.values(limits).every((limit) => limit === null)) return [];
  if (reader.hasValue('acces_vehicule_leger', 'Physiquement impossible')) return [];
  const id = reader.readRequiredText('cleabs');
  if (!id) return [];

  const isReversed = reader.hasValue('sens_de_circulation', 'Sens inverse');
  return reader.readLines().map((coordinates) => ({
    id,
    roadNumber: reader.readText('cpx_numero'),
    roadName: reader.readText('nom_voie_ban_gauche') ?? reader.readText('nom_collaboratif_gauche'),
    // A ford has the label "Gué ou radier" instead of a number.
    level: Math.trunc(parseDecimal(reader.readText('position_par_rapport_au_sol') ?? '') ?? 0),
    isLocalRoad: Number(reader.readText('importance')) >= LOCAL_ROAD_IMPORTANCE,
    isOneWay: isReversed || reader.hasValue('sens_de_circulation', 'Sens direct'),
    coordinates: isReversed ? coordinates.toReversed() : coordinates,
    limits,
    sourceUpdatedAt,
  }));
}
