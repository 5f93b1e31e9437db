//! The state machine that splits a byte stream into segments and scan data.

use std::mem;

use super::{Dimensions, JpegError, frame::Frame, marker, tables::Tables};

/// Bytes collected before checking the signature; enough to identify other image formats.
const SIGNATURE_LENGTH: usize = 32;
const MARKER_LENGTH: usize = 2;
const LENGTH_FIELD_LENGTH: usize = 2;

/// Accepts a complete JPEG without metadata, in chunks of any size. Between chunks it retains at
/// most one incomplete segment, which is under 65 KiB.
#[derive(Default)]
pub struct JpegValidator {
    unparsed: Vec<u8>,
    state: State,
    frame: Option<Frame>,
    tables: Tables,
}

#[derive(Clone, Copy, Default)]
enum State {
    #[default]
    Signature,
    Segments,
    ScanData {
        /// Bytes still needed to reach the shortest possible encoding of this scan.
        missing_byte_count: usize,
    },
    End(Dimensions),
}

/// The number of bytes consumed, or `None` if the next item needs more input.
type ParseResult = Result<Option<usize>, JpegError>;

impl JpegValidator {
    /// Validates the next `chunk` of the file.
    pub fn update(&mut self, chunk: &[u8]) -> Result<(), JpegError> {
        // Most chunks lie within scan data and leave nothing unparsed, so they need no copy.
        if self.unparsed.is_empty() {
            let parsed_byte_count = self.parse_available(chunk)?;
            self.unparsed.extend_from_slice(&chunk[parsed_byte_count..]);
        } else {
            let mut input = mem::take(&mut self.unparsed);
            input.extend_from_slice(chunk);
            input.drain(..self.parse_available(&input)?);
            self.unparsed = input;
        }
        Ok(())
    }

    /// Checks that the file has ended correctly, and returns its dimensions.
    pub fn finish(self) -> Result<Dimensions, JpegError> {
        match self.state {
            State::End(dimensions) => return Ok(dimensions),
            State::Signature => check_signature(&self.unparsed)?,
            State::Segments | State::ScanData { .. } => {}
        }
        Err(JpegError::Incomplete("it ends before the EOI marker"))
    }

    /// Parses every complete item in `input`. Returns the number of bytes consumed.
    fn parse_available(&mut self, input: &[u8]) -> Result<usize, JpegError> {
        let mut offset = 0;
        while let Some(byte_count) = self.parse_next(&input[offset..])? {
            offset += byte_count;
        }
        Ok(offset)
    }

    fn parse_next(&mut self, input: &[u8]) -> ParseResult {
        match self.state {
            _ if input.is_empty() => Ok(None),
            State::Signature => self.parse_signature(input),
            State::Segments => self.parse_marker(input),
            State::ScanData { missing_byte_count } => {
                self.parse_scan_data(input, missing_byte_count)
            }
            State::End(_) => Err(JpegError::TrailingBytes),
        }
    }

    fn parse_signature(&mut self, input: &[u8]) -> ParseResult {
        let Some(signature) = input.get(..SIGNATURE_LENGTH) else {
            return Ok(None);
        };
        check_signature(signature)?;
        self.state = State::Segments;
        Ok(Some(MARKER_LENGTH))
    }

    fn parse_marker(&mut self, input: &[u8]) -> ParseResult {
        let code = match *input {
            [marker::PREFIX] => return Ok(None),
            // Any number of fill bytes may precede a marker.
            [marker::PREFIX, marker::PREFIX, ..] => return Ok(Some(1)),
            [marker::PREFIX, code, ..] => code,
            _ => {
                return Err(JpegError::Malformed(
                    "a segment does not start with a marker",
                ));
            }
        };
        if code == marker::EOI {
            return self.parse_end_of_image();
        }
        let Some(payload) = get_payload(&input[MARKER_LENGTH..])? else {
            return Ok(None);
        };
        self.parse_segment(code, payload)?;
        Ok(Some(MARKER_LENGTH + LENGTH_FIELD_LENGTH + payload.len()))
    }

    fn parse_segment(&mut self, code: u8, payload: &[u8]) -> Result<(), JpegError> {
        match code {
            marker::APP0 if is_plain_jfif_header(payload) => Ok(()),
            marker::APP0..=marker::APP15 => Err(JpegError::Metadata {
                segment_name: format!("APP{}", code - marker::APP0),
            }),
            marker::COM => Err(JpegError::Metadata {
                segment_name: "COM".to_owned(),
            }),
            marker::DQT => self.tables.parse_quantization_segment(payload),
            marker::DHT => self.tables.parse_huffman_segment(payload),
            marker::DRI if payload.len() == 2 => Ok(()),
            marker::SOF0 | marker::SOF1 | marker::SOF2 if self.frame.is_none() => {
                self.frame = Some(Frame::parse(payload, code == marker::SOF2)?);
                Ok(())
            }
            marker::SOF3..=marker::SOF15 => Err(JpegError::Unsupported(
                "it uses lossless, hierarchical or arithmetic coding",
            )),
            marker::SOS => {
                let frame = self.frame.as_mut();
                let frame = frame.ok_or(JpegError::Malformed("SOS precedes SOF"))?;
                let missing_byte_count = frame.record_scan(payload, &self.tables)?;
                self.state = State::ScanData { missing_byte_count };
                Ok(())
            }
            _ => Err(JpegError::Malformed("it has an unexpected segment")),
        }
    }

    fn parse_scan_data(&mut self, input: &[u8], missing_byte_count: usize) -> ParseResult {
        let byte_count = match *input {
            [marker::PREFIX] => return Ok(None),
            [marker::PREFIX, marker::PREFIX, ..] => return Ok(Some(1)),
            [
                marker::PREFIX,
                marker::STUFFED_ZERO | marker::RST0..=marker::RST7,
                ..,
            ] => MARKER_LENGTH,
            [marker::PREFIX, ..] if missing_byte_count > 0 => {
                return Err(JpegError::Incomplete(
                    "a scan is too short for the image size",
                ));
            }
            [marker::PREFIX, ..] => {
                self.state = State::Segments;
                return Ok(Some(0));
            }
            _ => memchr::memchr(marker::PREFIX, input).unwrap_or(input.len()),
        };
        self.state = State::ScanData {
            missing_byte_count: missing_byte_count.saturating_sub(byte_count),
        };
        Ok(Some(byte_count))
    }

    fn parse_end_of_image(&mut self) -> ParseResult {
        match &self.frame {
            Some(frame) if frame.is_complete() => {
                self.state = State::End(frame.dimensions);
                Ok(Some(MARKER_LENGTH))
            }
            _ => Err(JpegError::Incomplete("EOI precedes the last scan")),
        }
    }
}

/// The header's fields take 14 bytes. A longer payload carries a thumbnail or other data.
fn is_plain_jfif_header(payload: &[u8]) -> bool {
    payload.len() == 14 && payload.starts_with(b"JFIF\0")
}

fn check_signature(signature: &[u8]) -> Result<(), JpegError> {
    if infer::image::is_jpeg(signature) {
        return Ok(());
    }
    let media_type = infer::get(signature).map_or("unknown", |kind| kind.mime_type());
    Err(JpegError::NotJpeg { media_type })
}

/// Returns the payload of the segment whose length field starts `input`, once all of it is present.
fn get_payload(input: &[u8]) -> Result<Option<&[u8]>, JpegError> {
    let Some((&length_field, rest)) = input.split_first_chunk() else {
        return Ok(None);
    };
    let payload_length = usize::from(u16::from_be_bytes(length_field))
        .checked_sub(LENGTH_FIELD_LENGTH)
        .ok_or(JpegError::Malformed("a segment length is less than 2"))?;
    Ok(rest.get(..payload_length))
}
