create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  display_name text not null default '' check (char_length(display_name) <= 80),
  locale text not null check (locale in ('tr', 'en')),
  taste_tags text[] not null default '{}',
  -- kind:value strings, such as tag:lively or area:Taksim.
  disliked_tags text[] not null default '{}',
  notification_settings jsonb not null
    default '{"reservationUpdates": true, "reservationReminders": true, "codeReminders": true}',
  created_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  last_used_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (last_used_at);

-- One row per mail that asks its reader to prove control of the address, by the link's token or by the typed code.
create table email_challenges (
  token_hash bytea primary key,
  code_hash bytea not null,
  email text not null,
  purpose text not null check (purpose in ('signIn', 'accountDeletion')),
  attempt_count integer not null default 0,
  expires_at timestamptz not null
);
create index on email_challenges (email);
create index on email_challenges (expires_at);

create table apple_nonces (
  nonce_hash bytea primary key,
  expires_at timestamptz not null
);
create index on apple_nonces (expires_at);

create table apple_identities (
  subject text primary key,
  user_id uuid not null references users on delete cascade,
  -- Not hashed, because revocation sends it back. Apple accepts it only with a secret signed by the server's key.
  refresh_token text not null
);
create index on apple_identities (user_id);

create table user_places (
  user_id uuid not null references users on delete cascade,
  place_id uuid not null references places,
  relation text not null check (relation in ('favourite', 'visited', 'disliked')),
  created_at timestamptz not null,
  primary key (user_id, relation, place_id)
);
create index on user_places (place_id);
create index on user_places (user_id, relation, created_at, place_id);

-- Roles are keyed by address, so that they can be granted before the account exists.
create table operators (email text primary key);

create table place_staff (
  place_id uuid not null references places,
  email text not null,
  primary key (place_id, email)
);
create index on place_staff (email);
