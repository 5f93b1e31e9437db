//! Uploads that the server accepts.

use std::fs;

use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;
use threeprong_server::limits::{MAX_IMAGE_BYTES, MAX_IMAGE_DIMENSION};

use crate::support::{
    TestServer,
    images::{
        JpegOptions, compute_sha256, create_jpeg, create_jpeg_with_dimensions,
        create_jpeg_with_size, encode_jpeg,
    },
};

#[sqlx::test]
async fn replies_201_with_the_hash(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let image = create_jpeg(0);

    let response = server.upload_image(&image).await;

    assert_eq!(response.status(), 201);
    let body: Value = response.json().await.unwrap();
    assert_eq!(body, json!({ "sha256": compute_sha256(&image) }));
}

#[sqlx::test]
async fn stores_the_image_under_its_hash(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let image = create_jpeg_with_dimensions(640, 480);

    server.upload_image(&image).await;

    let relative_path = format!("images/{}.jpg", compute_sha256(&image));
    let stored_image = fs::read(server.directory.path().join(relative_path)).unwrap();
    assert!(stored_image == image);
}

#[sqlx::test]
async fn records_the_hash_size_and_dimensions(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let image = create_jpeg_with_dimensions(40, 30);

    server.upload_image(&image).await;

    let rows: Vec<(String, i64, i32, i32)> =
        sqlx::query_as("SELECT sha256, byte_count, width, height FROM contributions")
            .fetch_all(&pool)
            .await
            .unwrap();
    assert_eq!(rows, [(compute_sha256(&image), image.len() as i64, 40, 30)]);
}

#[sqlx::test]
async fn accepts_a_progressive_jpeg(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let image = encode_jpeg(&JpegOptions {
        is_progressive: true,
        ..JpegOptions::default()
    });

    assert_eq!(server.upload_image(&image).await.status(), 201);
}

#[sqlx::test]
async fn accepts_an_image_at_the_byte_limit(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let image = create_jpeg_with_size(MAX_IMAGE_BYTES);

    assert_eq!(server.upload_image(&image).await.status(), 201);
}

#[sqlx::test]
async fn accepts_an_image_at_the_pixel_limit(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    for (width, height) in [(MAX_IMAGE_DIMENSION, 8), (8, MAX_IMAGE_DIMENSION)] {
        let image = create_jpeg_with_dimensions(width, height);
        assert_eq!(server.upload_image(&image).await.status(), 201);
    }
}

#[sqlx::test]
async fn stores_one_copy_of_a_repeated_upload(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let image = create_jpeg(0);
    server.upload_image(&image).await;

    assert_eq!(server.upload_image(&image).await.status(), 201);
    server.assert_stored_count(1).await;
}

#[sqlx::test]
async fn stores_one_copy_of_concurrent_identical_uploads(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let image = create_jpeg(0);

    let responses = join_all((0..6).map(|_| server.upload_image(&image))).await;

    assert!(responses.iter().all(|response| response.status() == 201));
    server.assert_stored_count(1).await;
}

#[sqlx::test]
async fn a_repeated_upload_restores_a_damaged_file(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let image = create_jpeg(0);
    server.upload_image(&image).await;
    let image_path = server.list_files("images").remove(0);
    fs::write(&image_path, b"damaged").unwrap();

    server.upload_image(&image).await;

    assert!(fs::read(image_path).unwrap() == image);
}
