use pullthru_server::rigs::{FuelType, Rig, UnitSystem};

/// Starts from a 35 ft diesel motorhome: 12 ft 6 in high, 8 ft 6 in wide, 26,000 lb.
pub struct RigBuilder(Rig);

impl RigBuilder {
    pub fn new() -> Self {
        Self(Rig {
            height_in: 150.0,
            length_ft: 35.0,
            width_in: 102.0,
            weight_lb: 26_000.0,
            fuel_type: FuelType::Diesel,
            range_mi: 400.0,
            units: UnitSystem::Imperial,
            is_towing: false,
        })
    }

    pub fn length_ft(self, length_ft: f64) -> Self {
        Self(Rig {
            length_ft,
            ..self.0
        })
    }

    pub fn weight_lb(self, weight_lb: f64) -> Self {
        Self(Rig {
            weight_lb,
            ..self.0
        })
    }

    pub fn towing(self) -> Self {
        Self(Rig {
            is_towing: true,
            ..self.0
        })
    }

    pub fn build(self) -> Rig {
        self.0
    }
}
