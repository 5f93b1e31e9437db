//! Requests that get a final 4xx.

use std::io;

use futures_util::stream;
use reqwest::{
    Body,
    header::CONTENT_TYPE,
    multipart::{Form, Part},
};
use sqlx::PgPool;
use threeprong_server::limits::{MAX_IMAGE_BYTES, MAX_IMAGE_DIMENSION};
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::TcpStream,
};

use crate::support::{
    TestServer, assert_error, create_form,
    images::{add_exif, create_jpeg, create_jpeg_with_dimensions, create_jpeg_with_size},
};

const MULTIPART_TYPE: &str = "multipart/form-data; boundary=BOUNDARY";
const IMAGE_PART_HEADER: &[u8] =
    b"--BOUNDARY\r\nContent-Disposition: form-data; name=\"image\"\r\n\r\n";

/// Asserts that `form` is refused and that nothing is stored. Returns the error message.
async fn assert_form_refused(pool: PgPool, form: Form, status: u16, code: &str) -> String {
    let server = TestServer::start(&pool).await;
    let message = assert_error(server.upload_form(form).await, status, code).await;
    server.assert_stored_count(0).await;
    message
}

async fn post_raw_multipart(server: &TestServer, body: Vec<u8>) -> reqwest::Response {
    let request = server.create_upload_request().body(body);
    request
        .header(CONTENT_TYPE, MULTIPART_TYPE)
        .send()
        .await
        .unwrap()
}

/// Writes the whole request before reading, as Android's HTTP client does. Returns the status line.
async fn write_then_read(server: &TestServer, content_length: usize, body: &[u8]) -> String {
    let mut connection = TcpStream::connect(&server.process.address).await.unwrap();
    let head = format!(
        "POST /contributions HTTP/1.1\r\nHost: localhost\r\n\
         Content-Type: {MULTIPART_TYPE}\r\nContent-Length: {content_length}\r\n\r\n"
    );
    connection.write_all(head.as_bytes()).await.unwrap();
    connection.write_all(body).await.unwrap();
    let status_line = BufReader::new(connection).lines().next_line().await;
    status_line.unwrap().unwrap()
}

#[sqlx::test]
async fn refuses_a_png_and_names_its_type(pool: PgPool) {
    let form = create_form(b"\x89PNG\r\n\x1a\n\0\0\0\rIHDR");

    let message = assert_form_refused(pool, form, 415, "not_jpeg").await;

    assert!(message.contains("image/png"), "{message}");
}

#[sqlx::test]
async fn refuses_an_empty_file(pool: PgPool) {
    assert_form_refused(pool, create_form(b""), 415, "not_jpeg").await;
}

#[sqlx::test]
async fn refuses_a_truncated_jpeg(pool: PgPool) {
    let image = create_jpeg(0);
    let form = create_form(&image[..image.len() - 100]);

    assert_form_refused(pool, form, 422, "incomplete_jpeg").await;
}

#[sqlx::test]
async fn refuses_exif_and_names_its_segment(pool: PgPool) {
    let form = create_form(&add_exif(&create_jpeg(0)));

    let message = assert_form_refused(pool, form, 422, "metadata_present").await;

    assert!(message.contains("APP1"), "{message}");
}

#[sqlx::test]
async fn refuses_trailing_bytes(pool: PgPool) {
    let form = create_form(&[&create_jpeg(0), &b"36.07N 81.78W"[..]].concat());

    assert_form_refused(pool, form, 422, "trailing_bytes").await;
}

#[sqlx::test]
async fn refuses_a_width_past_the_pixel_limit(pool: PgPool) {
    let form = create_form(&create_jpeg_with_dimensions(MAX_IMAGE_DIMENSION + 1, 8));

    let message = assert_form_refused(pool, form, 422, "too_many_pixels").await;

    assert!(message.contains("2049 x 8"), "{message}");
}

#[sqlx::test]
async fn refuses_a_height_past_the_pixel_limit(pool: PgPool) {
    let form = create_form(&create_jpeg_with_dimensions(8, MAX_IMAGE_DIMENSION + 1));

    assert_form_refused(pool, form, 422, "too_many_pixels").await;
}

#[sqlx::test]
async fn refuses_an_image_one_byte_past_the_limit(pool: PgPool) {
    let form = create_form(&create_jpeg_with_size(MAX_IMAGE_BYTES + 1));

    assert_form_refused(pool, form, 413, "too_many_bytes").await;
}

#[sqlx::test]
async fn refuses_an_oversized_body_without_content_length(pool: PgPool) {
    let chunks = stream::iter([io::Result::Ok(create_jpeg_with_size(2 * MAX_IMAGE_BYTES))]);
    let form = Form::new().part("image", Part::stream(Body::wrap_stream(chunks)));

    assert_form_refused(pool, form, 413, "too_many_bytes").await;
}

#[sqlx::test]
async fn refuses_a_field_after_the_image(pool: PgPool) {
    let form = create_form(&create_jpeg(0)).text("latitude", "36.07");

    assert_form_refused(pool, form, 400, "unexpected_field").await;
}

#[sqlx::test]
async fn refuses_a_second_image(pool: PgPool) {
    let form = create_form(&create_jpeg(0)).part("image", Part::bytes(create_jpeg(1)));

    assert_form_refused(pool, form, 400, "unexpected_field").await;
}

#[sqlx::test]
async fn refuses_an_image_under_another_field_name(pool: PgPool) {
    let form = Form::new().part("photo", Part::bytes(create_jpeg(0)));

    assert_form_refused(pool, form, 400, "unexpected_field").await;
}

#[sqlx::test]
async fn refuses_a_form_without_fields(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let response = post_raw_multipart(&server, b"--BOUNDARY--\r\n".to_vec()).await;

    assert_error(response, 400, "missing_image").await;
}

#[sqlx::test]
async fn refuses_a_form_without_a_closing_boundary(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let response = post_raw_multipart(&server, [IMAGE_PART_HEADER, &create_jpeg(0)].concat()).await;

    assert_error(response, 400, "malformed_multipart").await;
    server.assert_stored_count(0).await;
}

#[sqlx::test]
async fn refuses_a_body_that_is_not_multipart(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let request = server.create_upload_request().body(create_jpeg(0));

    assert_error(request.send().await.unwrap(), 415, "not_multipart").await;
}

#[sqlx::test]
async fn refuses_an_oversized_content_length_before_the_body_arrives(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let status_line = write_then_read(&server, 100 * MAX_IMAGE_BYTES, b"").await;

    assert_eq!(status_line, "HTTP/1.1 413 Payload Too Large");
}

#[sqlx::test]
async fn refuses_metadata_before_the_rest_of_the_image_arrives(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let upload = server.start_paused_upload(&add_exif(&create_jpeg(0))).await;

    assert_error(upload.wait_for_response().await, 422, "metadata_present").await;
}

#[sqlx::test]
async fn a_client_that_reads_only_after_sending_receives_its_refusal(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    // Larger than the socket buffers, so that the write fails unless the server reads it.
    let body = [
        IMAGE_PART_HEADER,
        &create_jpeg_with_size(3 * MAX_IMAGE_BYTES),
    ]
    .concat();

    let status_line = write_then_read(&server, body.len(), &body).await;

    assert_eq!(status_line, "HTTP/1.1 413 Payload Too Large");
}
