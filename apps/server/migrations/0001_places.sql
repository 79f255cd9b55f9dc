create table places (
  id uuid primary key,
  category text not null,
  name text not null,
  english_name text,
  aliases text[] not null,
  description text,
  english_description text,
  address text,
  phone text,
  website text,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  radius_meters integer not null check (radius_meters between 0 and 1000),
  district text not null,
  neighbourhood text,
  -- Every area that contains the place: its district, its neighbourhood and informal quarters such as Moda.
  area_names text[] not null,
  landmass text not null,
  cuisines text[] not null,
  amenities text[] not null,
  -- Tags from the import rules or the venue's staff.
  assigned_tags text[] not null,
  -- Tags that at least two reviewers picked.
  reviewer_tags text[] not null default '{}',
  hours jsonb not null,
  -- Minutes since Sunday 00:00 in Istanbul, derived from hours on write.
  open_minutes int4multirange not null,
  prominence_score integer not null,
  transit jsonb not null default '[]',
  cover_photo jsonb,
  is_menu_enabled boolean not null default false,
  is_reservation_enabled boolean not null default false,
  is_occupancy_enabled boolean not null default false,
  occupancy_level text check (occupancy_level in ('low', 'moderate', 'busy', 'full')),
  occupancy_updated_at timestamptz,
  menu_updated_at timestamptz,
  rating_sum integer not null default 0,
  rating_count integer not null default 0 check (rating_count >= 0),
  -- Names of the PlaceRecord fields that a person edited; an import leaves them unchanged.
  edited_fields text[] not null default '{}',
  is_archived boolean not null default false,
  constraint places_reservation_requires_hours check (not is_reservation_enabled or hours <> '[]')
);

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

-- Formats an instant inside a JSON value as the API does.
create function format_instant(instant timestamptz) returns text
language sql stable parallel safe
return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
