create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  operation text not null,
  key text not null,
  record_id uuid not null,
  primary key (user_id, operation, key)
);

-- rate-limiter-flexible defines these columns and their order. expire is in epoch milliseconds.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
create index on rate_limits (expire);
