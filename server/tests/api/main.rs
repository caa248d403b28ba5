//! Tests that send HTTP requests to the server. Each has its own database on the PostgreSQL server
//! of `DATABASE_URL`, and its own mocks of the outside services.

mod http;
mod osm;
mod places;
mod routing;
mod stops;
mod support;
