//! Example-based tests of the validator's structural rules.

use threeprong_server::jpeg::{Dimensions, JpegError, JpegValidator};

use crate::support::images::{
    APP0, DHT, DQT, EOI_MARKER, JpegOptions, SOF0, SOS, create_jpeg, encode_jpeg, find_marker,
    get_segment_end, insert_segment, remove_segment,
};

fn validate_jpeg(jpeg: &[u8]) -> Result<Dimensions, JpegError> {
    let mut validator = JpegValidator::default();
    validator.update(jpeg)?;
    validator.finish()
}

/// Returns a baseline JPEG with `bytes` written at `distance` from its SOF marker.
fn edit_frame_header(distance: usize, bytes: &[u8]) -> Vec<u8> {
    let mut jpeg = create_jpeg(0);
    let offset = find_marker(&jpeg, SOF0) + distance;
    jpeg[offset..offset + bytes.len()].copy_from_slice(bytes);
    jpeg
}

#[test]
fn accepts_a_file_without_a_jfif_segment() {
    assert!(validate_jpeg(&remove_segment(&create_jpeg(0), APP0)).is_ok());
}

#[test]
fn accepts_successive_approximation_scans() {
    let jpeg = include_bytes!("../fixtures/libjpeg-progressive.jpg");

    assert!(validate_jpeg(jpeg).is_ok());
}

#[test]
fn accepts_chromium_canvas_output_without_metadata() {
    let jpeg = include_bytes!("../fixtures/chromium-canvas.jpg");
    let icc_profile_code = APP0 + 2;

    assert!(validate_jpeg(&remove_segment(jpeg, icc_profile_code)).is_ok());
}

#[test]
fn accepts_the_shortest_scans_of_a_large_uniform_image() {
    for is_progressive in [false, true] {
        let jpeg = encode_jpeg(&JpegOptions {
            width: 500,
            height: 300,
            is_progressive,
            is_uniform: true,
            has_optimized_tables: true,
            ..JpegOptions::default()
        });

        assert!(
            validate_jpeg(&jpeg).is_ok(),
            "is_progressive: {is_progressive}"
        );
    }
}

#[test]
fn refuses_a_jfif_extension_segment() {
    let jpeg = insert_segment(&create_jpeg(0), 2, APP0, b"JFXX\0\x10");
    let segment_name = "APP0".to_owned();

    assert_eq!(
        validate_jpeg(&jpeg),
        Err(JpegError::Metadata { segment_name })
    );
}

#[test]
fn refuses_a_jfif_header_with_a_thumbnail() {
    let payload = b"JFIF\0\x01\x01\0\0\x01\0\x01\x01\x01RGB";
    let jpeg = insert_segment(&remove_segment(&create_jpeg(0), APP0), 2, APP0, payload);

    assert!(matches!(
        validate_jpeg(&jpeg),
        Err(JpegError::Metadata { .. })
    ));
}

#[test]
fn refuses_a_file_with_only_start_and_end_markers() {
    let result = validate_jpeg(&[0xFF, 0xD8, 0xFF, 0xD9]);

    assert!(matches!(result, Err(JpegError::Incomplete(_))));
}

#[test]
fn refuses_a_scan_that_is_too_short_for_the_dimensions() {
    let jpeg = create_jpeg(0);
    let scan_start = get_segment_end(&jpeg, find_marker(&jpeg, SOS));
    let jpeg = [&jpeg[..scan_start], &[0; 4], &EOI_MARKER].concat();

    assert!(matches!(
        validate_jpeg(&jpeg),
        Err(JpegError::Incomplete(_))
    ));
}

#[test]
fn refuses_a_file_that_lacks_a_required_segment() {
    for code in [SOF0, DQT, DHT] {
        let result = validate_jpeg(&remove_segment(&create_jpeg(0), code));

        assert!(matches!(result, Err(JpegError::Malformed(_))), "{code:X}");
    }
}

#[test]
fn refuses_extra_bytes_in_a_table_segment() {
    let payload = [&[0; 65][..], b"36.07N 81.78W"].concat();
    let jpeg = insert_segment(&create_jpeg(0), 2, DQT, &payload);

    assert!(matches!(validate_jpeg(&jpeg), Err(JpegError::Malformed(_))));
}

#[test]
fn refuses_bytes_between_segments() {
    let mut jpeg = create_jpeg(0);
    jpeg.insert(find_marker(&jpeg, DQT), b'x');

    assert!(matches!(validate_jpeg(&jpeg), Err(JpegError::Malformed(_))));
}

#[test]
fn refuses_a_reserved_segment() {
    let jpeg = insert_segment(&create_jpeg(0), 2, 0xF0, b"36.07N 81.78W");

    assert!(matches!(validate_jpeg(&jpeg), Err(JpegError::Malformed(_))));
}

#[test]
fn refuses_a_height_of_zero() {
    let jpeg = edit_frame_header(5, &[0, 0]);

    assert!(matches!(validate_jpeg(&jpeg), Err(JpegError::Malformed(_))));
}

#[test]
fn refuses_arithmetic_coding() {
    let jpeg = edit_frame_header(1, &[0xC9]);

    assert!(matches!(
        validate_jpeg(&jpeg),
        Err(JpegError::Unsupported(_))
    ));
}

#[test]
fn refuses_twelve_bit_samples() {
    let jpeg = edit_frame_header(4, &[12]);

    assert!(matches!(
        validate_jpeg(&jpeg),
        Err(JpegError::Unsupported(_))
    ));
}
