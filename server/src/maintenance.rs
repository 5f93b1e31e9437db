//! Periodic cleanup.

use std::{sync::Arc, time::Duration};

use crate::{database, http::AppState};

/// Once per `request_timeout`, removes abandoned partial files and recounts the quota usage.
pub async fn run_maintenance(state: Arc<AppState>, request_timeout: Duration) {
    loop {
        tokio::time::sleep(request_timeout).await;

        if let Err(error) = state.storage.remove_partial_files(request_timeout).await {
            tracing::error!("cannot remove partial files: {error}");
        }
        match database::sum_byte_counts(&state.pool).await {
            Ok(used_bytes) => state.quota.set_used_bytes(used_bytes),
            Err(error) => tracing::error!("cannot recount the storage usage: {error}"),
        }
    }
}
