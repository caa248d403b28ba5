//! Distances and directions on WGS 84.

mod coordinate;
mod encoding;
mod plane;
mod route_line;
#[cfg(test)]
pub mod testing;

pub use coordinate::{Coordinate, build_envelope, measure_turn_deg};
pub use encoding::{decode_polyline, encode_polyline};
pub use plane::{LocalPlane, SegmentProjection, Vector, project_onto_segment};
pub use route_line::{RouteLine, merge_stretches};
