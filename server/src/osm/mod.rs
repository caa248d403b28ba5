pub async fn run_import_command(
    _pool: &sqlx::PgPool,
    path: &std::path::Path,
) -> anyhow::Result<()> {
    anyhow::bail!("import is not implemented: path={}", path.display())
}
