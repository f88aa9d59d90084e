//! PEM encoding (RFC 7468).

use pem_rfc7468::LineEnding;

use crate::PkiError;

pub(crate) fn encode_pem(label: &str, der: &[u8]) -> String {
    pem_rfc7468::encode_string(label, LineEnding::LF, der).expect("label is a valid PEM label")
}

/// Decodes every block of `text` that has `label`, ignoring the text between blocks.
pub(crate) fn decode_pem_blocks(label: &str, text: &str) -> Result<Vec<Vec<u8>>, PkiError> {
    let header = format!("-----BEGIN {label}-----");
    let footer = format!("-----END {label}-----");
    let decode_block = |start: usize| {
        let length = text[start..]
            .find(&footer)
            .ok_or_else(|| PkiError::Pem(format!("missing `{footer}`")))?;
        pem_rfc7468::decode_vec(&text.as_bytes()[start..start + length + footer.len()])
            .map(|(_, der)| der)
            .map_err(|error| PkiError::Pem(error.to_string()))
    };
    text.match_indices(&header).map(|(start, _)| decode_block(start)).collect()
}

/// Returns the DER values in the contents of a file that is either one DER value or PEM text.
pub(crate) fn decode_pem_or_der(label: &str, bytes: &[u8]) -> Result<Vec<Vec<u8>>, PkiError> {
    match str::from_utf8(bytes) {
        Ok(text) => decode_pem_blocks(label, text),
        // The length octets of a SEQUENCE over 127 bytes are never valid UTF-8.
        Err(_) => Ok(vec![bytes.to_vec()]),
    }
}
