-- What the map draws at each zoom. Every import rebuilds these tables from `te_sections` and `structures`.

-- The merged and simplified lines of one network that start in one tile.
CREATE TABLE te_overview_lines (
  zoom integer NOT NULL,
  category text NOT NULL,
  -- Null for the whole network. Otherwise the row repeats the part that exactly these heavier networks also use.
  shared_with text[],
  geometry geometry(MultiLineString, 4326) NOT NULL,
  source_updated_at date
);
CREATE INDEX ON te_overview_lines USING gist (int4range(zoom, zoom, '[]'), geometry);

-- A public structure, or a cluster of them, with the zoom levels at which it has its own pin.
CREATE TABLE structure_pins (
  zooms int4range NOT NULL,
  location geometry(Point, 4326) NOT NULL,
  structure_count integer NOT NULL,
  -- Null for a cluster.
  structure_id uuid
);
CREATE INDEX ON structure_pins USING gist (zooms, location);

-- A search for a rare limit or type reads these instead of every structure in its radius.
CREATE INDEX ON structures (type, max_height_m, max_width_m, max_weight_t) WHERE is_active;
CREATE INDEX ON structures (type, max_width_m, max_weight_t) WHERE is_active;
CREATE INDEX ON structures (type, max_weight_t) WHERE is_active;
