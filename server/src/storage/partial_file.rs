//! The file of an upload in progress.

use std::{
    fs::File,
    io::{self, IoSlice, Write},
    mem,
    sync::Arc,
};

use axum::body::Bytes;
use sha2::{Digest, Sha256};
use tempfile::{NamedTempFile, TempPath};
use tokio::task::{JoinHandle, spawn_blocking};

use super::erase_timestamps;

/// Each write is a task on the blocking pool, so network chunks are batched to this size.
const BATCH_BYTES: usize = 128 * 1024;
const MAX_BATCH_CHUNKS: usize = 32;

/// Hashes and writes one batch of chunks while the next one arrives. Unlike a buffered
/// `tokio::fs::File`, it does not copy the chunks. Dropping it deletes the file.
pub struct PartialFileWriter {
    file: Arc<File>,
    path: TempPath,
    byte_count: u64,
    batch: Vec<Bytes>,
    /// Resolves to the hash state after the previous batch.
    pending_write: Option<JoinHandle<io::Result<Sha256>>>,
}

/// A fully written file in the partial directory. Dropping it deletes the file.
pub struct PartialFile {
    file: Arc<File>,
    pub(super) path: TempPath,
    pub sha256: String,
    pub byte_count: u64,
}

impl PartialFileWriter {
    pub(super) fn new(file: NamedTempFile) -> Self {
        let (file, path) = file.into_parts();
        Self {
            file: Arc::new(file),
            path,
            byte_count: 0,
            batch: Vec::new(),
            pending_write: None,
        }
    }

    pub async fn write_chunk(&mut self, chunk: Bytes) -> io::Result<()> {
        self.byte_count += chunk.len() as u64;
        self.batch.push(chunk);
        // Limiting the count too bounds the overhead of a client that sends tiny chunks.
        if self.batch.len() >= MAX_BATCH_CHUNKS
            || self.batch.iter().map(Bytes::len).sum::<usize>() >= BATCH_BYTES
        {
            self.start_write().await?;
        }
        Ok(())
    }

    pub async fn finish(mut self) -> io::Result<PartialFile> {
        if !self.batch.is_empty() {
            self.start_write().await?;
        }
        let hasher = self.wait_for_write().await?;
        Ok(PartialFile {
            file: self.file,
            path: self.path,
            sha256: hex::encode(hasher.finalize()),
            byte_count: self.byte_count,
        })
    }

    async fn start_write(&mut self) -> io::Result<()> {
        let mut hasher = self.wait_for_write().await?;
        let (mut file, batch) = (self.file.clone(), mem::take(&mut self.batch));
        self.pending_write = Some(spawn_blocking(move || {
            for chunk in &batch {
                hasher.update(chunk);
            }
            write_chunks(&mut file, &batch)?;
            Ok(hasher)
        }));
        Ok(())
    }

    async fn wait_for_write(&mut self) -> io::Result<Sha256> {
        match self.pending_write.take() {
            Some(task) => task.await?,
            None => Ok(Sha256::new()),
        }
    }
}

impl PartialFile {
    /// Erases the file's timestamps and syncs it to disk.
    pub async fn sync(&self) -> io::Result<()> {
        let file = self.file.clone();
        spawn_blocking(move || {
            erase_timestamps(&file)?;
            file.sync_all()
        })
        .await?
    }
}

/// Writes all of `chunks`, usually with one system call. `write_all_vectored` is not stable yet.
fn write_chunks(file: &mut impl Write, chunks: &[Bytes]) -> io::Result<()> {
    let slices: Vec<_> = chunks.iter().map(|chunk| IoSlice::new(chunk)).collect();
    let mut written_byte_count = file.write_vectored(&slices)?;
    for chunk in chunks {
        let skipped_byte_count = written_byte_count.min(chunk.len());
        written_byte_count -= skipped_byte_count;
        file.write_all(&chunk[skipped_byte_count..])?;
    }
    Ok(())
}
