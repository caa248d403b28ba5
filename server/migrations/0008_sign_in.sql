-- Every hash in these tables is an HMAC-SHA-256 under AUTH_SECRET.

create table sign_in_codes (
    email_hash bytea primary key,
    code_hash bytea not null,
    attempt_count integer not null default 0,
    expires_at timestamptz not null
);

-- Fixed-window counters, shared by all replicas.
create table sign_in_counters (
    -- Of the counter's name and an email or client address.
    key_hash bytea primary key,
    count integer not null,
    expires_at timestamptz not null
);
