//! Read access to an element's tags.

#[derive(Clone, Copy)]
pub struct Tags<'a>(pub &'a [(&'a str, &'a str)]);

impl<'a> Tags<'a> {
    /// Returns the trimmed value of `key`. An empty or `unknown` value counts as absent.
    pub fn get(self, key: &str) -> Option<&'a str> {
        let (_, value) = self.0.iter().find(|(tag_key, _)| *tag_key == key)?;
        let value = value.trim();
        let is_unknown = matches!(value, "" | "?") || value.eq_ignore_ascii_case("unknown");
        (!is_unknown).then_some(value)
    }

    /// Returns the values of those `keys` that are present, in the order of `keys`.
    pub fn get_all(self, keys: &[&str]) -> impl Iterator<Item = &'a str> {
        keys.iter().filter_map(move |key| self.get(key))
    }

    /// Whether any of the `;`-separated values of `key` is one of `expected_values`, in any case.
    pub fn has_value(self, key: &str, expected_values: &[&str]) -> bool {
        self.get(key).is_some_and(|values| {
            values.split(';').any(|value| {
                expected_values
                    .iter()
                    .any(|expected| value.trim().eq_ignore_ascii_case(expected))
            })
        })
    }

    pub fn is_no(self, key: &str) -> bool {
        self.has_value(key, &["no", "none", "0"])
    }

    /// Whether `key` is present with any value but `no`: `yes`, `customers`, `50`.
    pub fn is_affirmed(self, key: &str) -> bool {
        self.get(key).is_some() && !self.is_no(key)
    }
}
