//! Quantization and Huffman table segments.

use super::JpegError;

const TABLE_SLOT_COUNT: usize = 4;

/// Records which table slots are defined. A segment must hold whole tables and nothing else.
#[derive(Default)]
pub struct Tables {
    quantization: [bool; TABLE_SLOT_COUNT],
    dc_huffman: [bool; TABLE_SLOT_COUNT],
    ac_huffman: [bool; TABLE_SLOT_COUNT],
}

impl Tables {
    pub fn parse_quantization_segment(&mut self, mut payload: &[u8]) -> Result<(), JpegError> {
        const INVALID: JpegError = JpegError::Malformed("a DQT segment is invalid");

        while let Some((&selector, rest)) = payload.split_first() {
            let (precision, slot) = split_nibbles(selector);
            let table_length = match precision {
                0 => 64,
                1 => 128,
                _ => return Err(INVALID),
            };
            *self.quantization.get_mut(slot).ok_or(INVALID)? = true;
            payload = rest.get(table_length..).ok_or(INVALID)?;
        }
        Ok(())
    }

    pub fn parse_huffman_segment(&mut self, mut payload: &[u8]) -> Result<(), JpegError> {
        const INVALID: JpegError = JpegError::Malformed("a DHT segment is invalid");

        while let Some((&selector, rest)) = payload.split_first() {
            let (class, slot) = split_nibbles(selector);
            let slots = match class {
                0 => &mut self.dc_huffman,
                1 => &mut self.ac_huffman,
                _ => return Err(INVALID),
            };
            *slots.get_mut(slot).ok_or(INVALID)? = true;
            let (code_counts, symbols) = rest.split_at_checked(16).ok_or(INVALID)?;
            let symbol_count: usize = code_counts.iter().copied().map(usize::from).sum();
            payload = symbols.get(symbol_count..).ok_or(INVALID)?;
        }
        Ok(())
    }

    pub fn has_quantization_table(&self, slot: usize) -> bool {
        self.quantization.get(slot) == Some(&true)
    }

    pub fn has_dc_table(&self, slot: usize) -> bool {
        self.dc_huffman.get(slot) == Some(&true)
    }

    pub fn has_ac_table(&self, slot: usize) -> bool {
        self.ac_huffman.get(slot) == Some(&true)
    }
}

/// Returns the high and the low four bits of `byte`.
pub fn split_nibbles(byte: u8) -> (usize, usize) {
    (usize::from(byte >> 4), usize::from(byte & 0x0F))
}
