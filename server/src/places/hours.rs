//! Rewrites an `opening_hours` value in plain words.

use std::sync::LazyLock;

use itertools::Itertools;
use opening_hours::OpeningHours;
use regex::{Captures, Regex};

const TIME: &str = "[0-9]{1,2}:[0-9]{2}|sunrise|sunset|dawn|dusk";

/// A rule ends at a `;` or `||` outside a quoted comment.
static RULE: LazyLock<Regex> = LazyLock::new(|| compile_regex(r#"(?:"[^"]*"|[^;|"])+"#));
/// A comma between a time and a day or month also starts a rule.
static ADDITIONAL_RULE: LazyLock<Regex> =
    LazyLock::new(|| compile_regex(r"(:[0-9]{2}\+?|off|closed), *([A-Z])"));
/// The start of what follows a rule's dates and weekdays.
static SCHEDULE_START: LazyLock<Regex> =
    LazyLock::new(|| compile_regex(&format!(r#"\(?(?:{TIME})|24/7|open|off|closed|unknown"#)));
static SELECTOR_TOKEN: LazyLock<Regex> =
    LazyLock::new(|| compile_regex(r"([A-Za-z]+|[0-9]+)(?:\[(-?[0-9])\])?| *[-,] *"));
static TIME_SPAN: LazyLock<Regex> =
    LazyLock::new(|| compile_regex(&format!("({TIME})(?: *- *({TIME}))?")));

fn compile_regex(pattern: &str) -> Regex {
    Regex::new(pattern).expect("opening hours pattern must be a valid regex")
}

/// Returns one line per rule. A value that is not in the `opening_hours` syntax is kept as is.
pub fn describe_opening_hours(value: &str) -> Vec<String> {
    if value.parse::<OpeningHours>().is_err() {
        return vec![value.to_owned()];
    }
    let value = ADDITIONAL_RULE.replace_all(value, "$1;$2");
    RULE.find_iter(&value)
        .map(|rule| describe_rule(rule.as_str()))
        .filter(|line| !line.is_empty())
        .unique()
        .collect()
}

fn describe_rule(rule: &str) -> String {
    let (rule, comment) = rule.split_once('"').unwrap_or((rule, ""));
    let schedule_offset = SCHEDULE_START
        .find(rule)
        .map_or(rule.len(), |start| start.start());
    let (selector, schedule) = rule.split_at(schedule_offset);
    let days = describe_selector(selector.replace(':', ",").trim_matches([' ', ',']));
    let comment = comment.trim_end_matches([' ', '"']);
    if days.is_empty() && schedule.is_empty() {
        return comment.to_owned();
    }
    let times = describe_schedule(schedule.trim());
    let line = match (days.as_str(), times.as_str()) {
        ("" | "Daily", "Open 24 hours") => times,
        ("", "Closed") => "Otherwise closed".to_owned(),
        ("", _) => format!("Daily: {times}"),
        _ => format!("{days}: {times}"),
    };
    if comment.is_empty() {
        line
    } else {
        format!("{line} ({comment})")
    }
}

fn describe_selector(selector: &str) -> String {
    let description = SELECTOR_TOKEN.replace_all(selector, |token: &Captures| {
        let word = match token.get(1).map_or(token[0].trim(), |word| word.as_str()) {
            "-" => "–",
            "," => ", ",
            "Mo" => "Mon",
            "Tu" => "Tue",
            "We" => "Wed",
            "Th" => "Thu",
            "Fr" => "Fri",
            "Sa" => "Sat",
            "Su" => "Sun",
            "PH" => "Holidays",
            "SH" => "School holidays",
            month_or_number => month_or_number.trim_start_matches('0'),
        };
        match token.get(2).map(|ordinal| ordinal.as_str()) {
            None => word.to_owned(),
            Some("-1") => format!("last {word}"),
            Some("1") => format!("1st {word}"),
            Some("2") => format!("2nd {word}"),
            Some("3") => format!("3rd {word}"),
            Some(ordinal) => format!("{ordinal}th {word}"),
        }
    });
    description
        .replace("Mon–Sun", "Daily")
        .replace("Sun–Sat", "Daily")
}

fn describe_schedule(schedule: &str) -> String {
    let spans = if schedule.contains('(') {
        // An offset such as `(sunset-01:00)` would be misread as a span.
        schedule.to_owned()
    } else {
        TIME_SPAN
            .captures_iter(schedule)
            .map(|span| describe_time_span(&span))
            .unique()
            .join(", ")
    };
    let state = match schedule.split(' ').next_back() {
        Some("off" | "closed") => "Closed",
        Some("unknown") => "May be open",
        _ if schedule.starts_with("24/7") => "Open 24 hours",
        _ if spans.is_empty() => "Open",
        _ => "",
    };
    format!("{state} {spans}").trim().to_owned()
}

fn describe_time_span(span: &Captures) -> String {
    match (&span[1], span.get(2).map(|end| end.as_str())) {
        ("00:00", None | Some("24:00" | "23:59" | "00:00")) => "Open 24 hours".to_owned(),
        (start, Some(end)) => format!("{} to {}", describe_time(start), describe_time(end)),
        (start, None) => format!("from {}", describe_time(start)),
    }
}

fn describe_time(time: &str) -> String {
    let Some((Ok(hour), minutes)) = time
        .split_once(':')
        .map(|(hour, minutes)| (hour.parse::<u8>(), minutes))
    else {
        return time.to_owned();
    };
    // Hours from 24 on belong to the next day.
    let hour = hour % 24;
    let period = if hour < 12 { "AM" } else { "PM" };
    let clock_hour = (hour + 11) % 12 + 1;
    match (hour, minutes) {
        (0, "00") => "midnight".to_owned(),
        (12, "00") => "noon".to_owned(),
        (_, "00") => format!("{clock_hour} {period}"),
        _ => format!("{clock_hour}:{minutes} {period}"),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[track_caller]
    fn assert_lines(value: &str, expected_lines: &[&str]) {
        assert_eq!(describe_opening_hours(value), expected_lines);
    }

    #[test]
    fn writes_one_line_per_rule() {
        assert_lines(
            "Mo-Fr 07:30-18:00; Su off",
            &["Mon–Fri: 7:30 AM to 6 PM", "Sun: Closed"],
        );
    }

    #[test]
    fn splits_rules_at_a_comma_after_a_time() {
        assert_lines(
            "Mo-Th,Su 06:00-24:00, Fr,Sa 12:00-26:00",
            &["Mon–Thu, Sun: 6 AM to midnight", "Fri, Sat: noon to 2 AM"],
        );
    }

    #[test]
    fn keeps_two_spans_of_one_day_on_one_line() {
        assert_lines(
            "Tu 00:00-00:30,04:30-12:15",
            &["Tue: midnight to 12:30 AM, 4:30 AM to 12:15 PM"],
        );
    }

    #[test]
    fn recognizes_every_spelling_of_always_open() {
        for value in [
            "24/7",
            "Mo-Su 00:00-24:00;24/7",
            "Mo-Su 00:00+",
            "00:00-23:59",
        ] {
            assert_lines(value, &["Open 24 hours"]);
        }
    }

    #[test]
    fn describes_a_rule_without_days_as_daily() {
        assert_lines("sunrise-sunset", &["Daily: sunrise to sunset"]);
        assert_lines("Mo-Su 08:00-dusk", &["Daily: 8 AM to dusk"]);
    }

    #[test]
    fn describes_seasons() {
        assert_lines("Apr-Oct", &["Apr–Oct: Open"]);
        assert_lines(
            "24/7; May 01-Oct 15 off",
            &["Open 24 hours", "May 1–Oct 15: Closed"],
        );
    }

    #[test]
    fn keeps_comments_verbatim() {
        assert_lines(
            r#"Mo-Fr 11:00-17:00 "office; Mo off"; "Call first""#,
            &["Mon–Fri: 11 AM to 5 PM (office; Mo off)", "Call first"],
        );
    }

    #[test]
    fn keeps_free_text_as_is() {
        assert_lines("Memorial Day to Labor Day", &["Memorial Day to Labor Day"]);
    }
}
