//! The frame header, and how much of the frame the scans have covered.

use super::{
    Dimensions, JpegError,
    tables::{Tables, split_nibbles},
};
use crate::limits::MAX_IMAGE_DIMENSION;

const INVALID_FRAME: JpegError = JpegError::Malformed("the SOF segment is invalid");
const INVALID_SCAN: JpegError = JpegError::Malformed("an SOS segment is invalid");

/// A block is 8 x 8 samples, coded as 64 coefficients: one DC, then 63 AC.
const BLOCK_SIDE: usize = 8;
const LAST_COEFFICIENT: u8 = 63;

pub struct Frame {
    pub dimensions: Dimensions,
    is_progressive: bool,
    components: Vec<Component>,
}

struct Component {
    id: u8,
    horizontal_sampling: usize,
    vertical_sampling: usize,
    quantization_slot: usize,
    /// Bit `n` is set once a scan has coded coefficient `n` at full precision.
    complete_coefficients: u64,
}

impl Frame {
    /// Parses the payload of an SOF segment.
    pub fn parse(payload: &[u8], is_progressive: bool) -> Result<Self, JpegError> {
        let (header, specifications) = payload.split_first_chunk::<6>().ok_or(INVALID_FRAME)?;
        let precision = header[0];
        let height = u16::from_be_bytes([header[1], header[2]]);
        let width = u16::from_be_bytes([header[3], header[4]]);
        let component_count = usize::from(header[5]);
        let dimensions = Dimensions { width, height };

        if specifications.len() != 3 * component_count || width == 0 || height == 0 {
            return Err(INVALID_FRAME);
        }
        if precision != 8 {
            return Err(JpegError::Unsupported("the sample precision is not 8 bits"));
        }
        if !matches!(component_count, 1 | 3) {
            return Err(JpegError::Unsupported("the component count is not 1 or 3"));
        }
        if width.max(height) > MAX_IMAGE_DIMENSION {
            return Err(JpegError::TooManyPixels(dimensions));
        }

        let (specifications, _) = specifications.as_chunks();
        let components = specifications.iter().map(Component::parse);
        Ok(Self {
            dimensions,
            is_progressive,
            components: components.collect::<Result<_, _>>()?,
        })
    }

    /// Records the payload of an SOS segment. Returns the fewest bytes that can encode that scan.
    pub fn record_scan(&mut self, payload: &[u8], tables: &Tables) -> Result<usize, JpegError> {
        let [
            component_count,
            ref selectors @ ..,
            first,
            last,
            approximation,
        ] = *payload
        else {
            return Err(INVALID_SCAN);
        };
        let (previous_shift, shift) = split_nibbles(approximation);
        let is_valid_band = if self.is_progressive {
            first <= last && last <= LAST_COEFFICIENT
        } else {
            first == 0 && last == LAST_COEFFICIENT
        };
        if !is_valid_band
            || component_count == 0
            || selectors.len() != 2 * usize::from(component_count)
        {
            return Err(INVALID_SCAN);
        }

        // A DC refinement scan holds raw bits, so it needs no Huffman table.
        let needs_dc_table = first == 0 && previous_shift == 0;
        let needs_ac_table = last > 0;
        let mut block_count = 0;
        for &[id, huffman_slots] in selectors.as_chunks().0 {
            let index = self.find_component(id).ok_or(INVALID_SCAN)?;
            let (dc_slot, ac_slot) = split_nibbles(huffman_slots);
            if !tables.has_quantization_table(self.components[index].quantization_slot)
                || (needs_dc_table && !tables.has_dc_table(dc_slot))
                || (needs_ac_table && !tables.has_ac_table(ac_slot))
            {
                return Err(JpegError::Malformed("a scan refers to an undefined table"));
            }
            if shift == 0 {
                let band = (u64::MAX << first) & (u64::MAX >> (LAST_COEFFICIENT - last));
                self.components[index].complete_coefficients |= band;
            }
            block_count += self.count_blocks(&self.components[index]);
        }

        // A block costs at least one bit for its DC coefficient, and in a sequential scan one more
        // for its end-of-block code. A progressive AC scan can skip many blocks with one code.
        let min_bits_per_block = usize::from(first == 0) + usize::from(!self.is_progressive);
        Ok((block_count * min_bits_per_block).div_ceil(8).max(1))
    }

    /// Returns whether the scans have coded every coefficient of every component.
    pub fn is_complete(&self) -> bool {
        self.components
            .iter()
            .all(|component| component.complete_coefficients == u64::MAX)
    }

    fn find_component(&self, id: u8) -> Option<usize> {
        self.components
            .iter()
            .position(|component| component.id == id)
    }

    fn count_blocks(&self, component: &Component) -> usize {
        let (mut max_horizontal, mut max_vertical) = (1, 1);
        for other in &self.components {
            max_horizontal = max_horizontal.max(other.horizontal_sampling);
            max_vertical = max_vertical.max(other.vertical_sampling);
        }
        let column_count = (usize::from(self.dimensions.width) * component.horizontal_sampling)
            .div_ceil(max_horizontal * BLOCK_SIDE);
        let row_count = (usize::from(self.dimensions.height) * component.vertical_sampling)
            .div_ceil(max_vertical * BLOCK_SIDE);
        column_count * row_count
    }
}

impl Component {
    fn parse(&[id, sampling, quantization_slot]: &[u8; 3]) -> Result<Self, JpegError> {
        let (horizontal_sampling @ 1..=4, vertical_sampling @ 1..=4) = split_nibbles(sampling)
        else {
            return Err(INVALID_FRAME);
        };
        Ok(Self {
            id,
            horizontal_sampling,
            vertical_sampling,
            quantization_slot: quantization_slot.into(),
            complete_coefficients: 0,
        })
    }
}
