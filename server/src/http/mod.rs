//! Routes and middleware.

mod contributions;
mod health;
mod lingering_body;
mod upload_form;

use std::{sync::Arc, time::Duration};

use axum::{
    Router,
    extract::{DefaultBodyLimit, Request, State},
    middleware::{self, Next},
    response::{IntoResponse, Response},
};
use sqlx::PgPool;
use tokio::sync::Semaphore;
use tower_http::{catch_panic::CatchPanicLayer, timeout::RequestBodyTimeoutLayer};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    config::Config, error::ApiError, limits::MAX_REQUEST_BYTES, quota::Quota, storage::Storage,
};

pub(crate) struct AppState {
    pub pool: PgPool,
    pub storage: Storage,
    pub quota: Quota,
    pub upload_permits: Semaphore,
    pub queue_timeout: Duration,
}

/// Registers each handler together with its OpenAPI operation.
pub(crate) fn create_routes() -> OpenApiRouter<Arc<AppState>> {
    OpenApiRouter::new()
        .routes(routes!(contributions::create_contribution))
        .routes(routes!(health::get_health))
}

pub(crate) fn create_router(state: Arc<AppState>, config: &Config) -> Router {
    let request_timeout = config.request_timeout();

    // A request passes through the layers from last to first.
    Router::from(create_routes())
        .fallback(async || ApiError::NotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .layer(DefaultBodyLimit::max(MAX_REQUEST_BYTES))
        .layer(middleware::from_fn_with_state(
            request_timeout,
            enforce_timeout,
        ))
        .layer(middleware::map_request_with_state(
            request_timeout,
            lingering_body::wrap_request_body,
        ))
        .layer(RequestBodyTimeoutLayer::new(config.read_timeout()))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::Internal.into_response()
        }))
        .with_state(state)
}

/// Unlike tower-http's `TimeoutLayer`, this replies with the JSON error envelope.
async fn enforce_timeout(
    State(request_timeout): State<Duration>,
    request: Request,
    next: Next,
) -> Result<Response, ApiError> {
    tokio::time::timeout(request_timeout, next.run(request))
        .await
        .map_err(|_| ApiError::Timeout)
}
