mod codes;
mod guests;
mod limits;
mod sessions;

const EMAIL: &str = "pat@example.com";

fn build_wrong_code(code: &str) -> &'static str {
    if code == "000000" { "000001" } else { "000000" }
}
