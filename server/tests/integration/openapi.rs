use threeprong_server::openapi::render_document;

#[test]
fn committed_document_matches_the_handlers() {
    assert!(
        include_str!("../../openapi.json") == render_document().unwrap(),
        "openapi.json is stale; in server/, run `cargo run --bin export-openapi > openapi.json`"
    );
}
