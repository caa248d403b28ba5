fn main() {
    // `sqlx::migrate!` embeds this directory but does not detect a new file in it.
    println!("cargo::rerun-if-changed=migrations");
}
