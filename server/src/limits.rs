//! Size limits of the API. They are constants because the app is built against them.

/// Largest accepted JPEG file.
pub const MAX_IMAGE_BYTES: usize = 8 * 1024 * 1024;

/// Largest accepted request body: the image plus multipart boundaries and part headers.
pub const MAX_REQUEST_BYTES: usize = MAX_IMAGE_BYTES + 16 * 1024;

/// Largest accepted width and height, in pixels.
pub const MAX_IMAGE_DIMENSION: u16 = 2048;
