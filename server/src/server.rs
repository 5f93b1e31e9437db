//! The listener and its lifecycle.

use std::{io, net::SocketAddr, sync::Arc};

use anyhow::Context;
use axum_server::Handle;
use hyper_util::rt::TokioTimer;
use sqlx::PgPool;
use tokio::{
    net::{TcpListener, TcpSocket, lookup_host},
    sync::Semaphore,
};

use crate::{
    config::Config,
    database,
    http::{self, AppState},
    maintenance::run_maintenance,
    quota::Quota,
    storage::Storage,
};

/// hyper's default of about 400 KiB per connection dominates memory use at hundreds of
/// connections. `axum::serve` cannot change it, which is the reason for using axum-server.
const CONNECTION_BUFFER_BYTES: usize = 32 * 1024;

/// `TcpListener::bind` uses 128. When a burst of connections overflows that, the kernel delays
/// them by seconds and resets some.
const LISTEN_BACKLOG: u32 = 1024;

/// A server that has bound its address but does not answer yet.
pub struct Server {
    config: Config,
    listener: TcpListener,
    local_address: SocketAddr,
    state: Arc<AppState>,
}

impl Server {
    /// Opens the storage directory and binds the address. `pool` must be migrated.
    pub async fn bind(config: &Config, pool: PgPool) -> anyhow::Result<Self> {
        let storage = Storage::open(&config.storage_directory).with_context(|| {
            let directory = config.storage_directory.display();
            format!("cannot use {directory} (STORAGE_DIRECTORY)")
        })?;
        storage
            .remove_partial_files(config.request_timeout())
            .await
            .context("cannot remove partial files")?;
        let used_bytes = database::sum_byte_counts(&pool)
            .await
            .context("cannot count the storage usage")?;
        let listener = bind_listener(&config.bind_address)
            .await
            .with_context(|| format!("cannot listen on {} (BIND_ADDRESS)", config.bind_address))?;

        Ok(Self {
            config: config.clone(),
            local_address: listener.local_addr()?,
            listener,
            state: Arc::new(AppState {
                pool,
                storage,
                quota: Quota::new(config.storage_quota_bytes, used_bytes),
                upload_permits: Semaphore::new(config.max_concurrent_uploads.into()),
                queue_timeout: config.queue_timeout(),
            }),
        })
    }

    pub fn local_address(&self) -> SocketAddr {
        self.local_address
    }

    /// Serves until `shutdown_signal` completes, then finishes the requests in progress.
    pub async fn serve_until(
        self,
        shutdown_signal: impl Future<Output = ()>,
    ) -> anyhow::Result<()> {
        let request_timeout = self.config.request_timeout();
        let router = http::create_router(self.state.clone(), &self.config);
        let handle = Handle::<SocketAddr>::new();
        let mut server = axum_server::Server::from_listener(self.listener)
            .http1_only()
            .handle(handle.clone());
        server
            .http_builder()
            .http1()
            .max_buf_size(CONNECTION_BUFFER_BYTES)
            .timer(TokioTimer::new())
            .header_read_timeout(self.config.read_timeout());

        let maintain_until_shutdown = async {
            tokio::select! {
                () = run_maintenance(self.state, request_timeout) => {}
                () = shutdown_signal => {}
            }
            tracing::info!("shutting down");
            handle.graceful_shutdown(Some(request_timeout));
            Ok(())
        };
        tokio::try_join!(
            server.serve(router.into_make_service()),
            maintain_until_shutdown
        )?;
        Ok(())
    }
}

/// Listens on the first address that `bind_address` resolves to.
async fn bind_listener(bind_address: &str) -> io::Result<TcpListener> {
    let address = lookup_host(bind_address).await?.next();
    let address = address.ok_or(io::ErrorKind::AddrNotAvailable)?;
    let socket = match address {
        SocketAddr::V4(_) => TcpSocket::new_v4()?,
        SocketAddr::V6(_) => TcpSocket::new_v6()?,
    };
    socket.set_reuseaddr(true)?;
    socket.bind(address)?;
    socket.listen(LISTEN_BACKLOG)
}
