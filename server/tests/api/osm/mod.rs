pub mod extract;
mod import;
