-- Only account_id ever changes.
create table routes (
    id uuid primary key,
    account_id uuid not null references accounts on delete cascade,
    created_at timestamptz not null default now(),
    -- Version of the JSON in request and response.
    format_version smallint not null,
    request json not null,
    response json not null
);

-- An encoded polyline barely compresses, and trying delays the response to POST /route.
alter table routes alter column response set storage external;

create index routes_account_id on routes (account_id);
create index routes_created_at on routes (created_at);
