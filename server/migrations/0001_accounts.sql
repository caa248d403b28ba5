create table accounts (
    id uuid primary key default gen_random_uuid(),
    -- Null for a guest.
    email text unique,
    created_at timestamptz not null default now()
);

create table sessions (
    -- SHA-256 of the bearer token.
    token_hash bytea primary key,
    account_id uuid not null references accounts on delete cascade,
    created_at timestamptz not null default now(),
    expires_at timestamptz not null
);

create index sessions_account_id_idx on sessions (account_id);
