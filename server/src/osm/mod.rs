//! `import-osm`: loads restrictions and places from an OpenStreetMap extract.

mod content;
mod element;
mod extract;
mod pbf;
mod scans;
mod xml;

use std::path::Path;

use anyhow::Context;
use itertools::Itertools;
use sqlx::PgPool;

use self::content::{MapContent, read_content};
use crate::places::replace_imported_places;
use crate::restrictions::replace_restrictions;

const MAX_EXAMPLE_COUNT: usize = 10;

#[derive(Debug, PartialEq, Eq)]
pub struct ImportReport {
    pub restricted_road_count: usize,
    pub place_count: usize,
    pub unreadable_values: Vec<String>,
}

pub async fn run_import_command(pool: &PgPool, path: &Path) -> anyhow::Result<()> {
    let report = import_extract(pool, path).await?;
    println!("Restricted roads: {}", report.restricted_road_count);
    println!("Places: {}", report.place_count);
    println!(
        "Unreadable restriction values: {}",
        report.unreadable_values.len()
    );
    for value in report
        .unreadable_values
        .iter()
        .unique()
        .take(MAX_EXAMPLE_COUNT)
    {
        println!("  {value:?}");
    }
    Ok(())
}

/// Replaces the previous import in one transaction. On any error the previous import stays.
pub async fn import_extract(pool: &PgPool, path: &Path) -> anyhow::Result<ImportReport> {
    let owned_path = path.to_owned();
    let MapContent {
        roads,
        places,
        unreadable_values,
    } = tokio::task::spawn_blocking(move || read_content(&owned_path))
        .await?
        .with_context(|| format!("cannot read extract {}", path.display()))?;

    let mut transaction = pool.begin().await?;
    replace_restrictions(&mut transaction, &roads).await?;
    replace_imported_places(&mut transaction, &places).await?;
    transaction.commit().await?;
    Ok(ImportReport {
        restricted_road_count: roads.len(),
        place_count: places.len(),
        unreadable_values,
    })
}
