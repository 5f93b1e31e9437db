//! Receives anonymous, opt-in image contributions from the Threeprong app.

pub mod config;
pub mod database;
mod error;
mod http;
pub mod jpeg;
pub mod limits;
mod maintenance;
pub mod openapi;
mod quota;
pub mod server;
mod storage;
