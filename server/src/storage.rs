//! Image files: `partial/<random name>` during an upload, then `images/<sha256>.jpg`.

use std::{
    fs::{self, File, FileTimes},
    io::{self, Write},
    path::{Path, PathBuf},
    time::{Duration, SystemTime},
};

use axum::body::Bytes;
use sha2::{Digest, Sha256};
use tempfile::NamedTempFile;
use tokio::{sync::mpsc, task::spawn_blocking};

#[derive(Clone)]
pub struct Storage {
    image_directory: PathBuf,
    partial_directory: PathBuf,
}

/// A file in the partial directory. Dropping it deletes the file.
pub struct PartialFile {
    file: NamedTempFile,
    pub sha256: String,
    pub byte_count: u64,
}

impl Storage {
    /// Creates `root` and its subdirectories if they are missing, and checks that it is writable.
    pub fn open(root: &Path) -> io::Result<Self> {
        let storage = Self {
            image_directory: root.join("images"),
            partial_directory: root.join("partial"),
        };
        fs::create_dir_all(&storage.image_directory)?;
        fs::create_dir_all(&storage.partial_directory)?;
        NamedTempFile::new_in(&storage.partial_directory)?.close()?;
        File::open(root)?.sync_all()?;
        Ok(storage)
    }

    /// Hashes `chunks` and writes them to a new partial file until the channel closes. One blocking
    /// task handles the whole file, so that this work overlaps with reading from the network.
    pub async fn write_partial_file(
        &self,
        mut chunks: mpsc::Receiver<Bytes>,
    ) -> io::Result<PartialFile> {
        let partial_directory = self.partial_directory.clone();
        spawn_blocking(move || {
            let mut file = NamedTempFile::new_in(partial_directory)?;
            let mut hasher = Sha256::new();
            let mut byte_count = 0;
            while let Some(chunk) = chunks.blocking_recv() {
                hasher.update(&chunk);
                file.write_all(&chunk)?;
                byte_count += chunk.len() as u64;
            }
            Ok(PartialFile {
                file,
                sha256: hex::encode(hasher.finalize()),
                byte_count,
            })
        })
        .await?
    }

    /// Moves `partial` to the image directory, durably. It replaces any file with the same hash,
    /// so a repeated upload restores a lost or damaged file.
    pub async fn persist_file(&self, partial: PartialFile) -> io::Result<()> {
        let storage = self.clone();
        spawn_blocking(move || {
            let image_path = storage
                .image_directory
                .join(format!("{}.jpg", partial.sha256));
            partial.file.as_file().sync_all()?;
            // Not before the sync: `remove_partial_files` would see the file as abandoned.
            erase_timestamps(partial.file.as_file())?;
            partial.file.persist(image_path)?;

            erase_timestamps(&File::open(&storage.partial_directory)?)?;
            let image_directory = File::open(&storage.image_directory)?;
            erase_timestamps(&image_directory)?;
            image_directory.sync_all()
        })
        .await?
    }

    /// Removes partial files that were last written more than `max_age` ago. Newer files may belong
    /// to a request in progress, in this instance or another.
    pub async fn remove_partial_files(&self, max_age: Duration) -> io::Result<()> {
        let partial_directory = self.partial_directory.clone();
        let cutoff = SystemTime::now() - max_age;
        spawn_blocking(move || {
            for entry in fs::read_dir(&partial_directory)? {
                match remove_file_older_than(&entry?.path(), cutoff) {
                    // Its request finished, or another instance removed it.
                    Err(error) if error.kind() == io::ErrorKind::NotFound => {}
                    result => result?,
                }
            }
            // Refused uploads also update this directory's modification time.
            erase_timestamps(&File::open(partial_directory)?)
        })
        .await?
    }
}

fn remove_file_older_than(path: &Path, cutoff: SystemTime) -> io::Result<()> {
    let metadata = fs::symlink_metadata(path)?;
    if metadata.is_file() && metadata.modified()? < cutoff {
        fs::remove_file(path)?;
    }
    Ok(())
}

/// Sets the access and modification times to the Unix epoch, to hide the time of the upload.
fn erase_timestamps(file: &File) -> io::Result<()> {
    file.set_times(
        FileTimes::new()
            .set_accessed(SystemTime::UNIX_EPOCH)
            .set_modified(SystemTime::UNIX_EPOCH),
    )
}
