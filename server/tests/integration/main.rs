//! Integration tests. Each API test runs the server binary on its own database and directory.

mod contributions;
mod jpeg_properties;
mod jpeg_structure;
mod lifecycle;
mod openapi;
mod privacy;
mod refusals;
mod support;
mod transient_failures;
