-- The completed import. Without a row the server plans no routes.
create table map_imports (
    id bigint generated always as identity primary key,
    -- Version of the JSON in restricted_roads.
    format_version smallint not null,
    imported_at timestamptz not null default now()
);

create unique index map_imports_single_row on map_imports ((true));

-- Servers read the whole table into a spatial index, so it needs no index of its own.
create table restricted_roads (
    road json not null
);

-- Compression would slow the import down.
alter table restricted_roads alter column road set storage external;
