-- Formats an instant inside a JSON value as the API does.
create function format_instant(instant timestamptz) returns text
language sql stable parallel safe
return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Projects a position onto the plane that touches the globe at Istanbul's centre, in metres. Within 100 km the
-- distance between two projected points is within 0.02% of the great-circle distance.
create function project_position(lat double precision, lng double precision) returns point
language sql immutable parallel safe
return point(
  6371000 * cosd(lat) * sind(lng - 28.9784),
  6371000 * (cosd(41.0082) * sind(lat) - sind(41.0082) * cosd(lat) * cosd(lng - 28.9784))
);

-- The columns that filter and rank come first, because PostgreSQL decodes a row from its start.
create table places (
  id uuid primary key,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  projected_position point not null generated always as (project_position(lat, lng)) stored,
  rating_sum integer not null default 0,
  rating_count integer not null default 0 check (rating_count >= 0),
  -- Bayesian average in thousandths of a star, with a prior of five 3-star reviews.
  rating_score integer not null generated always as ((rating_sum + 15)::bigint * 1000 / (rating_count + 5)) stored,
  prominence_score integer not null,
  is_archived boolean not null default false,
  is_menu_enabled boolean not null default false,
  is_reservation_enabled boolean not null default false,
  is_occupancy_enabled boolean not null default false,
  category text not null,
  -- The sorted union of assigned_tags and reviewer_tags, set by derive_place_columns.
  tags text[] not null,
  cuisines text[] not null,
  amenities text[] not null,
  -- Minutes since Sunday 00:00 in Istanbul, derived from hours on write.
  open_minutes int4multirange not null,
  -- district and area_names, folded and without spaces.
  district_key text not null,
  area_keys text[] not null,
  landmass text not null,
  occupancy_level text check (occupancy_level in ('low', 'moderate', 'busy', 'full')),
  occupancy_updated_at timestamptz,
  -- The fields that lists return, serialised once per write by derive_place_columns.
  summary json not null,
  name text not null,
  english_name text,
  aliases text[] not null,
  description text,
  english_description text,
  address text,
  phone text,
  website text,
  radius_meters integer not null check (radius_meters between 0 and 1000),
  district text not null,
  neighbourhood text,
  -- Every area that contains the place: its district, its neighbourhood and informal quarters such as Moda.
  area_names text[] not null,
  -- Tags from the import rules or the venue's staff.
  assigned_tags text[] not null,
  -- Tags that at least two reviewers picked.
  reviewer_tags text[] not null default '{}',
  hours jsonb not null,
  transit jsonb not null default '[]',
  cover_photo jsonb,
  menu_updated_at timestamptz,
  -- Names of the PlaceRecord fields that a person edited; an import leaves them unchanged.
  edited_fields text[] not null default '{}',
  constraint places_reservation_requires_hours check (not is_reservation_enabled or hours <> '[]')
)
-- Keeps summary uncompressed and inside the row.
with (toast_tuple_target = 8160);

-- Each order of the place list has an index for each filter that can exclude most of the city, so that a page reads
-- few more rows than it returns.
create extension if not exists btree_gist;
create index on places using gist (projected_position) where not is_archived;
create index on places using gist (category, projected_position) where not is_archived;
create index on places using gist (district_key, projected_position) where not is_archived;
create index on places using gist (projected_position) where not is_archived and not isempty(open_minutes);
create index on places using gist (projected_position) where not is_archived and is_occupancy_enabled;

create index on places (rating_score, prominence_score, id) where not is_archived;
create index on places (category, rating_score, prominence_score, id) where not is_archived;
create index on places (district_key, rating_score, prominence_score, id, category) where not is_archived;
create index on places (rating_score, prominence_score, id) where not is_archived and not isempty(open_minutes);
create index on places (rating_score, prominence_score, id) where not is_archived and is_occupancy_enabled;

do $$
declare
  amenity text;
begin
  foreach amenity in array '{wifi, parking, valet, outdoor_seating, wheelchair, card_payment, pets}'::text[] loop
    execute format(
      'create index on places using gist (projected_position) where not is_archived and %1$L = any(amenities);
       create index on places (rating_score, prominence_score, id) where not is_archived and %1$L = any(amenities)',
      amenity
    );
  end loop;
end $$;

-- Venues that take reservations are few, so their filter reads them all.
create index on places (id) where is_reservation_enabled;

create index on places (prominence_score desc, id) where not is_archived;
create index on places (category, tags, prominence_score desc, id) where not is_archived;
create index on places using gin (area_keys) with (fastupdate = off) where not is_archived;

create function derive_place_columns() returns trigger
language plpgsql as $$
begin
  new.tags := array(select distinct unnest(new.assigned_tags || new.reviewer_tags) order by 1);
  select to_json(summary) into new.summary
  from (
    select new.id, new.category, new.name, new.english_name as "englishName", new.lat, new.lng, new.district,
           new.neighbourhood, new.landmass, new.tags, new.cuisines, new.amenities, new.hours,
           coalesce(round(new.rating_sum::numeric / nullif(new.rating_count, 0), 2), 0) as "ratingAvg",
           new.rating_count as "ratingCount",
           json_build_object(
             'menu', new.is_menu_enabled,
             'reservation', new.is_reservation_enabled,
             'occupancy', new.is_occupancy_enabled
           ) as features,
           case when new.is_occupancy_enabled and new.occupancy_level is not null then
             json_build_object('level', new.occupancy_level, 'updatedAt', format_instant(new.occupancy_updated_at))
           end as occupancy,
           new.cover_photo as "coverPhoto"
  ) as summary;
  return new;
end $$;

create trigger derive_place_columns before insert or update on places
for each row execute function derive_place_columns();

create table menu_items (
  id uuid primary key default gen_random_uuid(),
  place_id uuid not null references places,
  sort_index integer not null,
  category text not null,
  name text not null,
  description text,
  price_try numeric(9, 2) not null check (price_try >= 0),
  -- Null means not declared; an empty array means none declared.
  allergens text[],
  unique (place_id, sort_index)
);
