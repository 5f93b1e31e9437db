//! Marker codes (ITU-T T.81, table B.1). In a file, each follows a `PREFIX` byte.

pub const PREFIX: u8 = 0xFF;

/// In scan data, `PREFIX` followed by this byte encodes the data byte 0xFF.
pub const STUFFED_ZERO: u8 = 0x00;
/// Start of frame, baseline.
pub const SOF0: u8 = 0xC0;
/// Start of frame, extended sequential.
pub const SOF1: u8 = 0xC1;
/// Start of frame, progressive.
pub const SOF2: u8 = 0xC2;
/// First of the markers for lossless, hierarchical and arithmetic coding.
pub const SOF3: u8 = 0xC3;
/// Define Huffman tables.
pub const DHT: u8 = 0xC4;
/// Last of the markers for lossless, hierarchical and arithmetic coding.
pub const SOF15: u8 = 0xCF;
/// First restart marker.
pub const RST0: u8 = 0xD0;
/// Last restart marker.
pub const RST7: u8 = 0xD7;
/// End of image.
pub const EOI: u8 = 0xD9;
/// Start of scan.
pub const SOS: u8 = 0xDA;
/// Define quantization tables.
pub const DQT: u8 = 0xDB;
/// Define restart interval.
pub const DRI: u8 = 0xDD;
/// First application segment. It holds the JFIF header; the others hold Exif, XMP, ICC and more.
pub const APP0: u8 = 0xE0;
/// Last application segment.
pub const APP15: u8 = 0xEF;
/// Comment.
pub const COM: u8 = 0xFE;
