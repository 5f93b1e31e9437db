//! Startup, shutdown and cleanup.

use std::{
    fs::{self, File},
    path::{Path, PathBuf},
    time::{Duration, SystemTime},
};

use rustix::process::Signal;
use sqlx::PgPool;
use tempfile::TempDir;
use tokio::{
    net::{TcpSocket, TcpStream},
    process::Command,
};

use crate::support::{
    SERVER_BINARY, ServerProcess, TestServer, create_client, create_form, get_database_url,
    images::create_jpeg, wait_until,
};

fn create_partial_file(storage_directory: &Path, name: &str, modified_at: SystemTime) -> PathBuf {
    let partial_directory = storage_directory.join("partial");
    fs::create_dir_all(&partial_directory).unwrap();
    let path = partial_directory.join(name);
    let file = File::create(&path).unwrap();
    file.set_modified(modified_at).unwrap();
    path
}

#[sqlx::test(migrations = false)]
async fn migrates_an_empty_database_at_startup(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    assert_eq!(server.count_rows().await, 0);
}

#[sqlx::test]
async fn creates_a_missing_storage_directory(pool: PgPool) {
    let parent = TempDir::new().unwrap();
    let storage_directory = parent.path().join("nested/storage");

    let command = Command::new(SERVER_BINARY);
    ServerProcess::start(command, &get_database_url(&pool), &storage_directory)
        .await
        .unwrap();

    assert!(storage_directory.join("images").is_dir());
}

#[sqlx::test]
async fn health_is_200(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let response = server.get_path("/health").await;

    assert_eq!(response.status(), 200);
    assert_eq!(response.text().await.unwrap(), r#"{"status":"ok"}"#);
}

#[tokio::test]
async fn exits_with_one_message_when_the_database_is_unreachable() {
    // A bound socket that does not listen reserves a port on which no connection succeeds.
    let socket = TcpSocket::new_v4().unwrap();
    socket.bind("127.0.0.1:0".parse().unwrap()).unwrap();
    let address = socket.local_addr().unwrap();
    let directory = TempDir::new().unwrap();

    let output = Command::new(SERVER_BINARY)
        .env(
            "DATABASE_URL",
            format!("postgres://user:example@{address}/db"),
        )
        .env("STORAGE_DIRECTORY", directory.path())
        .output()
        .await
        .unwrap();

    let stderr = String::from_utf8(output.stderr).unwrap();
    let expected_start = format!("error: cannot connect to PostgreSQL at {address} (DATABASE_URL)");
    assert_eq!(output.status.code(), Some(1));
    assert!(stderr.starts_with(&expected_start), "{stderr}");
    assert_eq!(stderr.lines().count(), 1);
    assert!(!stderr.contains("example"), "the message has the password");
}

#[sqlx::test]
async fn finishes_an_upload_in_progress_before_exiting(pool: PgPool) {
    let mut server = TestServer::start(&pool).await;
    let upload = server.start_paused_upload(&create_jpeg(0)).await;

    server.send_signal(Signal::TERM);
    wait_until(async || TcpStream::connect(&server.process.address).await.is_err()).await;

    assert_eq!(upload.resume().await.status(), 201);
    assert!(server.wait_for_exit().await.success());
    server.assert_stored_count(1).await;
}

#[sqlx::test]
async fn exits_cleanly_on_sigint(pool: PgPool) {
    let mut server = TestServer::start(&pool).await;

    server.send_signal(Signal::INT);

    assert!(server.wait_for_exit().await.success());
}

#[sqlx::test]
async fn startup_removes_only_partial_files_older_than_the_request_timeout(pool: PgPool) {
    let directory = TempDir::new().unwrap();
    let now = SystemTime::now();
    create_partial_file(
        directory.path(),
        "abandoned",
        now - Duration::from_secs(700),
    );
    let recent_path =
        create_partial_file(directory.path(), "recent", now - Duration::from_secs(200));
    let mut command = Command::new(SERVER_BINARY);
    command.arg("--request-timeout-seconds=600");

    let server = TestServer::start_with_command(&pool, command, directory).await;

    assert_eq!(server.list_files("partial"), [recent_path]);
}

#[sqlx::test]
async fn startup_keeps_a_recent_partial_file_whose_timestamps_are_erased(pool: PgPool) {
    let directory = TempDir::new().unwrap();
    let path = create_partial_file(directory.path(), "synced", SystemTime::UNIX_EPOCH);

    let server =
        TestServer::start_with_command(&pool, Command::new(SERVER_BINARY), directory).await;

    assert_eq!(server.list_files("partial"), [path]);
}

#[sqlx::test]
async fn removes_abandoned_partial_files_while_running(pool: PgPool) {
    let server = TestServer::start_with_arguments(&pool, &["--request-timeout-seconds=1"]).await;

    let path = create_partial_file(server.directory.path(), "abandoned", SystemTime::now());

    wait_until(async || !path.exists()).await;
}

#[sqlx::test]
async fn two_instances_share_one_database_and_directory(pool: PgPool) {
    let first_server = TestServer::start(&pool).await;
    let image = create_jpeg(0);
    let paused_upload = first_server.start_paused_upload(&image).await;

    let command = Command::new(SERVER_BINARY);
    let second_process = ServerProcess::start(
        command,
        &get_database_url(&pool),
        first_server.directory.path(),
    )
    .await
    .unwrap();
    let second_response = create_client()
        .post(format!("http://{}/contributions", second_process.address))
        .multipart(create_form(&image))
        .send()
        .await
        .unwrap();

    assert_eq!(second_response.status(), 201);
    assert_eq!(paused_upload.resume().await.status(), 201);
    first_server.assert_stored_count(1).await;
}
