-- One narrow row per listed place, so that a search filters and ranks its matches without reading places.
create table search_documents (
  place_id uuid primary key references places,
  projected_position point not null,
  prominence_score integer not null,
  lexemes tsvector not null,
  category text not null,
  district_key text not null,
  amenities text[] not null,
  open_minutes int4multirange not null,
  is_occupancy_enabled boolean not null
);
-- Without a pending list, reads after an import do not wait for a vacuum to become fast.
create index on search_documents using gin (lexemes) with (fastupdate = off);
-- About a tenth of the city. A broad search reads these places first.
create index on search_documents using gin (lexemes) with (fastupdate = off) where prominence_score >= 10;
-- For open now, since few places have known hours.
create index on search_documents using gin (lexemes) with (fastupdate = off) where not isempty(open_minutes);
create index on search_documents using gin (lexemes) with (fastupdate = off)
where not isempty(open_minutes) and prominence_score >= 10;

-- The spelling dictionary. Each word of a name is stored under itself and under every deletion of one letter, so two
-- words that are one typo apart share a variant.
create table search_spellings (
  variant text collate "C" not null,
  word text collate "C" not null,
  primary key (variant, word)
);
create index on search_spellings (word) where variant = word;

-- Each combination of category and tags that a place has had. The rank score depends on nothing else of a place, so
-- ranking these rows finds the best places without scoring the whole city.
create table place_profiles (
  category text not null,
  tags text[] not null,
  primary key (category, tags)
);

create function track_place_profile() returns trigger
language plpgsql as $$
begin
  insert into place_profiles (category, tags)
  values (new.category, new.tags)
  on conflict do nothing;
  return null;
end $$;

-- Deferred, so that a transaction never waits for a place's row lock while another waits for its new profile.
create constraint trigger track_place_profile after insert or update of category, assigned_tags, reviewer_tags on places
deferrable initially deferred
for each row execute function track_place_profile();

-- Favourites + visited marks + visible reviews. It is a table of its own because an update of places rewrites a wide
-- row and every index on it.
create table place_popularity (
  place_id uuid primary key references places,
  signal_count integer not null,
  -- A copy of places.prominence_score, so that one index holds the whole order.
  prominence_score integer not null
);
create index on place_popularity (signal_count desc, prominence_score desc, place_id) where signal_count > 0;

-- A commit that changes many counters holds this advisory lock exclusively, and a commit with one signal shares it. So
-- commits cannot deadlock on counter rows, and no signal is counted under a category that is being changed.
create function get_counter_lock_key() returns bigint
language sql stable
return 'place_popularity'::regclass::bigint;

-- The sum of a user's signal weights in a category, before the rank score clamps it.
create table category_affinities (
  user_id uuid not null references users on delete cascade,
  category text not null,
  affinity double precision not null,
  primary key (user_id, category)
);

-- A row's weight in its user's category affinity, or null for a row that is not a signal.
create function get_signal_weight(user_place user_places) returns double precision
language sql immutable parallel safe
return case (user_place).relation when 'favourite' then 0.5 when 'visited' then 0.25 end;

create function get_signal_weight(review reviews) returns double precision
language sql immutable parallel safe
return case when (review).status = 'visible' then ((review).stars - 3) * 0.25 end;

-- Adds a signal to the counters (delta = 1) or subtracts it (delta = -1). Being strict, it skips a null weight.
create function adjust_signal_counters(signal_user_id uuid, signal_place_id uuid, weight double precision, delta integer)
returns void
language plpgsql strict as $$
begin
  if exists (select from users where id = signal_user_id) then
    perform pg_advisory_xact_lock_shared(get_counter_lock_key());
  else
    -- The account is being deleted, with all of its signals.
    perform pg_advisory_xact_lock(get_counter_lock_key());
  end if;

  insert into category_affinities (user_id, category, affinity)
  select users.id, places.category, delta * weight
  from users, places
  where users.id = signal_user_id
    and places.id = signal_place_id
  on conflict (user_id, category) do update
  set affinity = category_affinities.affinity + excluded.affinity;

  if delta > 0 then
    insert into place_popularity (place_id, signal_count, prominence_score)
    select id, 1, prominence_score
    from places
    where id = signal_place_id
    on conflict (place_id) do update
    set signal_count = place_popularity.signal_count + 1;
  else
    update place_popularity
    set signal_count = signal_count - 1
    where place_id = signal_place_id;
  end if;
end $$;

create function track_signal() returns trigger
language plpgsql as $$
begin
  if tg_op <> 'INSERT' then
    perform adjust_signal_counters(old.user_id, old.place_id, get_signal_weight(old), -1);
  end if;
  if tg_op <> 'DELETE' then
    perform adjust_signal_counters(new.user_id, new.place_id, get_signal_weight(new), 1);
  end if;
  return null;
end $$;

-- Deferred, so that the counters are the last rows that any transaction locks.
create constraint trigger track_signal after insert or delete on user_places
deferrable initially deferred
for each row execute function track_signal();

create constraint trigger track_signal after insert or delete or update of status, stars on reviews
deferrable initially deferred
for each row execute function track_signal();

create function copy_prominence_score() returns trigger
language plpgsql as $$
begin
  perform pg_advisory_xact_lock(get_counter_lock_key());
  update place_popularity
  set prominence_score = new.prominence_score
  where place_id = new.id;
  return null;
end $$;

create constraint trigger copy_prominence_score after update of prominence_score on places
deferrable initially deferred
for each row when (old.prominence_score <> new.prominence_score) execute function copy_prominence_score();

create function move_category_affinities() returns trigger
language plpgsql as $$
begin
  perform pg_advisory_xact_lock(get_counter_lock_key());
  insert into category_affinities (user_id, category, affinity)
  select signals.user_id, changes.category, sum(changes.delta * signals.weight)
  from (
    select user_id, get_signal_weight(user_places) as weight from user_places where place_id = new.id
    union all
    select user_id, get_signal_weight(reviews) from reviews where place_id = new.id
  ) as signals
  -- Only a deletion locks a user against key share, and it may be waiting for the advisory lock.
  cross join lateral (select from users where id = signals.user_id for key share skip locked) as remaining_user
  cross join (values (old.category, -1), (new.category, 1)) as changes (category, delta)
  where signals.weight is not null
  group by signals.user_id, changes.category
  order by signals.user_id, changes.category
  on conflict (user_id, category) do update
  set affinity = category_affinities.affinity + excluded.affinity;
  return null;
end $$;

create constraint trigger move_category_affinities after update of category on places
deferrable initially deferred
for each row when (old.category <> new.category) execute function move_category_affinities();
