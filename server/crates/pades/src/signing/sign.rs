//! One signer's turn: their fields are filled and signed, then validation data is added.

use chrono::{DateTime, Utc};
use lopdf::{Dictionary, Object, ObjectId, dictionary};

use super::field_name::parse_field_name;
use super::security_store::extend_security_store;
use super::signature_value::{SignaturePlaceholder, create_cades_entries};
use super::transaction::Transaction;
use super::{FieldType, HashedFile, Revision, Signer, SigningError};
use crate::appearance::{Stamp, StampPainter};
use crate::geometry::Rotation;
use crate::reader::{Reader, View};
use crate::writer::{ObjectStore, Update};
use crate::{Error, Result};

#[derive(Debug, Clone, Copy)]
pub struct SignatureRequest<'a> {
    /// The id that was given to `create_fields`.
    pub signer_id: &'a str,
    pub signed_at: DateTime<Utc>,
    pub stamp: Stamp<'a>,
}

/// A field that `create_fields` made, and that has no value yet.
struct EmptyField {
    id: ObjectId,
    dictionary: Dictionary,
    field_type: FieldType,
    is_signature_field: bool,
}

impl EmptyField {
    fn put_value(mut self, update: &mut Update, value: Object) {
        self.dictionary.set("V", value);
        update.put_object(self.id, self.dictionary);
    }
}

/// Fills and signs the fields of `request.signer_id` at PAdES level B-LT.
///
/// Appends one update for each signature field, which sets only `/V` and `/AP`, and one for the
/// validation data. Every update is read back before this function returns.
///
/// # Errors
/// `NoEmptyField` when the signer is unknown or has already signed; any error of `signer` or the
/// reader.
pub fn sign_fields(
    file: &mut HashedFile,
    request: &SignatureRequest,
    signer: &dyn Signer,
) -> std::result::Result<Revision, SigningError> {
    let mut transaction = Transaction::begin(file);
    let mut painter = StampPainter::new(request.stamp);
    let fields = transaction
        .read_file(|reader| list_empty_fields(reader.latest_view(), request.signer_id))?;
    let (signature_fields, mut text_fields): (Vec<_>, Vec<_>) =
        fields.into_iter().partition(|field| field.is_signature_field);
    if signature_fields.is_empty() {
        return Err(SigningError::NoEmptyField(request.signer_id.to_owned()));
    }
    for field in signature_fields {
        let text_fields = std::mem::take(&mut text_fields);
        let (update, placeholder) = transaction.read_file(|reader| {
            build_update(reader, &mut painter, request, signer, field, text_fields)
        })?;
        placeholder.sign(update, &mut transaction, request.signed_at)?;
    }
    extend_security_store(&mut transaction, signer.collect_validation_data(request.signed_at)?)?;
    Ok(transaction.commit())
}

/// Fills `text_fields`, and gives the signature field `field` a placeholder as its value.
fn build_update<'s>(
    reader: &Reader,
    painter: &mut StampPainter,
    request: &SignatureRequest,
    signer: &'s dyn Signer,
    mut field: EmptyField,
    text_fields: Vec<EmptyField>,
) -> Result<(Update, SignaturePlaceholder<'s>)> {
    let view = reader.latest_view();
    let mut update = Update::new(reader)?;
    for mut text_field in text_fields {
        paint_field(&mut update, view, painter, &mut text_field)?;
        let value = match text_field.field_type {
            FieldType::Signature => &request.stamp.format_attribution(),
            FieldType::Date => request.stamp.date_text,
        };
        text_field.put_value(&mut update, lopdf::text_string(value));
    }
    // Bytes after the placeholder are hashed twice, so the appearance comes first.
    paint_field(&mut update, view, painter, &mut field)?;
    let entries = create_signature_entries(view, &field.dictionary, request)?;
    let placeholder = SignaturePlaceholder::reserve(&mut update, entries, signer);
    field.put_value(&mut update, placeholder.id.into());
    Ok((update, placeholder))
}

/// Reads only the top level of the form, and no field's value: parsing the earlier signatures
/// would make each signer slower than the last.
fn list_empty_fields(view: View, signer_id: &str) -> Result<Vec<EmptyField>> {
    let mut fields = Vec::new();
    let Some(form) = view.get_form()? else { return Ok(fields) };
    for id in view.get_array(form, b"Fields")?.iter().flat_map(Object::as_reference) {
        let Object::Dictionary(dictionary) = view.get_object(id)? else { continue };
        let name = view.get_text(dictionary, b"T")?.unwrap_or_default();
        if let Some((owner_id, field_type)) = parse_field_name(&name)
            && owner_id == signer_id
            && !dictionary.has(b"V")
        {
            let is_signature_field = view.get_name(dictionary, b"FT")? == Some(b"Sig");
            fields.push(EmptyField {
                id,
                dictionary: dictionary.clone(),
                field_type,
                is_signature_field,
            });
        }
    }
    Ok(fields)
}

fn paint_field(
    update: &mut Update,
    view: View,
    painter: &mut StampPainter,
    field: &mut EmptyField,
) -> Result<()> {
    let (bounding_box, rotation) = read_blank_appearance(view, &field.dictionary)?
        .ok_or_else(|| Error::malformed(format!("field {} has no blank appearance", field.id.0)))?;
    let [_, _, width, height] = bounding_box;
    let content = match field.field_type {
        FieldType::Signature => painter.paint_signature(update, width, height)?,
        FieldType::Date => painter.paint_date(update, width, height),
    };
    let appearance = content.into_form(bounding_box, rotation.get_upright_matrix());
    field.dictionary.set("AP", dictionary! { "N" => update.add_object(appearance.into()) });
    Ok(())
}

/// Returns the bounding box and rotation that `create_fields` recorded in `widget`.
fn read_blank_appearance(view: View, widget: &Dictionary) -> Result<Option<([f64; 4], Rotation)>> {
    let (Some(appearances), Some(characteristics)) =
        (view.get_dictionary(widget, b"AP")?, view.get_dictionary(widget, b"MK")?)
    else {
        return Ok(None);
    };
    let bounding_box =
        view.get_rectangle(&view.get(appearances, b"N")?.as_stream()?.dict, b"BBox")?;
    Ok(bounding_box.zip(view.get_integer(characteristics, b"R")?.map(Rotation::from_degrees)))
}

/// Returns the signature dictionary's entries, with the field's `/Lock` restated as a FieldMDP
/// transform so that the signature covers it (ISO 32000-2 §12.8.2.4).
fn create_signature_entries(
    view: View,
    field: &Dictionary,
    request: &SignatureRequest,
) -> Result<Dictionary> {
    let mut entries = create_cades_entries(request.signed_at);
    entries.set("Name", lopdf::text_string(request.stamp.signer_name));
    if let Some(lock) = view.get_dictionary(field, b"Lock")? {
        let mut parameters = lock.clone();
        parameters.set("Type", "TransformParams");
        parameters.set("V", "1.2");
        let reference = dictionary! {
            "Type" => "SigRef",
            "TransformMethod" => "FieldMDP",
            "TransformParams" => parameters,
            "Data" => view.get_catalog_id()?,
        };
        entries.set("Reference", vec![reference.into()]);
    }
    Ok(entries)
}
