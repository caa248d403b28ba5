use super::{parse_camp, parse_station};
use crate::places::model::{Amenity, Hookups};

#[test]
fn name_falls_back_to_brand_then_operator() {
    for (tags, expected_name) in [
        ("name= Pine  RV |brand=KOA", "Pine RV"),
        ("brand=KOA|operator=Pine LLC", "KOA"),
        ("name=|operator=US Forest Service", "US Forest Service"),
        ("name=koa|brand=KOA", "KOA"),
        ("name=+19285550100|brand=KOA", "KOA"),
        ("fee=no", "Unnamed campground"),
        ("name=101", "Campsite 101"),
    ] {
        assert_eq!(parse_camp(tags).summary.name, expected_name);
    }
}

#[test]
fn free_means_known_never_to_charge() {
    for (tags, expected_free) in [
        ("fee=no", Some(true)),
        ("fee=donation", Some(true)),
        ("fee=no|fee:conditional=yes @ RVs", Some(false)),
        ("fee=yes @ (Sep 15-Apr 15)", Some(false)),
        ("fee=no, for cyclists", Some(false)),
        ("fee=$10", Some(false)),
        ("fee=unknown", None),
        ("name=Pine", None),
    ] {
        assert_eq!(parse_camp(tags).summary.free, expected_free, "{tags}");
    }
}

#[test]
fn reads_hookups() {
    for (tags, expected_hookups) in [
        (
            "power_supply=yes|water_hookup=yes|sewer_hookup=yes",
            Hookups::Full,
        ),
        (
            "power_supply=nema_14_50|water_hookup=yes",
            Hookups::Electric,
        ),
        ("power_supply=no|water_hookup=yes", Hookups::Water),
        ("power_supply=no", Hookups::None),
        ("power_supply=unknown", Hookups::Unknown),
        (
            "drinking_water=yes|sanitary_dump_station=yes",
            Hookups::Unknown,
        ),
    ] {
        assert_eq!(parse_camp(tags).summary.hookups, expected_hookups, "{tags}");
    }
}

#[test]
fn reads_amenities() {
    let place = parse_camp(
        "sanitary_dump_station=customers|drinking_water=untreated|toilets=vault|shower=no",
    );

    assert_eq!(
        place.summary.amenities,
        [Amenity::DumpStation, Amenity::Toilets]
    );
}

#[test]
fn reads_a_maximum_length_in_every_spelling() {
    for (tags, expected_length_ft) in [
        ("maxlength=35'", Some(35.0)),
        ("maxlength=24'0\"", Some(24.0)),
        ("maxlength=12.192", Some(40.0)),
        ("maxlength=12", Some(39.37)),
        ("maxlength=30", Some(30.0)),
        ("maxlength=40 ft|maxlength:motorhome=32 ft", Some(32.0)),
        ("maxlength:trailer=22'", Some(22.0)),
        ("maxlength=unknown", None),
    ] {
        assert_eq!(
            parse_camp(tags).summary.max_length_ft,
            expected_length_ft,
            "{tags}"
        );
    }
}

#[test]
fn reads_a_stations_clearance_and_weight_restriction() {
    let summary = parse_station("name=Shell|maxheight:physical=13'6\"|maxweight=10 st").summary;

    assert_eq!(
        (summary.max_height_in, summary.max_weight_lb),
        (Some(162.0), Some(20_000.0))
    );
}

#[test]
fn keeps_the_first_complete_phone_number() {
    for (tags, expected_phone) in [
        (
            "phone=+1 928 555 0100; +1 928 555 0101",
            Some("+1 928 555 0100"),
        ),
        (
            "contact:phone=(928) 555-0100 ext. 2",
            Some("(928) 555-0100 ext. 2"),
        ),
        ("phone=5550100", None),
    ] {
        assert_eq!(parse_camp(tags).summary.phone.as_deref(), expected_phone);
    }
}

#[test]
fn keeps_only_http_and_https_websites() {
    for (website, expected_website) in [
        ("http://pine.example/rv", Some("http://pine.example/rv")),
        ("www.Pine.example", Some("https://www.pine.example/")),
        (
            "https://pine.example/a https://pine.example/b",
            Some("https://pine.example/a"),
        ),
        (
            "https://pine.example/Pine Lake",
            Some("https://pine.example/Pine%20Lake"),
        ),
        ("javascript:alert(1)", None),
        ("mailto:office@pine.example", None),
        ("ftp://pine.example", None),
        ("8490 Avenida De La Fuente", None),
    ] {
        let place = parse_camp(&format!("website={website}"));
        assert_eq!(place.details.website.as_deref(), expected_website);
    }
}

#[test]
fn keeps_only_https_image_files_as_photos() {
    let place = parse_camp(
        "image=http://pine.example/a.jpg;https://pine.example/;https://pine.example/b.JPG",
    );

    assert_eq!(place.details.photo_urls, ["https://pine.example/b.JPG"]);
}

#[test]
fn reads_stars_as_a_rating() {
    for (stars, expected_rating) in [
        ("4.5", Some(4.5)),
        ("4S", Some(4.0)),
        ("0", None),
        ("NaN", None),
    ] {
        assert_eq!(
            parse_camp(&format!("stars={stars}")).details.rating,
            expected_rating
        );
    }
}
