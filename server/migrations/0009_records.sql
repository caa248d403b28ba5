alter table accounts add column last_change_number bigint not null default 0;

-- Rigs and trips, as phones write them.
create table records (
    account_id uuid not null references accounts on delete cascade,
    kind text not null check (kind in ('rig', 'trip')),
    id text not null,
    revision bigint not null,
    -- Orders the changes of one account. A list cursor is the highest number that a phone has seen.
    change_number bigint not null,
    -- Version of the JSON in content.
    format_version smallint not null,
    -- Null for a tombstone.
    content jsonb,
    route_id uuid generated always as ((content ->> 'routeId')::uuid) stored,
    updated_at timestamptz not null default now(),
    primary key (account_id, kind, id)
);

create index records_route_id_idx on records (route_id);

-- Accepted writes, so that a retry gets the same answer even after later edits.
create table record_writes (
    account_id uuid not null,
    kind text not null,
    record_id text not null,
    base_revision bigint not null,
    content_hash bytea not null,
    revision bigint not null,
    -- The route that this version of a trip used.
    route_id uuid,
    created_at timestamptz not null default now(),
    primary key (account_id, kind, record_id, base_revision, content_hash),
    foreign key (account_id, kind, record_id) references records on delete cascade on update cascade
);
