//! Discards the unread part of a request body in the background.
//!
//! hyper closes the connection when a body is dropped unread. A client that is still sending then
//! gets a broken pipe instead of the response, and the app would retry a refusal that is final.

use std::{
    mem,
    pin::Pin,
    task::{Context, Poll, ready},
    time::Duration,
};

use axum::{
    body::{Body, BodyDataStream, Bytes},
    extract::{Request, State},
};
use futures_util::{Stream, StreamExt};

use crate::limits::MAX_IMAGE_BYTES;

/// Larger than the image limit, so that the sender of an oversized image receives its 413.
const MAX_DISCARDED_BYTES: usize = 4 * MAX_IMAGE_BYTES;

pub async fn wrap_request_body(State(timeout): State<Duration>, request: Request) -> Request {
    request.map(|body| {
        Body::from_stream(LingeringBody {
            stream: body.into_data_stream(),
            is_finished: false,
            timeout,
        })
    })
}

struct LingeringBody {
    stream: BodyDataStream,
    is_finished: bool,
    timeout: Duration,
}

impl Stream for LingeringBody {
    type Item = Result<Bytes, axum::Error>;

    fn poll_next(mut self: Pin<&mut Self>, context: &mut Context<'_>) -> Poll<Option<Self::Item>> {
        let item = ready!(self.stream.poll_next_unpin(context));
        self.is_finished = !matches!(item, Some(Ok(_)));
        Poll::Ready(item)
    }
}

impl Drop for LingeringBody {
    fn drop(&mut self) {
        if !self.is_finished {
            let stream = mem::replace(&mut self.stream, Body::empty().into_data_stream());
            tokio::spawn(tokio::time::timeout(self.timeout, discard_stream(stream)));
        }
    }
}

async fn discard_stream(mut stream: BodyDataStream) {
    let mut byte_count = 0;
    while byte_count <= MAX_DISCARDED_BYTES
        && let Some(Ok(chunk)) = stream.next().await
    {
        byte_count += chunk.len();
    }
}
