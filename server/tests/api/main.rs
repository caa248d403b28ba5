//! Tests that send HTTP requests to the server. Each has its own database on the PostgreSQL server
//! of `DATABASE_URL`, and its own mocks of the outside services.

mod auth;
mod command;
mod events;
mod faults;
mod geocoding;
mod http;
mod isolation;
mod jobs;
mod osm;
mod places;
mod purge;
mod routing;
mod stops;
mod support;
mod sync;
mod upgrade;
mod weather;
