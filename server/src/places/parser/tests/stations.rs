use super::{parse_station, parse_tags};
use crate::places::model::Amenity;
use crate::rigs::FuelType;

#[test]
fn omits_a_station_without_name_brand_or_operator() {
    assert_eq!(parse_tags("amenity=fuel|opening_hours=24/7"), None);
}

#[test]
fn a_truck_stop_brand_name_or_tag_implies_diesel() {
    for tags in [
        "name=Love’s",
        "name=Pilot Travel Center #457",
        "name=TA #219 - Lake Station",
        "name=Petro Stopping Center",
        "name=Junction Market|brand=Sapp Bros.",
        "name=P&H Truckstop",
        "name=Shoemakers Truck Station",
        "name=ONE9 Fuel Stop",
        "name=Shell|hgv=yes",
    ] {
        let summary = parse_station(tags).summary;
        assert!(summary.is_truck_stop, "{tags}");
        assert_eq!(summary.amenities, [Amenity::Diesel], "{tags}");
    }
}

#[test]
fn a_name_that_resembles_a_truck_stop_brand_is_not_one() {
    for name in [
        "Petro Mart",
        "Petro-Canada",
        "Pilot Point Shell",
        "Loveland Conoco",
        "Taylor",
    ] {
        assert!(
            !parse_station(&format!("name={name}")).summary.is_truck_stop,
            "{name}"
        );
    }
}

#[test]
fn one_fuel_says_nothing_of_the_others() {
    let summary = parse_station("name=Shell|fuel:lpg=yes").summary;

    assert_eq!(summary.amenities, [Amenity::Propane]);
    assert_eq!(summary.unavailable_fuel_types, []);
}

#[test]
fn a_diesel_tag_overrides_the_brand() {
    let summary = parse_station("name=Pilot|fuel:diesel=no").summary;

    assert!(!summary.is_truck_stop);
    assert_eq!(summary.unavailable_fuel_types, [FuelType::Diesel]);
}

#[test]
fn a_propane_dealer_sells_neither_gas_nor_diesel() {
    let summary = parse_station("name=Suburban Propane").summary;

    assert_eq!(
        summary.unavailable_fuel_types,
        [FuelType::Gas, FuelType::Diesel]
    );
}

#[test]
fn a_dealer_with_other_products_may_sell_gas() {
    assert_eq!(
        parse_station("name=Pocono Oil & Propane")
            .summary
            .unavailable_fuel_types,
        []
    );
}

#[test]
fn omits_a_station_that_sells_no_gas_diesel_or_propane() {
    for name in [
        "City CNG Filling Station",
        "Love's Alternative Energy",
        "True Zero",
    ] {
        assert_eq!(parse_tags(&format!("amenity=fuel|name={name}")), None);
    }
}

#[test]
fn pumps_named_for_trucks_lack_gas() {
    let summary = parse_station("name=Truck Fuel Only").summary;

    assert_eq!(summary.unavailable_fuel_types, [FuelType::Gas]);
}
