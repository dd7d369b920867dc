import type { Structure } from '@gabarit/core/schemas/structure';

type OptionalField = 'isBelowSigningHeight' | 'laneHeightsM' | 'exemption' | 'prescriptionIds';

export type StructureRow = Omit<Structure, OptionalField> & { optionalFields: Pick<Structure, OptionalField> };

/** The columns of a `Measurement`, for a query on `latest_measurements`. */
export const MEASUREMENT_COLUMNS = `
  id, report_id AS "reportId", dimension, value_m AS "valueM", method, measured_at AS "measuredAt"`;

/** The columns of a `Prescription`. */
export const PRESCRIPTION_COLUMNS = `
  id, kind, authority, text, max_height_m AS "maxHeightM", max_width_m AS "maxWidthM",
  valid_from AS "validFrom", valid_until AS "validUntil"`;

/** The columns of a `StructureRow`, latest measurements included, for a query on `structures`. */
export const STRUCTURE_COLUMNS = `
  id, type, subtype, name, road_name AS "roadName", ST_AsGeoJSON(location)::json AS location,
  max_height_m AS "maxHeightM", max_width_m AS "maxWidthM", max_length_m AS "maxLengthM",
  max_weight_t AS "maxWeightT", max_axle_load_t AS "maxAxleLoadT", source, sources, updated_at AS "updatedAt",
  (SELECT coalesce(json_agg(measurement), '[]')
   FROM (SELECT ${MEASUREMENT_COLUMNS} FROM latest_measurements WHERE structure_id = structures.id) AS measurement
  ) AS measurements,
  json_strip_nulls(json_build_object(
    'isBelowSigningHeight', nullif(is_below_signing_height, false), 'laneHeightsM', lane_heights_m,
    'exemption', exemption, 'prescriptionIds', nullif(prescription_ids, '{}'))) AS "optionalFields"`;

export function toStructure<Row extends StructureRow>({ optionalFields, ...row }: Row): Omit<Row, 'optionalFields'> {
  return { ...row, ...optionalFields };
}
