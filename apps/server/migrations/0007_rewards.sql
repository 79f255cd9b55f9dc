create table campaigns (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  reward_text text not null,
  cost_points integer not null check (cost_points > 0),
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at >= starts_at),
  code_ttl_hours integer not null check (code_ttl_hours > 0),
  daily_quota_per_venue integer not null check (daily_quota_per_venue > 0)
);
create index on campaigns (ends_at, id);

create table campaign_venues (
  campaign_id uuid not null references campaigns,
  place_id uuid not null references places,
  -- A copy from places, so that ordering campaigns by distance reads no place. Null while the place is archived.
  projected_position point,
  primary key (campaign_id, place_id)
);
create index on campaign_venues (place_id);

create function copy_venue_position() returns trigger
language plpgsql as $$
begin
  update campaign_venues
  set projected_position = case when not new.is_archived then new.projected_position end
  where place_id = new.id;
  return null;
end $$;

create trigger copy_venue_position after update of lat, lng, is_archived on places
for each row when ((old.lat, old.lng, old.is_archived) <> (new.lat, new.lng, new.is_archived))
execute function copy_venue_position();

-- Separate from codes, so that a redemption counts toward its day's quota after its user is deleted.
create table redemption_counts (
  campaign_id uuid not null,
  place_id uuid not null,
  date date not null,
  redemption_count integer not null,
  primary key (campaign_id, place_id, date),
  foreign key (campaign_id, place_id) references campaign_venues
);

create table codes (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  campaign_id uuid not null references campaigns,
  value text not null unique,
  held_points integer not null check (held_points > 0),
  status text not null default 'active' check (status in ('active', 'redeemed', 'expired', 'cancelled')),
  created_at timestamptz not null,
  expires_at timestamptz not null,
  -- When the expiry reminder is due; null once it is sent, or when there is none.
  remind_at timestamptz,
  redeemed_at timestamptz,
  redeemed_place_id uuid references places,
  check ((status = 'redeemed') = (redeemed_place_id is not null))
);
create unique index codes_one_active_per_campaign on codes (user_id, campaign_id) where status = 'active';
create index on codes (user_id, created_at, id);
create index on codes (expires_at) where status = 'active';
create index on codes (remind_at) where status = 'active';
create index on codes (campaign_id);
create index on codes (redeemed_place_id);

create table point_transactions (
  -- Sequential, so that rows written in the same instant keep their order.
  id bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  type text not null check (
    type in ('review', 'verifiedBonus', 'reviewReversal', 'reservation', 'streak', 'codeHold', 'codeRelease', 'codeSpend')
  ),
  amount integer not null,
  -- The id of the review, reservation or code, or the date of a streak day.
  source_id text not null,
  campaign_id uuid references campaigns,
  place_id uuid references places,
  created_at timestamptz not null,
  primary key (user_id, id),
  constraint point_transactions_once_per_source unique (user_id, source_id, type)
);
create index on point_transactions (campaign_id) where campaign_id is not null;
create index on point_transactions (place_id) where place_id is not null;

-- Running sums of point_transactions, written in the same transaction as each row.
create table point_balances (
  user_id uuid primary key references users on delete cascade,
  available_points integer not null,
  lifetime_points integer not null
);

-- A user has no row until the first visit after the sign-up day.
create table streaks (
  user_id uuid primary key references users on delete cascade,
  day_count integer not null check (day_count > 0),
  last_day date not null
);

-- One row per place and Istanbul date with a location verification or a completed reservation.
create table place_visits (
  user_id uuid not null references users on delete cascade,
  place_id uuid not null references places,
  date date not null,
  primary key (user_id, date, place_id)
);
create index on place_visits (place_id);

create table badges (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  key text not null,
  earned_at timestamptz not null,
  unique (user_id, key)
);
