//! The catalog's declaration that a file uses PAdES (ISO 32000-2 §7.12).

use lopdf::{Object, dictionary};

use crate::Result;
use crate::reader::View;
use crate::writer::Update;

const BASE_VERSION: &[u8] = b"1.7";
/// The first version that itself defines CAdES signatures, `/DSS` and document timestamps.
const NATIVE_VERSION: &[u8] = b"2.0";
/// ETSI's registered developer prefix.
const EXTENSION_KEY: &str = "ESIC";

/// Raises an older file to PDF 1.7 with ETSI's extension, unless it is that or PDF 2.0 already.
pub fn declare_extension(update: &mut Update, view: View) -> Result<()> {
    let catalog = view.get_catalog()?;
    let catalog_version = view.get(catalog, b"Version")?.as_name().unwrap_or_default();
    // A version is a digit, a period and a digit, so versions sort as their bytes do.
    let version = view.reader().get_header_version().max(catalog_version);
    if version >= NATIVE_VERSION {
        return Ok(());
    }
    if version < BASE_VERSION {
        update.set_catalog_entry(view, "Version", Object::Name(BASE_VERSION.into()))?;
    }
    let mut extensions = view.get(catalog, b"Extensions")?.as_dict().cloned().unwrap_or_default();
    if !extensions.has(EXTENSION_KEY.as_bytes()) {
        let base_version = Object::Name(BASE_VERSION.into());
        extensions.set(
            EXTENSION_KEY,
            dictionary! { "BaseVersion" => base_version, "ExtensionLevel" => 1 },
        );
        update.set_catalog_entry(view, "Extensions", extensions.into())?;
    }
    Ok(())
}
