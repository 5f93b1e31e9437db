//! The server binary as a child process. The benchmark uses this module too.

use std::{path::Path, process::Stdio};

use anyhow::Context;
use tokio::{
    io::{AsyncBufReadExt, AsyncReadExt, BufReader},
    process::{Child, Command},
    task::JoinHandle,
};

pub const SERVER_BINARY: &str = env!("CARGO_BIN_EXE_threeprong-server");

/// A server on a free loopback port. Dropping it kills the process.
pub struct ServerProcess {
    pub child: Child,
    /// The bound host and port.
    pub address: String,
    /// Resolves, when the process exits, to everything it logged after the bound address.
    pub log: JoinHandle<std::io::Result<String>>,
}

impl ServerProcess {
    /// Runs `command` and waits until the server logs its address.
    pub async fn start(
        mut command: Command,
        database_url: &str,
        storage_directory: &Path,
    ) -> anyhow::Result<Self> {
        let mut child = command
            .env_clear()
            .envs(std::env::vars().filter(|(name, _)| name.starts_with("PG")))
            .env("DATABASE_URL", database_url)
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .env("STORAGE_DIRECTORY", storage_directory)
            .stdout(Stdio::piped())
            .kill_on_drop(true)
            .spawn()?;

        let mut stdout = BufReader::new(child.stdout.take().context("stdout is not piped")?);
        let mut first_line = String::new();
        stdout.read_line(&mut first_line).await?;
        let (_, address) = first_line
            .trim_end()
            .split_once("listening on http://")
            .context("the server did not log its address")?;

        Ok(Self {
            child,
            address: address.to_owned(),
            log: tokio::spawn(async move {
                let mut log = String::new();
                stdout.read_to_string(&mut log).await?;
                Ok(log)
            }),
        })
    }
}
