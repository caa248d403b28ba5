//! An account's saved trips.

mod endpoints;
mod trip;

pub use endpoints::build_router;
pub use trip::Trip;
