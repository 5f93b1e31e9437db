//! The OpenAPI document, generated from the handlers.

use utoipa::OpenApi;

use crate::http;

#[derive(OpenApi)]
#[openapi(info(title = "Threeprong contribution API"))]
struct ApiDocument;

/// Returns the contents of `openapi.json`.
pub fn render_document() -> anyhow::Result<String> {
    let mut document = ApiDocument::openapi().merge_from(http::create_routes().into_openapi());
    // The crate has no `license` field, for which utoipa emits a license with an empty name.
    document.info.license = None;
    Ok(document.to_pretty_json()? + "\n")
}
