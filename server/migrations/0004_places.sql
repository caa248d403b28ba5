-- One row. Every write to `places` increments `version` first, which serializes the writers and
-- tells each replica that its in-memory index is stale.
create table place_data (
    is_singleton boolean primary key default true check (is_singleton),
    version bigint not null
);

insert into place_data (version) values (0);

-- Cells of a 0.5 degree grid.
create table place_tiles (
    id integer primary key,
    -- The `place_data.version` that last changed the tile.
    version bigint not null,
    has_imported_places boolean not null default false,
    -- Null if Overpass has not supplied the tile, or an import has replaced it since.
    overpass_fetched_at timestamptz
);

create index place_tiles_version on place_tiles (version);

-- Derived from OpenStreetMap (ODbL), so it holds no user data.
create table places (
    id text collate "C" primary key,
    -- The tile that contains the place's coordinate.
    tile_id integer not null,
    -- Overpass lists an area in every tile that it crosses. The row is deleted once none does.
    listing_tile_ids integer[] not null,
    attributes json not null,
    fetched_at timestamptz not null default now()
);

create index places_tile_id on places (tile_id);
create index places_listing_tile_ids on places using gin (listing_tile_ids);

-- Routes whose owners are told when Overpass supplies the tile.
create table tile_subscriptions (
    tile_id integer not null,
    route_id uuid not null references routes on delete cascade,
    primary key (tile_id, route_id)
);

create index tile_subscriptions_route_id on tile_subscriptions (route_id);
