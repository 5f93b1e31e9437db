//! Prints the OpenAPI document that is committed as `openapi.json`.

fn main() -> anyhow::Result<()> {
    print!("{}", threeprong_server::openapi::render_document()?);
    Ok(())
}
