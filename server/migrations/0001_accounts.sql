create table accounts (
    id uuid primary key default gen_random_uuid(),
    -- Null for a guest.
    email text unique,
    created_at timestamptz not null default now()
);
