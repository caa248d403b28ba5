//! One leg as the router planned it.

use std::ops::Range;

use super::{Location, RoadFilter};
use crate::geometry::RouteLine;
use crate::routing::maneuver::ManeuverKind;
use crate::units::METERS_PER_MILE;

/// The heading at an end is measured over this distance, as the end segment can be very short.
const END_SAMPLE_MI: f64 = 3.0 / METERS_PER_MILE;

#[derive(Clone, Debug)]
pub struct Path {
    pub line: RouteLine,
    pub maneuvers: Vec<PathManeuver>,
    pub duration_min: f64,
    /// Ranges of miles that contain unpaved road.
    pub unpaved_stretches: Vec<Range<f64>>,
    /// Where the first maneuver starts whose road is closed at certain times.
    pub time_restriction_mile: Option<f64>,
}

#[derive(Clone, Debug)]
pub struct PathManeuver {
    pub kind: ManeuverKind,
    pub instruction: String,
    pub spoken_instruction: String,
    pub road_name: Option<String>,
    pub exit_number: Option<String>,
    pub duration_min: f64,
    pub start_point_index: usize,
    pub end_point_index: usize,
}

impl Path {
    /// The maneuver whose road is driven at `mile`.
    pub fn maneuver_at(&self, mile: f64) -> Option<&PathManeuver> {
        let segment_index = self.line.segment_at(mile);
        self.maneuvers
            .iter()
            .rfind(|maneuver| maneuver.start_point_index <= segment_index)
    }

    pub fn departure_heading_deg(&self) -> Option<f64> {
        self.measure_heading_deg(0.0)
    }

    pub fn arrival_heading_deg(&self) -> Option<f64> {
        self.measure_heading_deg(self.line.length_mi() - END_SAMPLE_MI)
    }

    /// The origin of a leg that drives on from the end of this path.
    pub fn continuation(&self) -> Location {
        Location {
            heading_deg: self.arrival_heading_deg(),
            ..Location::new(self.line.end(), RoadFilter::Exact)
        }
    }

    pub fn unpaved_mi(&self) -> f64 {
        self.unpaved_stretches
            .iter()
            .map(|stretch| stretch.end - stretch.start)
            .sum()
    }

    pub fn ends_unpaved(&self) -> bool {
        self.unpaved_stretches
            .last()
            .is_some_and(|stretch| stretch.end == self.line.length_mi())
    }

    /// `None` when the path is too short to have a heading.
    fn measure_heading_deg(&self, mile: f64) -> Option<f64> {
        (self.line.length_mi() >= END_SAMPLE_MI).then(|| {
            self.line
                .point_at(mile)
                .heading_deg(self.line.point_at(mile + END_SAMPLE_MI))
        })
    }
}
