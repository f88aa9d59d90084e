//! Rewriting of an unsigned upload, so that what a signer sees is fixed and is what gets signed.

mod actions;
mod flatten;
mod markup_appearance;
mod node;
mod repair;
mod text_block;
mod widget_appearance;

use lopdf::Object;

use crate::Result;
use crate::reader::{Reader, View, XrefKind};

/// The catalog entries for the form, XFA, usage rights, and validation data that no signature uses.
const REMOVED_CATALOG_KEYS: [&str; 4] = ["AcroForm", "NeedsRendering", "Perms", "DSS"];

/// Returns whether an unsigned file, which the strict reader accepts, still needs `normalize_pdf`.
pub fn is_normalization_needed(reader: &Reader) -> Result<bool> {
    let view = reader.latest_view();
    let is_hybrid =
        reader.revisions().iter().any(|revision| revision.xref_kind == XrefKind::Hybrid);
    Ok(is_hybrid
        || reader.is_near_limits()
        || view.has_reference_to_unused_number()?
        || view.get_catalog()?.has(b"Perms")
        || view.get_catalog()?.has(b"DSS")
        || has_active_form(view)?
        || has_annotation_to_flatten(view)?
        || actions::has_active_action(view)?)
}

/// Rewrites the unsigned PDF `bytes` as one revision with a cross-reference table. Form fields and
/// markup annotations become page content; scripts, XFA and usage rights are dropped; links stay.
///
/// This uses a repairing parser, so run it in a limited process and reopen the result strictly.
///
/// # Errors
/// `Encrypted`; `LimitExceeded`; `Malformed` when page content is missing, a form value cannot be
/// drawn, or the file holds a signature, which rewriting would destroy.
pub fn normalize_pdf(bytes: &[u8]) -> Result<Vec<u8>> {
    let mut document = repair::load_document(bytes)?;
    flatten::flatten_annotations(&mut document)?;
    actions::remove_active_actions(&mut document)?;
    let catalog = document.catalog_mut()?;
    for key in REMOVED_CATALOG_KEYS {
        catalog.remove(key.as_bytes());
    }
    repair::save_document(document)
}

/// `/NeedAppearances` counts even without fields: viewers would redraw the signers' text fields.
fn has_active_form(view: View) -> Result<bool> {
    let Some(form) = view.get_form()? else { return Ok(false) };
    Ok(!view.get_array(form, b"Fields")?.is_empty()
        || form.has(b"XFA")
        || view.get(form, b"NeedAppearances")? == &Object::Boolean(true))
}

fn has_annotation_to_flatten(view: View) -> Result<bool> {
    for page in view.list_pages()? {
        for annotation in view.get_array(page.dictionary, b"Annots")? {
            match view.resolve(annotation)? {
                Object::Null => {}
                Object::Dictionary(link) if view.get_name(link, b"Subtype")? == Some(b"Link") => {}
                _ => return Ok(true),
            }
        }
    }
    Ok(false)
}
