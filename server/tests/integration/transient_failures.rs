//! Failures that a retry can fix. Each must be a 503, because the app never retries a 4xx.

use std::fs;

use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool};
use tempfile::TempDir;
use tokio::process::Command;

use crate::support::{
    SERVER_BINARY, TestServer, assert_error,
    images::{create_jpeg, create_jpeg_with_size},
    wait_until,
};

/// Closes the connections to this test's database, and allows or refuses new ones.
async fn set_database_available(pool: &PgPool, is_available: bool) {
    let options = pool.connect_options();
    let name = options.get_database().unwrap();
    let admin_url = std::env::var("DATABASE_URL").unwrap();
    let mut admin = PgConnection::connect(&admin_url).await.unwrap();

    let statement = format!(r#"ALTER DATABASE "{name}" ALLOW_CONNECTIONS {is_available}"#);
    sqlx::query(AssertSqlSafe(statement))
        .execute(&mut admin)
        .await
        .unwrap();
    sqlx::query("SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity WHERE datname = $1")
        .bind(name)
        .execute(&mut admin)
        .await
        .unwrap();
}

/// Returns a server whose quota is exactly filled by `image`.
async fn start_full_server(pool: &PgPool, image: &[u8]) -> TestServer {
    let argument = format!("--storage-quota-bytes={}", image.len());
    let server = TestServer::start_with_arguments(pool, &[&argument]).await;
    assert_eq!(server.upload_image(image).await.status(), 201);
    server
}

#[sqlx::test]
async fn a_database_outage_is_a_503_and_stores_nothing(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    set_database_available(&pool, false).await;

    let response = server.upload_image(&create_jpeg(0)).await;

    assert_error(response, 503, "database_unavailable").await;
    set_database_available(&pool, true).await;
    server.assert_stored_count(0).await;
}

#[sqlx::test]
async fn a_retry_succeeds_after_a_database_outage(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    set_database_available(&pool, false).await;
    server.upload_image(&create_jpeg(0)).await;
    set_database_available(&pool, true).await;

    assert_eq!(server.upload_image(&create_jpeg(0)).await.status(), 201);
    server.assert_stored_count(1).await;
}

#[sqlx::test]
async fn health_is_503_during_a_database_outage(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    set_database_available(&pool, false).await;

    assert_error(
        server.get_path("/health").await,
        503,
        "database_unavailable",
    )
    .await;
}

#[sqlx::test]
async fn a_failed_commit_is_not_acknowledged(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    // A deferred constraint lets the second INSERT succeed and fails its COMMIT.
    sqlx::query("ALTER TABLE contributions ADD UNIQUE (width) DEFERRABLE INITIALLY DEFERRED")
        .execute(&pool)
        .await
        .unwrap();
    server.upload_image(&create_jpeg(0)).await;

    let response = server.upload_image(&create_jpeg(1)).await;

    assert_error(response, 503, "database_unavailable").await;
    assert_eq!(server.count_rows().await, 1);
}

#[sqlx::test]
async fn a_failed_write_is_a_503_and_stores_nothing(pool: PgPool) {
    // A file size limit fails a write in mid-file, as a full disk does.
    let mut command = Command::new("/bin/sh");
    command.args([
        "-c",
        r#"trap "" XFSZ; ulimit -f 64; exec "$0""#,
        SERVER_BINARY,
    ]);
    let server = TestServer::start_with_command(&pool, command, TempDir::new().unwrap()).await;

    let response = server.upload_image(&create_jpeg_with_size(1_000_000)).await;

    assert_error(response, 503, "storage_unavailable").await;
    server.assert_stored_count(0).await;
}

#[sqlx::test]
async fn a_failed_rename_commits_no_row(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    fs::remove_dir(server.directory.path().join("images")).unwrap();

    let response = server.upload_image(&create_jpeg(0)).await;

    assert_error(response, 503, "storage_unavailable").await;
    assert_eq!(server.count_rows().await, 0);
}

#[sqlx::test]
async fn a_new_image_past_the_quota_is_a_503(pool: PgPool) {
    let server = start_full_server(&pool, &create_jpeg(0)).await;

    let response = server.upload_image(&create_jpeg(1)).await;

    assert_error(response, 503, "quota_exceeded").await;
    server.assert_stored_count(1).await;
}

#[sqlx::test]
async fn a_repeated_upload_needs_no_quota(pool: PgPool) {
    let server = start_full_server(&pool, &create_jpeg(0)).await;

    assert_eq!(server.upload_image(&create_jpeg(0)).await.status(), 201);
}

#[sqlx::test]
async fn the_quota_counts_images_from_before_startup(pool: PgPool) {
    let first_server = TestServer::start(&pool).await;
    first_server
        .upload_image(&create_jpeg_with_size(10_000))
        .await;
    let server = TestServer::start_with_arguments(&pool, &["--storage-quota-bytes=10000"]).await;

    assert_error(
        server.upload_image(&create_jpeg(1)).await,
        503,
        "quota_exceeded",
    )
    .await;
}

#[sqlx::test]
async fn deleting_rows_frees_quota_without_a_restart(pool: PgPool) {
    let arguments = ["--storage-quota-bytes=10000", "--request-timeout-seconds=2"];
    let server = TestServer::start_with_arguments(&pool, &arguments).await;
    let large_image = create_jpeg_with_size(10_000);
    wait_until(async || server.upload_image(&large_image).await.status() == 201).await;

    sqlx::query("DELETE FROM contributions")
        .execute(&pool)
        .await
        .unwrap();

    wait_until(async || server.upload_image(&create_jpeg(1)).await.status() == 201).await;
    assert_eq!(server.count_rows().await, 1);
}

#[sqlx::test]
async fn an_upload_that_outlasts_the_queue_timeout_is_a_503(pool: PgPool) {
    let arguments = ["--max-concurrent-uploads=1", "--queue-timeout-seconds=1"];
    let server = TestServer::start_with_arguments(&pool, &arguments).await;
    let _upload = server.start_paused_upload(&create_jpeg(0)).await;

    assert_error(
        server.upload_image(&create_jpeg(1)).await,
        503,
        "overloaded",
    )
    .await;
}

#[sqlx::test]
async fn health_answers_while_every_upload_permit_is_taken(pool: PgPool) {
    let server = TestServer::start_with_arguments(&pool, &["--max-concurrent-uploads=1"]).await;
    let _upload = server.start_paused_upload(&create_jpeg(0)).await;

    assert_eq!(server.get_path("/health").await.status(), 200);
}

#[sqlx::test]
async fn a_request_timeout_is_a_503(pool: PgPool) {
    let server = TestServer::start_with_arguments(&pool, &["--request-timeout-seconds=1"]).await;

    let upload = server.start_paused_upload(&create_jpeg(0)).await;

    assert_error(upload.wait_for_response().await, 503, "timeout").await;
}

#[sqlx::test]
async fn a_stalled_body_is_a_503(pool: PgPool) {
    let server = TestServer::start_with_arguments(&pool, &["--read-timeout-seconds=3"]).await;

    let upload = server.start_paused_upload(&create_jpeg(0)).await;

    assert_error(upload.wait_for_response().await, 503, "upload_interrupted").await;
    server.assert_stored_count(0).await;
}

#[sqlx::test]
async fn a_disconnected_client_leaves_no_partial_file(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    server
        .start_paused_upload(&create_jpeg(0))
        .await
        .disconnect();

    wait_until(async || server.list_files("partial").is_empty()).await;
    server.assert_stored_count(0).await;
}
