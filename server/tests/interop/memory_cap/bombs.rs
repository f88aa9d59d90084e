//! Small files that expand to several times the memory cap.

use flate2::{Compress, Compression, Crc, FlushCompress};
use image::ImageFormat;

use crate::support::kyc::encode_blank_image;

const MEBIBYTE: usize = 1024 * 1024;
const EXPANDED_MEBIBYTES: usize = 2048;
/// The signature and the `IHDR` chunk.
const PNG_HEADER_LENGTH: usize = 33;
const JPEG_START_OF_FRAME_MARKER: [u8; 2] = [0xFF, 0xC0];

/// Returns the start of a zlib stream of zeros. Its second block is repeated, to save compressing.
fn compress_zeros() -> Vec<u8> {
    let mut compressor = Compress::new(Compression::default(), true);
    let [first_block, next_block] = [(); 2].map(|()| {
        let mut block = Vec::with_capacity(MEBIBYTE);
        compressor.compress_vec(&vec![0; MEBIBYTE], &mut block, FlushCompress::Full).unwrap();
        block
    });
    [first_block, next_block.repeat(EXPANDED_MEBIBYTES - 1)].concat()
}

/// The bomb is the cross-reference stream, which every reader must decode.
pub fn create_pdf_decompression_bomb() -> Vec<u8> {
    let (header, data) = ("%PDF-1.7\n", compress_zeros());
    let entries = "/Type/XRef/Size 2/W[1 4 2]/Root 1 0 R/Filter/FlateDecode";
    let start = format!("{header}1 0 obj\n<<{entries}/Length {}>>\nstream\n", data.len());
    let end = format!("\nendstream\nendobj\nstartxref\n{}\n%%EOF\n", header.len());
    [start.as_bytes(), &data, end.as_bytes()].concat()
}

/// Returns a PNG whose colour profile is the bomb. The profile is decoded with the header.
pub fn create_png_decompression_bomb() -> Vec<u8> {
    let data = [b"profile\0\0", &compress_zeros()[..]].concat();
    let typed_data = [b"iCCP", &data[..]].concat();
    let mut checksum = Crc::new();
    checksum.update(&typed_data);
    let length = u32::try_from(data.len()).unwrap();
    let image = encode_blank_image(ImageFormat::Png, 8, 8);
    let (header, rest) = image.split_at(PNG_HEADER_LENGTH);
    [header, &length.to_be_bytes(), &typed_data, &checksum.sum().to_be_bytes(), rest].concat()
}

/// Returns a JPEG that declares 16,000 by 16,000 pixels.
pub fn create_pixel_bomb() -> Vec<u8> {
    let mut image = encode_blank_image(ImageFormat::Jpeg, 8, 8);
    let marker = image.windows(2).position(|pair| pair == JPEG_START_OF_FRAME_MARKER).unwrap();
    image[marker + 5..marker + 9].copy_from_slice(&16_000_u16.to_be_bytes().repeat(2));
    image
}
