//! The multipart body of `POST /contributions`.

use axum::{
    extract::{FromRequest, Multipart, Request, multipart::Field},
    http::{HeaderMap, header::CONTENT_LENGTH},
};
use utoipa::ToSchema;

use crate::{
    error::ApiError,
    jpeg::{Dimensions, JpegValidator},
    limits::{MAX_IMAGE_BYTES, MAX_REQUEST_BYTES},
    storage::{PartialFile, Storage},
};

/// A form with exactly one field.
#[derive(ToSchema)]
pub struct UploadForm {
    /// A complete baseline or progressive JPEG, at most 8 MiB and 2048 x 2048 pixels, with no
    /// APP1-APP15 or COM segment, no APP0 segment other than JFIF, and no bytes after EOI.
    /// The part's file name and content type are ignored.
    #[schema(rename = "image", value_type = String, format = Binary, content_media_type = "image/jpeg")]
    multipart: Multipart,
}

/// Checks the request headers. It reads none of the body.
impl<S: Send + Sync> FromRequest<S> for UploadForm {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> Result<Self, ApiError> {
        if get_content_length(request.headers()).is_some_and(|length| length > MAX_REQUEST_BYTES) {
            return Err(ApiError::TooManyBytes);
        }
        let multipart = Multipart::from_request(request, state)
            .await
            .map_err(|_| ApiError::NotMultipart)?;
        Ok(Self { multipart })
    }
}

impl UploadForm {
    /// Streams the image to a partial file in `storage`, and stops at the first invalid byte.
    pub async fn receive_image(
        mut self,
        storage: &Storage,
    ) -> Result<(PartialFile, Dimensions), ApiError> {
        let field = self.multipart.next_field().await?;
        let field = field.ok_or(ApiError::MissingImage)?;
        if field.name() != Some("image") {
            return Err(ApiError::UnexpectedField);
        }
        let image = write_image(field, storage).await?;

        match self.multipart.next_field().await? {
            Some(_) => Err(ApiError::UnexpectedField),
            None => Ok(image),
        }
    }
}

async fn write_image(
    mut field: Field<'_>,
    storage: &Storage,
) -> Result<(PartialFile, Dimensions), ApiError> {
    let mut writer = storage.create_partial_file().await?;
    let mut validator = JpegValidator::default();
    let mut byte_count = 0;
    while let Some(chunk) = field.chunk().await? {
        byte_count += chunk.len();
        if byte_count > MAX_IMAGE_BYTES {
            return Err(ApiError::TooManyBytes);
        }
        validator.update(&chunk)?;
        writer.write_chunk(chunk).await?;
    }
    let dimensions = validator.finish()?;
    Ok((writer.finish().await?, dimensions))
}

fn get_content_length(headers: &HeaderMap) -> Option<usize> {
    headers.get(CONTENT_LENGTH)?.to_str().ok()?.parse().ok()
}
