//! `POST /contributions`

use std::sync::Arc;

use axum::{Json, extract::State, http::StatusCode};
use serde::Serialize;
use utoipa::ToSchema;

use super::{AppState, upload_form::UploadForm};
use crate::{
    database,
    error::{ApiError, ErrorResponse},
};

#[derive(Serialize, ToSchema)]
pub struct ContributionReceipt {
    /// SHA-256 of the stored image, in lowercase hexadecimal.
    #[schema(pattern = "^[0-9a-f]{64}$")]
    sha256: String,
}

/// Contribute one anonymous image
///
/// Idempotent: a repeated upload stores one copy and gets the same response.
/// A 4xx is final. A 503 may succeed when retried.
#[utoipa::path(
    post,
    path = "/contributions",
    tag = "contributions",
    request_body(content = UploadForm, content_type = "multipart/form-data"),
    responses(
        (status = 201, description = "The file is synced and its row is committed.", body = ContributionReceipt),
        (status = 400, description = "The body is not a form with exactly one field, `image`.", body = ErrorResponse),
        (status = 413, description = "The upload exceeds the byte limit.", body = ErrorResponse),
        (status = 415, description = "The body is not multipart, or the image is not a supported JPEG.", body = ErrorResponse),
        (status = 422, description = "The JPEG is incomplete or malformed, has metadata, or exceeds the pixel limit.", body = ErrorResponse),
        (status = 503, description = "A transient failure: database, storage, quota, overload or timeout.", body = ErrorResponse),
    ),
)]
pub async fn create_contribution(
    State(state): State<Arc<AppState>>,
    form: UploadForm,
) -> Result<(StatusCode, Json<ContributionReceipt>), ApiError> {
    let _permit = tokio::time::timeout(state.queue_timeout, state.upload_permits.acquire())
        .await
        .map_err(|_| ApiError::Overloaded)?
        .map_err(|_| ApiError::Internal)?;
    let (file, dimensions) = form.receive_image(&state.storage).await?;
    let sha256 = file.sha256.clone();

    // Inserting first keeps files from accumulating while the database is down. Committing last
    // ensures that every row has its file.
    let (sync_result, insert_result) = tokio::join!(file.sync(), async {
        let mut transaction = state.pool.begin().await?;
        let is_new = database::insert_contribution(&mut transaction, &file, dimensions).await?;
        Ok::<_, sqlx::Error>((transaction, is_new))
    });
    sync_result?;
    let (transaction, is_new) = insert_result?;
    if is_new && !state.quota.reserve_bytes(file.byte_count) {
        return Err(ApiError::QuotaExceeded);
    }
    state.storage.persist_file(file).await?;
    transaction.commit().await?;

    Ok((StatusCode::CREATED, Json(ContributionReceipt { sha256 })))
}
