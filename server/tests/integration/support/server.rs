//! A running server with its own database and storage directory, and a client for it.

use std::{fs, io, path::PathBuf, process::ExitStatus};

use futures_util::{StreamExt, stream};
use reqwest::{
    Body, Client, Method, RequestBuilder, Response,
    multipart::{Form, Part},
};
use rustix::process::{Pid, Signal, kill_process};
use sqlx::{ConnectOptions, PgPool};
use tempfile::TempDir;
use tokio::{process::Command, sync::oneshot, task::JoinHandle};

use super::{SERVER_BINARY, ServerProcess, WAIT_TIMEOUT, wait_until};

pub struct TestServer {
    pub process: ServerProcess,
    pub directory: TempDir,
    pool: PgPool,
    client: Client,
}

/// An upload that has sent half of its image.
pub struct PausedUpload {
    resume_sender: oneshot::Sender<()>,
    response: JoinHandle<reqwest::Result<Response>>,
}

impl TestServer {
    pub async fn start(pool: &PgPool) -> Self {
        Self::start_with_arguments(pool, &[]).await
    }

    pub async fn start_with_arguments(pool: &PgPool, arguments: &[&str]) -> Self {
        let mut command = Command::new(SERVER_BINARY);
        command.args(arguments);
        Self::start_with_command(pool, command, TempDir::new().unwrap()).await
    }

    pub async fn start_with_command(pool: &PgPool, command: Command, directory: TempDir) -> Self {
        let process =
            ServerProcess::start(command, &get_database_url(pool), directory.path()).await;
        Self {
            process: process.unwrap(),
            directory,
            pool: pool.clone(),
            client: create_client(),
        }
    }

    pub fn create_request(&self, method: Method, path: &str) -> RequestBuilder {
        let url = format!("http://{}{path}", self.process.address);
        self.client.request(method, url)
    }

    pub fn create_upload_request(&self) -> RequestBuilder {
        self.create_request(Method::POST, "/contributions")
    }

    pub async fn get_path(&self, path: &str) -> Response {
        self.create_request(Method::GET, path).send().await.unwrap()
    }

    pub async fn upload_form(&self, form: Form) -> Response {
        let request = self.create_upload_request().multipart(form);
        request.send().await.unwrap()
    }

    pub async fn upload_image(&self, image: &[u8]) -> Response {
        self.upload_form(create_form(image)).await
    }

    /// Sends the first half of `image` and waits until the server has opened its partial file.
    pub async fn start_paused_upload(&self, image: &[u8]) -> PausedUpload {
        let mut first_half = image.to_vec();
        let second_half = first_half.split_off(image.len() / 2);
        let (resume_sender, resume_receiver) = oneshot::channel();
        let chunks = stream::iter([Ok(first_half)]).chain(stream::once(async move {
            resume_receiver.await.map_err(io::Error::other)?;
            io::Result::Ok(second_half)
        }));
        let form = Form::new().part("image", Part::stream(Body::wrap_stream(chunks)));
        let response = tokio::spawn(self.create_upload_request().multipart(form).send());

        wait_until(async || response.is_finished() || !self.list_files("partial").is_empty()).await;
        PausedUpload {
            resume_sender,
            response,
        }
    }

    pub fn send_signal(&self, signal: Signal) {
        let process_id = self.process.child.id().unwrap().cast_signed();
        kill_process(Pid::from_raw(process_id).unwrap(), signal).unwrap();
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        let exit = tokio::time::timeout(WAIT_TIMEOUT, self.process.child.wait());
        exit.await.unwrap().unwrap()
    }

    pub fn list_files(&self, subdirectory: &str) -> Vec<PathBuf> {
        fs::read_dir(self.directory.path().join(subdirectory))
            .unwrap()
            .map(|entry| entry.unwrap().path())
            .collect()
    }

    pub async fn count_rows(&self) -> i64 {
        sqlx::query_scalar("SELECT count(*) FROM contributions")
            .fetch_one(&self.pool)
            .await
            .unwrap()
    }

    /// Asserts `expected_count` rows, as many image files, and no partial file.
    pub async fn assert_stored_count(&self, expected_count: usize) {
        assert_eq!(self.count_rows().await, expected_count as i64);
        assert_eq!(self.list_files("images").len(), expected_count);
        assert_eq!(self.list_files("partial"), Vec::<PathBuf>::new());
    }
}

impl PausedUpload {
    /// Sends the second half and returns the response.
    pub async fn resume(self) -> Response {
        self.resume_sender.send(()).unwrap();
        self.response.await.unwrap().unwrap()
    }

    /// Returns the response without sending the second half.
    pub async fn wait_for_response(self) -> Response {
        self.response.await.unwrap().unwrap()
    }

    /// Closes the connection without sending the second half.
    pub fn disconnect(self) {
        drop(self.resume_sender);
    }
}

pub fn create_client() -> Client {
    let builder = Client::builder().no_proxy().timeout(WAIT_TIMEOUT);
    builder.build().unwrap()
}

/// Returns the form that the app sends.
pub fn create_form(image: &[u8]) -> Form {
    let part = Part::bytes(image.to_vec()).file_name("upload.jpg");
    Form::new().part("image", part.mime_str("image/jpeg").unwrap())
}

pub fn get_database_url(pool: &PgPool) -> String {
    pool.connect_options().to_url_lossy().to_string()
}
