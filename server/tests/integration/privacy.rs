//! The server keeps nothing about the sender and returns no image.

use std::{fs, time::SystemTime};

use reqwest::{
    header::{COOKIE, SET_COOKIE, USER_AGENT},
    multipart::{Form, Part},
};
use rustix::process::Signal;
use sqlx::PgPool;

use crate::support::{
    TestServer, assert_error, create_form,
    images::{add_exif, compute_sha256, create_jpeg},
};

#[sqlx::test]
async fn the_table_has_no_column_for_a_sender_or_a_time_of_day(pool: PgPool) {
    let columns: Vec<String> = sqlx::query_scalar(
        "SELECT column_name || ' ' || data_type FROM information_schema.columns
         WHERE table_name = 'contributions' ORDER BY ordinal_position",
    )
    .fetch_all(&pool)
    .await
    .unwrap();

    assert_eq!(
        columns.join(", "),
        "id uuid, sha256 text, byte_count bigint, width integer, height integer, received_on date"
    );
}

#[sqlx::test]
async fn modification_times_do_not_reveal_the_upload_time(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    server.upload_image(&create_jpeg(0)).await;

    let root = server.directory.path();
    let image_path = server.list_files("images").remove(0);
    for path in [image_path, root.join("images"), root.join("partial")] {
        let modified = fs::metadata(&path).unwrap().modified().unwrap();
        assert_eq!(modified, SystemTime::UNIX_EPOCH, "{path:?}");
    }
}

#[sqlx::test]
async fn the_client_file_name_is_not_used_in_a_path(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let image = create_jpeg(0);
    let part = Part::bytes(image.clone()).file_name("../north-slope.jpg");

    server.upload_form(Form::new().part("image", part)).await;

    let root = server.directory.path();
    let expected_path = root.join(format!("images/{}.jpg", compute_sha256(&image)));
    assert_eq!(server.list_files("images"), [expected_path]);
    assert!(!root.join("north-slope.jpg").exists());
}

#[sqlx::test]
async fn accepted_and_refused_uploads_are_not_logged(pool: PgPool) {
    let mut server = TestServer::start(&pool).await;
    for image in [create_jpeg(0), add_exif(&create_jpeg(1))] {
        let request = server
            .create_upload_request()
            .header(USER_AGENT, "Phone/1.0")
            .header(COOKIE, "id=1")
            .multipart(create_form(&image));
        request.send().await.unwrap();
    }

    server.send_signal(Signal::TERM);
    server.wait_for_exit().await;

    let log = server.process.log.await.unwrap().unwrap();
    assert_eq!(log, " INFO shutting down\n");
}

#[sqlx::test]
async fn a_failure_is_logged_without_a_client_address_or_time(pool: PgPool) {
    let mut server = TestServer::start_with_arguments(&pool, &["--storage-quota-bytes=0"]).await;
    server.upload_image(&create_jpeg(0)).await;

    server.send_signal(Signal::TERM);
    server.wait_for_exit().await;

    let log = server.process.log.await.unwrap().unwrap();
    assert_eq!(
        log,
        " WARN the storage quota is exhausted\n INFO shutting down\n"
    );
}

#[sqlx::test]
async fn the_response_sets_no_cookie(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let response = server.upload_image(&create_jpeg(0)).await;

    assert!(!response.headers().contains_key(SET_COOKIE));
}

#[sqlx::test]
async fn a_stored_image_cannot_be_read_back(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let image = create_jpeg(0);
    server.upload_image(&image).await;
    let sha256 = compute_sha256(&image);

    for path in [
        format!("/contributions/{sha256}"),
        format!("/images/{sha256}.jpg"),
    ] {
        assert_error(server.get_path(&path).await, 404, "not_found").await;
    }
}

#[sqlx::test]
async fn contributions_cannot_be_listed(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    assert_error(
        server.get_path("/contributions").await,
        405,
        "method_not_allowed",
    )
    .await;
}
