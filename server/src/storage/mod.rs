//! Image files: `partial/<random name>` during an upload, then `images/<sha256>.jpg`.

mod partial_file;

use std::{
    fs::{self, File, FileTimes},
    io,
    os::unix::fs::MetadataExt,
    path::{Path, PathBuf},
    time::{Duration, SystemTime, UNIX_EPOCH},
};

use tempfile::NamedTempFile;
use tokio::task::spawn_blocking;

pub use partial_file::{PartialFile, PartialFileWriter};

#[derive(Clone)]
pub struct Storage {
    image_directory: PathBuf,
    partial_directory: PathBuf,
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

    pub async fn create_partial_file(&self) -> io::Result<PartialFileWriter> {
        let partial_directory = self.partial_directory.clone();
        let file = spawn_blocking(|| NamedTempFile::new_in(partial_directory)).await??;
        Ok(PartialFileWriter::new(file))
    }

    /// Moves `partial`, which must be synced, to the image directory and syncs that directory. It
    /// replaces any file with the same hash, so a repeated upload restores a lost or damaged file.
    pub async fn persist_file(&self, partial: PartialFile) -> io::Result<()> {
        let storage = self.clone();
        spawn_blocking(move || {
            let file_name = format!("{}.jpg", partial.sha256);
            partial
                .path
                .persist(storage.image_directory.join(file_name))?;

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
    let written_at = match metadata.modified()? {
        // The file is synced but not yet moved. Erasing its timestamps updated its change time.
        UNIX_EPOCH => UNIX_EPOCH + Duration::from_secs(metadata.ctime().cast_unsigned()),
        modified_at => modified_at,
    };
    if metadata.is_file() && written_at < cutoff {
        fs::remove_file(path)?;
    }
    Ok(())
}

/// Sets the access and modification times to the Unix epoch, to hide the time of the upload.
fn erase_timestamps(file: &File) -> io::Result<()> {
    file.set_times(
        FileTimes::new()
            .set_accessed(UNIX_EPOCH)
            .set_modified(UNIX_EPOCH),
    )
}
