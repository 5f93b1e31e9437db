//! Test JPEGs: seeded noise from a real encoder, and edits to their segments.

use jpeg_encoder::{ColorType, Encoder, SamplingFactor};
use sha2::{Digest, Sha256};

pub const SOF0: u8 = 0xC0;
pub const DHT: u8 = 0xC4;
pub const SOS: u8 = 0xDA;
pub const DQT: u8 = 0xDB;
pub const APP0: u8 = 0xE0;
pub const APP1: u8 = 0xE1;
pub const COM: u8 = 0xFE;
pub const EOI_MARKER: [u8; 2] = [0xFF, 0xD9];

#[derive(Clone, Debug)]
pub struct JpegOptions {
    pub seed: u64,
    pub width: u16,
    pub height: u16,
    pub quality: u8,
    pub is_progressive: bool,
    pub is_grayscale: bool,
    /// A uniform image has the shortest scans that its size allows.
    pub is_uniform: bool,
    pub has_optimized_tables: bool,
    pub sampling: SamplingFactor,
    /// 0 disables restart markers.
    pub restart_interval: u16,
}

impl Default for JpegOptions {
    fn default() -> Self {
        Self {
            seed: 0,
            width: 64,
            height: 48,
            quality: 90,
            is_progressive: false,
            is_grayscale: false,
            is_uniform: false,
            has_optimized_tables: false,
            sampling: SamplingFactor::F_2_2,
            restart_interval: 0,
        }
    }
}

pub fn encode_jpeg(options: &JpegOptions) -> Vec<u8> {
    let (color_type, channel_count) = if options.is_grayscale {
        (ColorType::Luma, 1)
    } else {
        (ColorType::Rgb, 3)
    };
    let pixel_count = usize::from(options.width) * usize::from(options.height);
    let mut samples = vec![128; pixel_count * channel_count];
    if !options.is_uniform {
        fastrand::Rng::with_seed(options.seed).fill(&mut samples);
    }

    let mut jpeg = Vec::new();
    let mut encoder = Encoder::new(&mut jpeg, options.quality);
    encoder.set_progressive(options.is_progressive);
    encoder.set_optimized_huffman_tables(options.has_optimized_tables);
    encoder.set_sampling_factor(options.sampling);
    encoder.set_restart_interval(options.restart_interval);
    encoder
        .encode(&samples, options.width, options.height, color_type)
        .unwrap();
    jpeg
}

/// Returns a 64 x 48 baseline JPEG. Different seeds give different files.
pub fn create_jpeg(seed: u64) -> Vec<u8> {
    encode_jpeg(&JpegOptions {
        seed,
        ..JpegOptions::default()
    })
}

pub fn create_jpeg_with_dimensions(width: u16, height: u16) -> Vec<u8> {
    encode_jpeg(&JpegOptions {
        width,
        height,
        ..JpegOptions::default()
    })
}

/// Returns a JPEG whose scan data is padded so that the file has exactly `byte_count` bytes.
pub fn create_jpeg_with_size(byte_count: usize) -> Vec<u8> {
    let mut jpeg = create_jpeg(0);
    jpeg.truncate(jpeg.len() - EOI_MARKER.len());
    jpeg.resize(byte_count - EOI_MARKER.len(), 0);
    jpeg.extend(EOI_MARKER);
    jpeg
}

/// Returns the code and offset of each marker after SOI, except restart markers.
pub fn list_markers(jpeg: &[u8]) -> Vec<(u8, usize)> {
    let mut markers = Vec::new();
    let mut offset = 2;
    while offset < jpeg.len() {
        match jpeg[offset..] {
            [0xFF, 0x00 | 0xD0..=0xD7, ..] => offset += 2,
            [0xFF, code, ..] => {
                markers.push((code, offset));
                offset = get_segment_end(jpeg, offset);
            }
            _ => offset += 1,
        }
    }
    markers
}

/// Returns the offset of the first marker with `code`.
pub fn find_marker(jpeg: &[u8], code: u8) -> usize {
    let markers = list_markers(jpeg);
    markers.iter().find(|marker| marker.0 == code).unwrap().1
}

pub fn get_segment_end(jpeg: &[u8], offset: usize) -> usize {
    match jpeg[offset + 2..] {
        [high, low, ..] => offset + 2 + usize::from(u16::from_be_bytes([high, low])),
        _ => jpeg.len(),
    }
}

pub fn insert_segment(jpeg: &[u8], offset: usize, code: u8, payload: &[u8]) -> Vec<u8> {
    let length = u16::try_from(payload.len() + 2).unwrap().to_be_bytes();
    let (before, after) = jpeg.split_at(offset);
    [before, &[0xFF, code], &length, payload, after].concat()
}

/// Removes the first segment with `code`.
pub fn remove_segment(jpeg: &[u8], code: u8) -> Vec<u8> {
    let offset = find_marker(jpeg, code);
    [&jpeg[..offset], &jpeg[get_segment_end(jpeg, offset)..]].concat()
}

pub fn add_exif(jpeg: &[u8]) -> Vec<u8> {
    insert_segment(jpeg, 2, APP1, b"Exif\0\0MM\0*GPSLatitude")
}

pub fn compute_sha256(bytes: &[u8]) -> String {
    hex::encode(Sha256::digest(bytes))
}
