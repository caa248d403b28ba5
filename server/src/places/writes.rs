//! The two writers of places: the import, and Overpass tile jobs. The later write replaces a tile.

use std::fmt::Write;

use itertools::Itertools;
use sqlx::PgConnection;

use super::Place;
use super::tile::TileId;

const COPY_BATCH_SIZE: usize = 2_000;

/// Replaces the places of the previous import, and those of every tile that has one of `places`.
/// Other tiles keep what Overpass supplied. `connection` must be in a transaction.
pub async fn replace_imported_places(
    connection: &mut PgConnection,
    places: &[Place],
) -> anyhow::Result<()> {
    let version = increment_version(connection).await?;
    let tile_ids = places.iter().map(find_tile_id).unique().collect_vec();
    sqlx::query!(
        "update place_tiles set version = $1, has_imported_places = false",
        version
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "insert into place_tiles (id, version, has_imported_places)
         select unnest($1::integer[]), $2, true
         on conflict (id) do update set has_imported_places = true, overpass_fetched_at = null",
        &tile_ids,
        version,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "delete from places
         where tile_id in (select id from place_tiles where has_imported_places)
            or not exists (
                select from place_tiles
                where id = any(listing_tile_ids) and overpass_fetched_at is not null
            )"
    )
    .execute(&mut *connection)
    .await?;
    // Overpass may have supplied an imported element with a coordinate in another tile.
    sqlx::query!(
        "delete from places where id in (select unnest($1::text[]))",
        &list_place_ids(places),
    )
    .execute(&mut *connection)
    .await?;
    copy_places(connection, places).await
}

async fn copy_places(connection: &mut PgConnection, places: &[Place]) -> anyhow::Result<()> {
    // A merged extract can repeat an element.
    let places = places
        .iter()
        .unique_by(|place| place.summary.id)
        .collect_vec();
    let mut copy = connection
        .copy_in_raw("copy places (id, tile_id, listing_tile_ids, attributes) from stdin")
        .await?;
    for batch in places.chunks(COPY_BATCH_SIZE) {
        let mut rows = String::new();
        for place in batch {
            let (id, tile_id) = (place.summary.id, find_tile_id(place));
            // Compact JSON has no tab or newline, which leaves only the backslash to escape.
            let attributes = serde_json::to_string(place)?.replace('\\', r"\\");
            writeln!(rows, "{id}\t{tile_id}\t{{{tile_id}}}\t{attributes}")?;
        }
        copy.send(rows.as_bytes()).await?;
    }
    copy.finish().await?;
    Ok(())
}

/// Stores the complete Overpass answer for `tile_id`. `connection` must be in a transaction.
pub(super) async fn replace_tile_places(
    connection: &mut PgConnection,
    tile_id: TileId,
    places: &[Place],
) -> anyhow::Result<()> {
    let version = increment_version(connection).await?;
    let place_ids = list_place_ids(places);
    let containing_tile_ids = places.iter().map(find_tile_id).collect_vec();
    let attributes: Vec<String> = places.iter().map(serde_json::to_string).try_collect()?;

    // An area's coordinate may be in another tile, before or after this write.
    sqlx::query!(
        "insert into place_tiles (id, version)
         select id, $4 from (
             select $1::integer as id
             union select unnest($2::integer[])
             union select tile_id from places where listing_tile_ids @> array[$1] or id = any($3)
         ) as changed_tiles
         on conflict (id) do update set version = excluded.version",
        tile_id.0,
        &containing_tile_ids,
        &place_ids,
        version,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "update place_tiles set overpass_fetched_at = now() where id = $1",
        tile_id.0,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "delete from places where listing_tile_ids = array[$1::integer]",
        tile_id.0
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "update places set listing_tile_ids = array_remove(listing_tile_ids, $1)
         where listing_tile_ids @> array[$1::integer]",
        tile_id.0,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "insert into places (id, tile_id, listing_tile_ids, attributes)
         select distinct on (id) id, tile_id, array[$1::integer], attributes::json
         from unnest($2::text[], $3::integer[], $4::text[]) as listed (id, tile_id, attributes)
         on conflict (id) do update set
             tile_id = excluded.tile_id,
             listing_tile_ids = places.listing_tile_ids || excluded.listing_tile_ids,
             attributes = excluded.attributes,
             fetched_at = excluded.fetched_at",
        tile_id.0,
        &place_ids,
        &containing_tile_ids,
        &attributes,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Locks the version row until the transaction ends, so that writers commit in version order.
async fn increment_version(connection: &mut PgConnection) -> sqlx::Result<i64> {
    sqlx::query_scalar!("update place_data set version = version + 1 returning version")
        .fetch_one(connection)
        .await
}

fn find_tile_id(place: &Place) -> i32 {
    TileId::containing(place.coordinate()).0
}

fn list_place_ids(places: &[Place]) -> Vec<String> {
    places
        .iter()
        .map(|place| place.summary.id.to_string())
        .collect()
}
