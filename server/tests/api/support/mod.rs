mod app;
mod client;
mod database;
mod rig;
mod smtp;
mod wait;

pub use app::TestApp;
pub use client::TestClient;
pub use database::TestDatabase;
pub use rig::RigBuilder;
pub use wait::{wait_for, wait_until};
