use std::process::ExitCode;

use anyhow::Context;
use clap::Parser;
use threeprong_server::{config::Config, database, server::Server};
use tokio::signal::unix::{SignalKind, signal};
use tracing::Level;
use tracing_subscriber::{filter::Targets, prelude::*};

#[tokio::main]
async fn main() -> ExitCode {
    let config = Config::parse();
    initialize_logging();

    match run_server(config).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_server(config: Config) -> anyhow::Result<()> {
    let shutdown_signal = register_shutdown_signals().context("cannot register signal handlers")?;
    let pool = database::connect_and_migrate(&config.database_url).await?;
    let server = Server::bind(&config, pool).await?;

    tracing::info!("listening on http://{}", server.local_address());
    server.serve_until(shutdown_signal).await
}

/// The format has no timestamp and the filter is fixed, so that no setting can make this crate or
/// a dependency log when a request arrived or who sent it.
fn initialize_logging() {
    let filter = Targets::new()
        .with_default(Level::ERROR)
        .with_target(env!("CARGO_CRATE_NAME"), Level::INFO);
    let format = tracing_subscriber::fmt::layer()
        .without_time()
        .with_target(false);
    tracing_subscriber::registry()
        .with(filter)
        .with(format)
        .init();
}

/// Returns a future that completes on the first SIGINT or SIGTERM.
fn register_shutdown_signals() -> std::io::Result<impl Future<Output = ()>> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
}
