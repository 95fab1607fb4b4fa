CREATE EXTENSION IF NOT EXISTS cube;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint

-- The functions have SQL-standard bodies, which bind their names at creation. They therefore also work during
-- pg_restore, which runs with an empty search_path.

-- The radius is geolib's, so that SQL and TypeScript measure the same distance.
CREATE FUNCTION to_earth_point(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
  6378137 * cosd(lat) * cosd(lng),
  6378137 * cosd(lat) * sind(lng),
  6378137 * sind(lat)
]);--> statement-breakpoint

-- Minutes since Sunday 00:00.
CREATE FUNCTION to_week_minute(local_time timestamp) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN floor(date_part('epoch', local_time - timestamp '1970-01-04') / 60)::integer % 10080;--> statement-breakpoint

CREATE FUNCTION to_search_text(parts text[]) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(lower(unaccent('unaccent'::regdictionary, array_to_string(parts, ' '))), '''', '');--> statement-breakpoint

-- A LIKE pattern for the words of a query, in order, with the wildcards of the query escaped.
CREATE FUNCTION to_search_pattern(query text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN '%' || regexp_replace(regexp_replace(to_search_text(ARRAY[query]), '[\\%_]', '\\\&', 'g'), '\s+', '%', 'g') || '%';
