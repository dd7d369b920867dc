/** The geometry of a `BoundingBox` passed as a query's first four values. */
export const VIEWPORT = 'ST_MakeEnvelope($1, $2, $3, $4, 4326)';
