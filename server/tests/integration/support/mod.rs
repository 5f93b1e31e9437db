pub mod images;
mod process;
mod server;

use std::time::Duration;

use reqwest::Response;
use serde_json::Value;

pub use process::{SERVER_BINARY, ServerProcess};
pub use server::{TestServer, create_client, create_form, get_database_url};

/// Bounds a test that would otherwise hang. No passing test comes near it.
const WAIT_TIMEOUT: Duration = Duration::from_secs(60);

/// Asserts the status and the error envelope's code, and returns its message.
pub async fn assert_error(response: Response, expected_status: u16, expected_code: &str) -> String {
    let status = response.status().as_u16();
    let body: Value = response.json().await.unwrap();
    assert_eq!(
        (status, body["error"]["code"].as_str()),
        (expected_status, Some(expected_code)),
        "{body}"
    );
    body["error"]["message"].as_str().unwrap().to_owned()
}

pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    tokio::time::timeout(WAIT_TIMEOUT, async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(20)).await;
        }
    })
    .await
    .expect("the condition did not become true");
}
