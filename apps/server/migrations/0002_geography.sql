create table areas (
  -- The value in places.area_names. Of several homonyms all but one carry their district: "Cihangir (Avcılar)".
  name text primary key,
  kind text not null check (kind in ('district', 'neighbourhood', 'quarter')),
  -- Folded spellings without spaces; the first is that of name.
  lookup_keys text[] not null,
  district text not null,
  lat double precision not null,
  lng double precision not null,
  landmass text not null,
  -- A GeoJSON MultiPolygon.
  boundary jsonb,
  -- Circles that belong to the area besides its boundary, as [{ lat, lng, radiusMeters }].
  circles jsonb not null,
  -- Encloses boundary and circles; x is the longitude.
  bounding_box box not null,
  place_count integer not null default 0
);
create index on areas using gist (bounding_box);

create table stops (
  -- The data set that the row came from; an import replaces only its own rows.
  source text not null,
  mode text not null,
  name text not null,
  lat double precision not null,
  lng double precision not null,
  landmass text not null
);
create index on stops using gist (point(lng, lat));

-- The last imported version of each OpenStreetMap data set, so that the data sets can arrive in separate runs.
create table osm_elements (
  dataset text not null check (dataset in ('places', 'stops', 'areas')),
  sort_index integer not null,
  element json not null,
  primary key (dataset, sort_index)
);

-- The place that each OpenStreetMap element, such as way/335415778, last belonged to.
create table place_sources (
  osm_id text primary key,
  place_id uuid not null references places
);
create index on place_sources (place_id);
