//! API errors and their JSON envelope.

use std::io;

use axum::{
    Json,
    extract::multipart::MultipartError,
    http::StatusCode,
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;

use crate::{jpeg::JpegError, limits::MAX_IMAGE_BYTES};

/// The app never retries a 4xx, so every failure that a retry could fix maps to 503.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("no resource exists at this path")]
    NotFound,
    #[error("this path does not support the request method")]
    MethodNotAllowed,
    #[error("Content-Type must be multipart/form-data with a boundary")]
    NotMultipart,
    #[error("the multipart body is malformed: {0}")]
    MalformedMultipart(String),
    #[error("the multipart body has no `image` field")]
    MissingImage,
    #[error("the multipart body must have exactly one field, named `image`")]
    UnexpectedField,
    #[error("the upload exceeds the limit of {MAX_IMAGE_BYTES} bytes")]
    TooManyBytes,
    #[error(transparent)]
    Jpeg(#[from] JpegError),
    #[error("the request body stalled or its connection closed")]
    UploadInterrupted,
    #[error("the request exceeded the request timeout")]
    Timeout,
    #[error("too many uploads are in progress")]
    Overloaded,
    #[error("the storage quota is exhausted")]
    QuotaExceeded,
    #[error("the image storage is full or unavailable")]
    Storage(#[from] io::Error),
    #[error("the database is unavailable")]
    Database(#[from] sqlx::Error),
    #[error("an internal error occurred")]
    Internal,
}

/// The body of every error response.
#[derive(Serialize, ToSchema)]
pub struct ErrorResponse {
    error: ErrorDetail,
}

#[derive(Serialize, ToSchema)]
struct ErrorDetail {
    code: ErrorCode,
    /// The cause, in technical English. The wording may change.
    message: String,
}

/// A stable identifier of the cause.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ErrorCode {
    NotFound,
    MethodNotAllowed,
    NotMultipart,
    MalformedMultipart,
    MissingImage,
    UnexpectedField,
    TooManyBytes,
    TooManyPixels,
    NotJpeg,
    IncompleteJpeg,
    MalformedJpeg,
    UnsupportedJpeg,
    MetadataPresent,
    TrailingBytes,
    UploadInterrupted,
    Timeout,
    Overloaded,
    QuotaExceeded,
    StorageUnavailable,
    DatabaseUnavailable,
    Internal,
}

impl ApiError {
    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        use ErrorCode as Code;
        use StatusCode as Status;

        match self {
            Self::NotFound => (Status::NOT_FOUND, Code::NotFound),
            Self::MethodNotAllowed => (Status::METHOD_NOT_ALLOWED, Code::MethodNotAllowed),
            Self::NotMultipart => (Status::UNSUPPORTED_MEDIA_TYPE, Code::NotMultipart),
            Self::MalformedMultipart(_) => (Status::BAD_REQUEST, Code::MalformedMultipart),
            Self::MissingImage => (Status::BAD_REQUEST, Code::MissingImage),
            Self::UnexpectedField => (Status::BAD_REQUEST, Code::UnexpectedField),
            Self::TooManyBytes => (Status::PAYLOAD_TOO_LARGE, Code::TooManyBytes),
            Self::Jpeg(error) => match error {
                JpegError::NotJpeg { .. } => (Status::UNSUPPORTED_MEDIA_TYPE, Code::NotJpeg),
                JpegError::Unsupported(_) => {
                    (Status::UNSUPPORTED_MEDIA_TYPE, Code::UnsupportedJpeg)
                }
                JpegError::Incomplete(_) => (Status::UNPROCESSABLE_ENTITY, Code::IncompleteJpeg),
                JpegError::Malformed(_) => (Status::UNPROCESSABLE_ENTITY, Code::MalformedJpeg),
                JpegError::Metadata { .. } => (Status::UNPROCESSABLE_ENTITY, Code::MetadataPresent),
                JpegError::TrailingBytes => (Status::UNPROCESSABLE_ENTITY, Code::TrailingBytes),
                JpegError::TooManyPixels(_) => (Status::UNPROCESSABLE_ENTITY, Code::TooManyPixels),
            },
            Self::UploadInterrupted => (Status::SERVICE_UNAVAILABLE, Code::UploadInterrupted),
            Self::Timeout => (Status::SERVICE_UNAVAILABLE, Code::Timeout),
            Self::Overloaded => (Status::SERVICE_UNAVAILABLE, Code::Overloaded),
            Self::QuotaExceeded => (Status::SERVICE_UNAVAILABLE, Code::QuotaExceeded),
            Self::Storage(_) => (Status::SERVICE_UNAVAILABLE, Code::StorageUnavailable),
            Self::Database(_) => (Status::SERVICE_UNAVAILABLE, Code::DatabaseUnavailable),
            Self::Internal => (Status::SERVICE_UNAVAILABLE, Code::Internal),
        }
    }

    /// Logs only the failures that an operator can fix. Their causes hold no client data.
    fn log_cause(&self) {
        match self {
            Self::Storage(cause) => tracing::error!("{self}: {cause}"),
            Self::Database(cause) => tracing::error!("{self}: {cause}"),
            Self::Overloaded | Self::QuotaExceeded => tracing::warn!("{self}"),
            _ => {}
        }
    }
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::TooManyBytes,
            StatusCode::BAD_REQUEST => Self::MalformedMultipart(error.body_text()),
            // axum reports a failed read from the connection as 500.
            _ => Self::UploadInterrupted,
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        self.log_cause();
        let (status, code) = self.get_status_and_code();
        let message = self.to_string();
        let error = ErrorDetail { code, message };
        (status, Json(ErrorResponse { error })).into_response()
    }
}
