//! `GET /health`

use std::sync::Arc;

use axum::{Json, extract::State};
use serde::Serialize;
use utoipa::ToSchema;

use super::AppState;
use crate::{
    database,
    error::{ApiError, ErrorResponse},
};

#[derive(Serialize, ToSchema)]
pub struct Health {
    /// Always `ok`.
    status: &'static str,
}

/// Check that the server can reach its database
#[utoipa::path(
    get,
    path = "/health",
    tag = "health",
    responses(
        (status = 200, description = "The database answers.", body = Health),
        (status = 503, description = "The database does not answer.", body = ErrorResponse),
    ),
)]
pub async fn get_health(State(state): State<Arc<AppState>>) -> Result<Json<Health>, ApiError> {
    database::check_connection(&state.pool).await?;
    Ok(Json(Health { status: "ok" }))
}
