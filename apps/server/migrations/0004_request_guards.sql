-- A key lasts as long as its account, because a draft on the phone keeps its key for any length of time.
create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  operation text not null,
  key text not null,
  record_id uuid not null,
  primary key (user_id, operation, key)
);

create table rate_limits (
  key text primary key,
  use_count integer not null,
  expires_at timestamptz not null
);
create index on rate_limits (expires_at);
