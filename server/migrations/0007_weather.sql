-- The forecast cell of a coordinate.
create table weather_points (
    -- "latitude,longitude", to four decimals.
    point text primary key,
    -- "office/x,y". Null outside the weather service's coverage.
    cell text,
    expires_at timestamptz not null
);

create table weather_reports (
    cell text primary key,
    -- Version of the JSON in report. A row of another version is fetched again.
    format_version smallint not null,
    report jsonb not null,
    expires_at timestamptz not null
);
