//! Text strings (ISO 32000-2 §7.9.2).

use lopdf::Object;

/// Decodes a text string. An invalid one is decoded lossily, so that it can still be displayed.
pub(crate) fn decode_text(bytes: &[u8]) -> String {
    lopdf::decode_text_string(&Object::string_literal(bytes))
        .unwrap_or_else(|_| String::from_utf8_lossy(bytes).into_owned())
}
