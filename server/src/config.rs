//! Settings, read from the environment or the command line.

use std::{path::PathBuf, time::Duration};

use clap::{Parser, value_parser};

/// Receives anonymous, opt-in image contributions from the Threeprong app.
#[derive(Clone, Parser)]
#[command(version)]
pub struct Config {
    /// PostgreSQL connection URL. The database must exist
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Host and port to listen on. Port 0 selects a free port
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: String,

    /// Directory for the images. Created if missing
    #[arg(long, env)]
    pub storage_directory: PathBuf,

    /// Total size of stored images past which new images get a 503
    #[arg(long, env, default_value_t = 50 * 1024 * 1024 * 1024)]
    pub storage_quota_bytes: u64,

    /// Uploads processed at once. Further uploads wait in a queue
    #[arg(long, env, default_value_t = 64, value_parser = value_parser!(u16).range(1..=256))]
    pub max_concurrent_uploads: u16,

    /// Longest wait in the upload queue before a 503
    #[arg(long, env, default_value_t = 15)]
    pub queue_timeout_seconds: u16,

    /// Longest wait for request headers, or for the next chunk of a request body
    #[arg(long, env, default_value_t = 20, value_parser = value_parser!(u16).range(1..))]
    pub read_timeout_seconds: u16,

    /// Longest duration of a request, queue wait included, before a 503
    #[arg(long, env, default_value_t = 120, value_parser = value_parser!(u16).range(1..))]
    pub request_timeout_seconds: u16,
}

impl Config {
    pub fn queue_timeout(&self) -> Duration {
        Duration::from_secs(self.queue_timeout_seconds.into())
    }

    pub fn read_timeout(&self) -> Duration {
        Duration::from_secs(self.read_timeout_seconds.into())
    }

    pub fn request_timeout(&self) -> Duration {
        Duration::from_secs(self.request_timeout_seconds.into())
    }
}
