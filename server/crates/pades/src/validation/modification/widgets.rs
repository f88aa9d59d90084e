//! What the widgets of a signature field can put on a page.

use lopdf::{Dictionary, Object, ObjectId};

use super::update::Snapshot;
use crate::geometry::has_area;
use crate::overlay::{covers_filled_field, exceeds_stamp_area};
use crate::reader::{FormField, View, get_entry, is_whitespace};
use crate::{Placement, Result};

/// Returns whether every viewer treats `field` as a signature field without actions. Some viewers
/// inherit through `/Parent` or from the widget, and would draw another field's value.
pub(super) fn is_plain_signature_field<'r>(view: View<'r>, field: &FormField<'r>) -> Result<bool> {
    let has_actions = |dictionary: &Dictionary| dictionary.has(b"A") || dictionary.has(b"AA");
    if view.get_name(field.dictionary, b"FT")? != Some(b"Sig") || has_actions(field.dictionary) {
        return Ok(false);
    }
    for &id in &field.widget_ids {
        let widget = view.get_object_dictionary(id)?;
        let parent_id = get_entry(widget, b"Parent").as_reference().ok();
        if view.get_name(widget, b"Subtype")? != Some(b"Widget")
            || !matches!(view.get_name(widget, b"FT")?, None | Some(b"Sig"))
            || (id != field.id && parent_id != Some(field.id))
            || has_actions(widget)
        {
            return Ok(false);
        }
    }
    Ok(true)
}

/// A border can be wider than the rectangle that it surrounds.
fn is_widget_visible(view: View, id: ObjectId) -> Result<bool> {
    let widget = view.get_object_dictionary(id)?;
    Ok(view.get_rectangle(widget, b"Rect")?.is_some_and(has_area) || has_decoration(view, widget)?)
}

pub(super) fn has_visible_widget(view: View, field: &FormField) -> Result<bool> {
    for &id in &field.widget_ids {
        if is_widget_visible(view, id)? {
            return Ok(true);
        }
    }
    Ok(false)
}

/// Returns whether an unsigned signature field has a value, an appearance, a background or a border.
pub(super) fn paints_anything(view: View, field: &FormField) -> Result<bool> {
    for &id in &field.widget_ids {
        let widget = view.get_object_dictionary(id)?;
        if is_widget_visible(view, id)?
            && (widget.has(b"V") || has_decoration(view, widget)? || has_appearance(view, widget)?)
        {
            return Ok(true);
        }
    }
    Ok(false)
}

fn has_decoration<'r>(view: View<'r>, widget: &'r Dictionary) -> Result<bool> {
    let characteristics = view.get_dictionary(widget, b"MK")?;
    let has_more_than_rotation = |entries: &Dictionary| entries.iter().any(|(key, _)| key != b"R");
    Ok(widget.has(b"C") || characteristics.is_some_and(has_more_than_rotation))
}

fn has_appearance<'r>(view: View<'r>, widget: &'r Dictionary) -> Result<bool> {
    for (_, appearance) in view.get_dictionary(widget, b"AP")?.into_iter().flatten() {
        match view.resolve(appearance)? {
            Object::Stream(stream) if is_blank_content(&view.decode_stream(stream)?) => {}
            _ => return Ok(true),
        }
    }
    Ok(false)
}

/// Returns whether a content stream holds only comments and saves or restores of graphics state.
fn is_blank_content(content: &[u8]) -> bool {
    content.split(|&byte| byte == b'\r' || byte == b'\n').all(|line| {
        let mut code = line.iter().take_while(|&&byte| byte != b'%');
        code.all(|&byte| is_whitespace(byte) || byte == b'q' || byte == b'Q')
    })
}

/// Where a field that was added after signing would draw, which no earlier signer has seen.
pub(super) struct AddedField {
    placements: Vec<Placement>,
    /// It lies over a field that had a value when it was added.
    covers_filled_field: bool,
}

impl AddedField {
    pub fn read(old: &Snapshot, new: &Snapshot, field: &FormField) -> Result<Self> {
        let placements =
            new.view.list_widget_placements(&new.pages, |id| field.widget_ids.contains(&id))?;
        if placements.is_empty() {
            return Ok(Self { placements, covers_filled_field: false });
        }
        let filled_placements = old.view.list_filled_placements(&old.pages, &old.fields)?;
        old.view.reader().budget.comparisons.consume(placements.len() * filled_placements.len())?;
        let covers_filled_field = covers_filled_field(&placements, &filled_placements);
        Ok(Self { placements, covers_filled_field })
    }
}

/// Returns whether the `fields` of one signature hide a value, or are too large for a stamp.
pub(super) fn is_overlay(fields: &[&AddedField]) -> bool {
    fields.iter().any(|field| field.covers_filled_field)
        || exceeds_stamp_area(fields.iter().flat_map(|field| &field.placements))
}
