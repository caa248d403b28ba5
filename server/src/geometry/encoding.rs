//! Encoded polylines of precision 6.

use polyline::errors::PolylineError;

use super::Coordinate;

const PRECISION: u32 = 6;

/// # Panics
/// If a latitude or longitude is out of range.
pub fn encode_polyline(points: &[Coordinate]) -> String {
    let coordinates = points.iter().map(|point| point.to_index_point().into());
    polyline::encode_coordinates(coordinates, PRECISION).expect("coordinates are in range")
}

pub fn decode_polyline(encoded: &str) -> Result<Vec<Coordinate>, PolylineError> {
    let line = polyline::decode_polyline(encoded, PRECISION)?;
    Ok(line
        .into_iter()
        .map(|point| Coordinate {
            lat: point.y,
            lon: point.x,
        })
        .collect())
}
