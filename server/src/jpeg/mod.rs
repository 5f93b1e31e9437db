//! Streaming validation of a JPEG's structure (ITU-T T.81, annex B). No pixel is decoded.

mod frame;
mod marker;
mod tables;
mod validator;

pub use validator::JpegValidator;

use crate::limits::MAX_IMAGE_DIMENSION;

/// Image size in pixels.
#[derive(Clone, Copy, Debug, Eq, PartialEq)]
pub struct Dimensions {
    pub width: u16,
    pub height: u16,
}

#[derive(Debug, Eq, PartialEq, thiserror::Error)]
pub enum JpegError {
    #[error("the image is not a JPEG: its detected type is {media_type}")]
    NotJpeg { media_type: &'static str },
    #[error("the JPEG is incomplete: {0}")]
    Incomplete(&'static str),
    #[error("the JPEG is malformed: {0}")]
    Malformed(&'static str),
    #[error("the JPEG is unsupported: {0}")]
    Unsupported(&'static str),
    #[error(
        "the JPEG has metadata in its {segment_name} segment; only a plain JFIF APP0 is allowed"
    )]
    Metadata { segment_name: String },
    #[error("the JPEG has trailing bytes after its EOI marker")]
    TrailingBytes,
    #[error(
        "the image is {} x {} pixels; the limit is {MAX_IMAGE_DIMENSION} per side",
        .0.width,
        .0.height
    )]
    TooManyPixels(Dimensions),
}
