//! Mapped restrictions: their tags, their storage, and the audit of a line against them.

mod audit;
mod conditions;
mod dimension;
mod index;
mod model;
mod store;
mod summary;
mod tags;
#[cfg(test)]
pub mod testing;
#[cfg(test)]
mod tests;
mod values;

pub use audit::Hit;
pub use dimension::{Dimension, count_axles};
pub use index::RestrictionIndex;
pub use model::{RestrictedRoad, Restriction, Rule, Severity, is_heavy};
pub use store::{RestrictionStore, replace_restrictions};
pub use summary::{RestrictionKind, RestrictionSummary};
pub use tags::{is_drivable, is_restriction_tag, parse_rules};
pub use values::parse_maximum;
