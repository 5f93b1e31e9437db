//! Seeded property tests of the validator, over baseline and progressive encodings.

use jpeg_encoder::SamplingFactor;
use proptest::{collection::vec, prelude::*, sample::Index, test_runner::RngSeed};
use threeprong_server::jpeg::{Dimensions, JpegError, JpegValidator};

use crate::support::images::{
    APP0, COM, EOI_MARKER, JpegOptions, SOS, encode_jpeg, insert_segment, list_markers,
};

fn validate_in_chunks(jpeg: &[u8], chunk_size: usize) -> Result<Dimensions, JpegError> {
    let mut validator = JpegValidator::default();
    for chunk in jpeg.chunks(chunk_size) {
        validator.update(chunk)?;
    }
    validator.finish()
}

fn generate_chunk_size() -> impl Strategy<Value = usize> {
    prop_oneof![1..4_usize, 4..4096_usize]
}

prop_compose! {
    fn generate_options()(
        seed in any::<u64>(),
        (width, height) in (1..72_u16, 1..72_u16),
        quality in 1..=100_u8,
        (is_progressive, is_grayscale, has_optimized_tables) in any::<(bool, bool, bool)>(),
        is_uniform in prop::bool::weighted(0.2),
        sampling in prop::sample::select(&[
            SamplingFactor::F_1_1,
            SamplingFactor::F_2_1,
            SamplingFactor::F_1_2,
            SamplingFactor::F_2_2,
            SamplingFactor::F_4_1,
        ][..]),
        restart_interval in prop_oneof![Just(0), 1..4_u16],
    ) -> JpegOptions {
        // jpeg-encoder panics when it combines optimized tables with restart markers.
        let has_optimized_tables = has_optimized_tables && restart_interval == 0;
        JpegOptions {
            seed, width, height, quality, is_progressive, is_grayscale, is_uniform,
            has_optimized_tables, sampling, restart_interval,
        }
    }
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn accepts_encoder_output(options in generate_options(), chunk_size in generate_chunk_size()) {
        let expected = Dimensions { width: options.width, height: options.height };

        prop_assert_eq!(validate_in_chunks(&encode_jpeg(&options), chunk_size), Ok(expected));
    }

    #[test]
    fn accepts_fill_bytes_before_any_marker(
        options in generate_options(),
        marker_index in any::<Index>(),
        fill_count in 1..8_usize,
        chunk_size in generate_chunk_size(),
    ) {
        let mut jpeg = encode_jpeg(&options);
        let (_, offset) = *marker_index.get(&list_markers(&jpeg));
        jpeg.splice(offset..offset, vec![0xFF; fill_count]);

        prop_assert!(validate_in_chunks(&jpeg, chunk_size).is_ok());
    }

    #[test]
    fn refuses_a_metadata_segment_before_any_marker(
        options in generate_options(),
        marker_index in any::<Index>(),
        (code, segment_name) in prop_oneof![
            4 => (0..16_u8).prop_map(|number| (APP0 + number, format!("APP{number}"))),
            1 => Just((COM, "COM".to_owned())),
        ],
        payload in vec(any::<u8>(), 0..300),
        chunk_size in generate_chunk_size(),
    ) {
        let jpeg = encode_jpeg(&options);
        let (_, offset) = *marker_index.get(&list_markers(&jpeg));
        let jpeg = insert_segment(&jpeg, offset, code, &payload);

        prop_assert_eq!(
            validate_in_chunks(&jpeg, chunk_size),
            Err(JpegError::Metadata { segment_name })
        );
    }

    #[test]
    fn refuses_trailing_bytes(
        options in generate_options(),
        trailer in prop_oneof![vec(any::<u8>(), 1..64), Just(EOI_MARKER.to_vec())],
        chunk_size in generate_chunk_size(),
    ) {
        let jpeg = [encode_jpeg(&options), trailer].concat();

        prop_assert_eq!(validate_in_chunks(&jpeg, chunk_size), Err(JpegError::TrailingBytes));
    }

    #[test]
    fn refuses_any_truncation(
        options in generate_options(),
        length_index in any::<Index>(),
        chunk_size in generate_chunk_size(),
    ) {
        const SIGNATURE_LENGTH: usize = 3;
        let mut jpeg = encode_jpeg(&options);
        jpeg.truncate(length_index.index(jpeg.len()).max(SIGNATURE_LENGTH));

        let result = validate_in_chunks(&jpeg, chunk_size);

        prop_assert!(matches!(result, Err(JpegError::Incomplete(_))), "{result:?}");
    }

    #[test]
    fn refuses_an_end_marker_in_place_of_any_scan(
        options in generate_options(),
        scan_index in any::<Index>(),
        chunk_size in generate_chunk_size(),
    ) {
        let mut jpeg = encode_jpeg(&options);
        let mut scans = list_markers(&jpeg);
        scans.retain(|(code, _)| *code == SOS);
        jpeg.truncate(scan_index.get(&scans).1);
        jpeg.extend(EOI_MARKER);

        let result = validate_in_chunks(&jpeg, chunk_size);

        prop_assert!(matches!(result, Err(JpegError::Incomplete(_))), "{result:?}");
    }

    #[test]
    fn result_for_corrupted_headers_is_independent_of_chunk_size(
        options in generate_options(),
        corruptions in vec((any::<Index>(), 0..20_usize, any::<u8>()), 1..4),
        chunk_size in generate_chunk_size(),
    ) {
        let mut jpeg = encode_jpeg(&options);
        let markers = list_markers(&jpeg);
        for (marker_index, distance, value) in corruptions {
            let offset = (marker_index.get(&markers).1 + distance).min(jpeg.len() - 1);
            jpeg[offset] = value;
        }

        prop_assert_eq!(
            validate_in_chunks(&jpeg, chunk_size),
            validate_in_chunks(&jpeg, jpeg.len())
        );
    }
}
