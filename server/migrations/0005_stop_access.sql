-- The result of routing the rig to a stop, at one pass of a route.
create table stop_access (
    route_id uuid not null references routes on delete cascade,
    place_id text not null,
    -- The pass's route mile, in hundredths.
    route_centimile integer not null,
    -- The result is valid only for the restrictions of this import.
    map_import_id bigint not null,
    -- Null if the rig reaches the stop.
    block json,
    primary key (route_id, place_id, route_centimile)
);
