-- Longitudes and latitudes in turn, as little-endian float64. Formatting, checking and compressing them as JSON would
-- take most of an autosave's time.
ALTER TABLE routes ADD COLUMN coordinates bytea;
ALTER TABLE routes ALTER COLUMN coordinates SET STORAGE EXTERNAL;
