mod access;
mod along;
mod detours;
mod input;
pub mod support;
