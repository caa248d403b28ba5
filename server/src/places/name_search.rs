//! Search of places by name, for a query that is still being typed.

use std::sync::Arc;

use itertools::Itertools;

use super::parser::normalize_name;
use super::sphere::SpherePoint;
use super::{Place, PlaceIndex};
use crate::geometry::Coordinate;

/// Without `near`, the shortest names come first, as they are the closest matches.
pub(super) fn search_by_name(
    index: &PlaceIndex,
    query: &str,
    near: Option<Coordinate>,
    limit: usize,
) -> Vec<Arc<Place>> {
    let query = normalize_name(query);
    let query_words = query.split_whitespace().collect_vec();
    let Some((first_word, other_words)) = query_words.split_first() else {
        return Vec::new();
    };
    let origin = near.map(SpherePoint::from);
    index
        .list_tile_indexes()
        .filter(|tile| tile.joined_names.contains(first_word))
        .flat_map(|tile| tile.list_places())
        .filter(|place| matches_words(place, first_word, other_words))
        .map(|place| match origin {
            Some(origin) => (
                origin.measure_squared_chord(place.coordinate().into()),
                place,
            ),
            None => (place.identity.normalized_name.len() as f64, place),
        })
        .k_smallest_by(limit, |(rank, place), (other_rank, other)| {
            rank.total_cmp(other_rank)
                .then_with(|| place.summary.id.cmp(&other.summary.id))
        })
        .map(|(_, place)| place.clone())
        .collect()
}

/// Words after the first may match the town instead of the name, as in "shell winslow".
fn matches_words(place: &Place, first_word: &str, other_words: &[&str]) -> bool {
    let name = &place.identity.normalized_name;
    let town = place.details.town.as_deref().unwrap_or_default();
    has_word_prefix(name, first_word)
        && other_words
            .iter()
            .all(|word| has_word_prefix(name, word) || has_word_prefix(&normalize_name(town), word))
}

fn has_word_prefix(normalized_text: &str, prefix: &str) -> bool {
    normalized_text
        .split(' ')
        .any(|word| word.starts_with(prefix))
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::geometry::testing::build_point;
    use crate::places::testing::{build_index, build_place};

    fn search_ids(query: &str, limit: usize) -> Vec<String> {
        let index = build_index(vec![
            build_place(
                "node-1",
                build_point(90_000.0, 0.0),
                "amenity=fuel|name=Love's|addr:city=Limon",
            ),
            build_place(
                "node-2",
                build_point(1000.0, 0.0),
                "amenity=fuel|name=Love’s Travel Stop",
            ),
            build_place(
                "node-3",
                build_point(2000.0, 0.0),
                "tourism=camp_site|name=Clover R.V. Park",
            ),
        ]);
        let places = search_by_name(&index, query, Some(build_point(0.0, 0.0)), limit);
        places
            .iter()
            .map(|place| place.summary.id.to_string())
            .collect()
    }

    #[test]
    fn matches_word_prefixes_nearest_first() {
        assert_eq!(search_ids("LOVE", 5), ["node-2", "node-1"]);
    }

    #[test]
    fn returns_at_most_limit_places() {
        assert_eq!(search_ids("loves", 1), ["node-2"]);
    }

    #[test]
    fn ignores_punctuation() {
        assert_eq!(search_ids("clover rv", 5), ["node-3"]);
    }

    #[test]
    fn a_town_narrows_a_name_but_matches_nothing_alone() {
        assert_eq!(search_ids("love's, limon", 5), ["node-1"]);
        assert!(search_ids("limon", 5).is_empty());
    }

    #[test]
    fn a_query_without_words_matches_nothing() {
        assert!(search_ids(" % ", 5).is_empty());
    }
}
