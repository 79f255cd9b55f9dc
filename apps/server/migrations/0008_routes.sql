create table routes (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  date date not null,
  created_at timestamptz not null
);
create index on routes (user_id, date, id);

create table route_stops (
  route_id uuid not null references routes on delete cascade,
  sort_index integer not null,
  place_id uuid not null references places,
  -- Istanbul time. A start before the previous stop's start falls after midnight.
  start_time time not null,
  minutes integer not null check (minutes > 0),
  primary key (route_id, sort_index)
);
create index on route_stops (place_id);

-- What a request to the assistant can ask of a place. One index over all of it finds any combination.
create function list_place_facts(
  category text, cuisines text[], tags text[], amenities text[], open_minutes int4multirange
) returns text[]
language sql immutable parallel safe
return category || cuisines || tags || amenities || case when not isempty(open_minutes) then array['hours'] end;

create index places_facts_index on places
using gin (list_place_facts(category, cuisines, tags, amenities, open_minutes), area_keys) with (fastupdate = off)
where not is_archived;

-- The planner recognises a chain by counting the places that share a name.
create index places_name_index on places (name) where not is_archived;
