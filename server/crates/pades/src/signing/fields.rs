//! The update that creates every signer's empty fields when a document is sent.

use std::collections::{BTreeMap, HashSet};

use lopdf::{Dictionary, Object, ObjectId, dictionary};

use super::extension::{declare_extension, raise_version};
use super::field_name::{format_field_name, is_valid_signer_id, parse_field_name};
use super::transaction::Transaction;
use super::{HashedFile, Revision, SigningError};
use crate::appearance::{Content, convert_to_array};
use crate::reader::{FormField, Page, READ_ONLY_FLAG, Reader, View};
use crate::writer::{ObjectStore, Update, extend_array};
use crate::{Error, Placement, Result};

/// The annotation flags Print and Locked (ISO 32000-2 §12.5.3).
const WIDGET_FLAGS: i64 = 4 | 128;
/// The signature flags SignaturesExist and AppendOnly (§12.7.3).
const SIGNATURE_FLAGS: i64 = 1 | 2;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum FieldType {
    Signature,
    Date,
}

#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Field {
    pub field_type: FieldType,
    pub placement: Placement,
}

#[derive(Debug, Clone, PartialEq)]
pub struct SignerFields {
    /// Names the signer in `sign_fields`. It consists of ASCII letters, digits and hyphens.
    pub signer_id: String,
    /// Holds at least one `FieldType::Signature`.
    pub fields: Vec<Field>,
}

/// Appends one update to `file` that creates the fields of all `signers`.
///
/// A signer's first signature box is a signature field. Their other boxes are read-only text
/// fields that this signature locks. When `file` is already signed, every box is a signature
/// field, since validators accept no other new field after a signature.
///
/// # Errors
/// `Error::InvalidInput` for a malformed or repeated `signer_id`, a signer without a signature
/// box, or a placement outside the pages; any error of the reader.
pub fn create_fields(
    file: &mut HashedFile,
    signers: &[SignerFields],
) -> std::result::Result<Revision, SigningError> {
    let mut transaction = Transaction::begin(file);
    let update = transaction.read_file(|reader| build_update(reader, signers))?;
    update.append_to(transaction.file);
    transaction.check_last_update()?;
    Ok(transaction.commit())
}

fn build_update(reader: &Reader, signers: &[SignerFields]) -> Result<Update> {
    let view = reader.latest_view();
    let all_fields = signers.iter().flat_map(|signer| &signer.fields);
    let last_page_number = all_fields.map(|field| field.placement.page_number).max();
    let pages = view.list_first_pages(last_page_number.unwrap_or(1) as usize)?;
    let existing_fields = view.list_fields()?;
    validate_signers(signers, &existing_fields)?;
    let is_signed =
        existing_fields.iter().any(|field| field.is_signature_field() && !field.value.is_null());

    let mut update = Update::new(reader)?;
    let mut widgets = Vec::new();
    for SignerFields { signer_id, fields } in signers {
        let mut names: Vec<Object> = Vec::new();
        let mut dictionaries = Vec::new();
        for (field, number) in fields.iter().zip(1..) {
            let name = format_field_name(signer_id, number, field.field_type);
            let page = find_page(&pages, &field.placement)?;
            dictionaries.push((page, create_visible_widget(&mut update, &name, page, field)));
            names.push(lopdf::text_string(&name));
        }
        let primary_index = fields
            .iter()
            .position(|field| field.field_type == FieldType::Signature)
            .ok_or_else(|| Error::InvalidInput(format!("{signer_id:?} has no signature box")))?;
        names.remove(primary_index);
        for (index, (page, mut dictionary)) in dictionaries.into_iter().enumerate() {
            if !is_signed && index != primary_index {
                convert_to_text_field(&mut dictionary);
            } else if !is_signed && !names.is_empty() {
                let lock = dictionary! {
                    "Type" => "SigFieldLock",
                    "Action" => "Include",
                    "Fields" => names.clone(),
                };
                dictionary.set("Lock", update.add_object(lock.into()));
            }
            widgets.push((page.id, update.add_object(dictionary.into())));
        }
    }
    let mut form = view.get_form()?.cloned().unwrap_or_default();
    if !is_signed {
        // A base file without a signature has no field, so nothing uses an earlier `/DR`.
        form.set("DR", create_default_resources());
        raise_version(&mut update, view)?;
    }
    register_widgets(&mut update, view, form, &widgets)?;
    Ok(update)
}

fn validate_signers(signers: &[SignerFields], existing_fields: &[FormField]) -> Result<()> {
    let existing_names = existing_fields.iter().filter_map(|field| parse_field_name(&field.name));
    let mut used_ids: HashSet<&str> = existing_names.map(|(signer_id, _)| signer_id).collect();
    for SignerFields { signer_id, .. } in signers {
        if !is_valid_signer_id(signer_id) || !used_ids.insert(signer_id) {
            return Err(Error::InvalidInput(format!(
                "signer_id {signer_id:?} is invalid or in use"
            )));
        }
    }
    Ok(())
}

fn find_page<'a, 'r>(pages: &'a [Page<'r>], placement: &Placement) -> Result<&'a Page<'r>> {
    let page = (placement.page_number as usize).checked_sub(1).and_then(|index| pages.get(index));
    page.filter(|_| placement.is_within_page())
        .ok_or_else(|| Error::InvalidInput(format!("{placement:?} is outside the pages")))
}

/// The blank appearance records the displayed size in points and the rotation, so signing does
/// not need to read the page tree.
fn create_visible_widget(
    update: &mut Update,
    name: &str,
    page: &Page,
    field: &Field,
) -> Dictionary {
    let (page_width, page_height) = page.geometry.get_displayed_size();
    let rotation = page.geometry.rotation();
    let appearance = Content::default().into_form(
        [0.0, 0.0, field.placement.width * page_width, field.placement.height * page_height],
        rotation.get_upright_matrix(),
    );
    let rectangle = page.geometry.convert_to_rectangle(&field.placement);
    let mut widget = create_signature_field(name, page.id, rectangle);
    widget.set("MK", dictionary! { "R" => rotation.to_degrees() });
    widget.set("AP", dictionary! { "N" => update.add_object(appearance.into()) });
    widget
}

/// Returns an empty signature field that is merged with its widget.
pub(super) fn create_signature_field(name: &str, page_id: ObjectId, rect: [f64; 4]) -> Dictionary {
    dictionary! {
        "Type" => "Annot",
        "Subtype" => "Widget",
        "FT" => "Sig",
        "T" => lopdf::text_string(name),
        "P" => page_id,
        "Rect" => convert_to_array(&rect),
        "F" => WIDGET_FLAGS,
    }
}

fn convert_to_text_field(field: &mut Dictionary) {
    field.set("FT", "Tx");
    field.set("Ff", READ_ONLY_FLAG);
    // Required for text fields (§12.7.4.3), although viewers draw the appearance stream instead.
    field.set("DA", Object::string_literal("/Helv 0 Tf 0 g"));
}

/// The font that the text fields' `/DA` names must be among the form's resources (§12.7.4.3).
fn create_default_resources() -> Dictionary {
    let font = dictionary! { "Type" => "Font", "Subtype" => "Type1", "BaseFont" => "Helvetica" };
    dictionary! { "Font" => dictionary! { "Helv" => font } }
}

/// Lists each of `widgets`, a pair of page id and field id, on its page and in `form`, and stores
/// `form` as the file's.
pub(super) fn register_widgets(
    update: &mut Update,
    view: View,
    mut form: Dictionary,
    widgets: &[(ObjectId, ObjectId)],
) -> Result<()> {
    let mut ids_by_page: BTreeMap<ObjectId, Vec<ObjectId>> = BTreeMap::new();
    for &(page_id, field_id) in widgets {
        ids_by_page.entry(page_id).or_default().push(field_id);
    }
    for (page_id, field_ids) in ids_by_page {
        let mut page = view.get_object_dictionary(page_id)?.clone();
        extend_array(view, &mut page, "Annots", &field_ids)?;
        update.put_object(page_id, page);
    }
    let field_ids: Vec<ObjectId> = widgets.iter().map(|&(_, field_id)| field_id).collect();
    extend_array(view, &mut form, "Fields", &field_ids)?;
    form.set("SigFlags", SIGNATURE_FLAGS);
    update.put_catalog_dictionary(view, "AcroForm", form)?;
    declare_extension(update, view)
}
