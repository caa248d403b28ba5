mod app;
mod assertions;
mod client;
mod database;
mod records;
mod rig;
mod rows;
mod smtp;
mod wait;

pub use app::TestApp;
pub use assertions::{assert_error, assert_field_error};
pub use client::{TestClient, receive_close_code, receive_event};
pub use database::TestDatabase;
pub use records::{build_rig_profile, build_trip, build_waypoint, merge_fields};
pub use rig::RigBuilder;
pub use wait::{wait_for, wait_until};
