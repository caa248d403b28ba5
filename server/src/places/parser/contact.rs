//! Phone numbers, websites, photos and towns.

use url::Url;

use super::tags::Tags;

/// A shorter number has no area code, so a traveler cannot dial it.
const MIN_PHONE_DIGIT_COUNT: usize = 10;
const IMAGE_EXTENSIONS: [&str; 5] = [".jpg", ".jpeg", ".png", ".webp", ".gif"];

/// Returns the first complete number, as the mapper formatted it.
pub fn parse_phone(tags: Tags) -> Option<String> {
    tags.get_all(&["phone", "contact:phone"])
        .flat_map(|numbers| numbers.split([';', ',']))
        .flat_map(|numbers| numbers.split(" or "))
        .find(|number| number.chars().filter(char::is_ascii_digit).count() >= MIN_PHONE_DIGIT_COUNT)
        .map(|number| number.trim().to_owned())
}

/// Returns the first http or https address. One without a scheme gets https.
pub fn parse_website(tags: Tags) -> Option<String> {
    tags.get_all(&["website", "contact:website", "url"])
        .flat_map(|addresses| addresses.split(';'))
        .filter_map(|addresses| addresses.trim().split(" http").next())
        .find_map(|address| {
            if address.contains("://") {
                parse_web_url(address)
            } else {
                parse_web_url(&format!("https://{address}"))
            }
        })
        .map(String::from)
}

/// Returns the https addresses in `image` that are image files, not web pages.
pub fn parse_photo_urls(tags: Tags) -> Vec<String> {
    tags.get_all(&["image"])
        .flat_map(|addresses| addresses.split(';'))
        .filter_map(parse_web_url)
        .filter(|url| {
            let path = url.path().to_lowercase();
            url.scheme() == "https"
                && !path.starts_with("/wiki/")
                && IMAGE_EXTENSIONS
                    .iter()
                    .any(|extension| path.ends_with(extension))
        })
        .map(String::from)
        .collect()
}

fn parse_web_url(address: &str) -> Option<Url> {
    Url::parse(address).ok().filter(|url| {
        matches!(url.scheme(), "http" | "https")
            && url.username().is_empty()
            && url.domain().is_some_and(|domain| domain.contains('.'))
    })
}

pub fn parse_town(tags: Tags) -> Option<String> {
    let city = tags.get("addr:city")?;
    Some(match tags.get("addr:state") {
        Some(state) => format!("{city}, {state}"),
        None => city.to_owned(),
    })
}
