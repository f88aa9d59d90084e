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

/// Declares ETSI's extension, unless the file has it or does not need it.
pub fn declare_extension(update: &mut Update, view: View) -> Result<()> {
    let extensions = view.get(view.get_catalog()?, b"Extensions")?;
    let mut extensions = extensions.as_dict().cloned().unwrap_or_default();
    if read_version(view)? >= NATIVE_VERSION || extensions.has(EXTENSION_KEY.as_bytes()) {
        return Ok(());
    }
    let base_version = Object::Name(BASE_VERSION.into());
    extensions
        .set(EXTENSION_KEY, dictionary! { "BaseVersion" => base_version, "ExtensionLevel" => 1 });
    update.set_catalog_entry(view, "Extensions", extensions.into())
}

/// Raises an older file to the version that the extension builds on. This is for unsigned files
/// only: EU DSS counts a `/Version` that appears after a signature as an unexplained change.
pub fn raise_version(update: &mut Update, view: View) -> Result<()> {
    if read_version(view)? >= BASE_VERSION {
        return Ok(());
    }
    update.set_catalog_entry(view, "Version", Object::Name(BASE_VERSION.into()))
}

/// A version is a digit, a period and a digit, so versions sort as their bytes do.
fn read_version<'r>(view: View<'r>) -> Result<&'r [u8]> {
    let catalog_version = view.get(view.get_catalog()?, b"Version")?.as_name().unwrap_or_default();
    Ok(view.reader().get_header_version().max(catalog_version))
}
