pub struct RestrictionStore;
impl RestrictionStore {
    pub fn new(_pool: sqlx::PgPool) -> Self {
        Self
    }
}
impl RestrictionStore {
    pub async fn load_index(&self) -> anyhow::Result<()> {
        Ok(())
    }
}
