//! The rules for the interactive form and its fields.

use std::collections::{HashMap, HashSet};

use lopdf::{Dictionary, Object, ObjectId};

use super::update::{AnalysisError, AnalysisResult, UpdateAnalysis, require};
use super::widgets::{
    AddedField, has_visible_widget, is_overlay, is_plain_signature_field, paints_anything,
};
use crate::Result;
use crate::reader::{FormField, READ_ONLY_FLAG, View};
use crate::validation::report::ModificationLevel;

/// Form entries that viewers use when they generate an appearance.
const DEFAULT_APPEARANCE_KEYS: &[&[u8]] = &[b"DA", b"DR", b"NeedAppearances"];
/// `/Fields`, `/Kids` and `/Ff` are compared through the list of terminal fields.
const FREE_FORM_KEYS: &[&[u8]] = &[b"Fields", b"SigFlags"];
const FREE_ANCESTOR_KEYS: &[&[u8]] = &[b"Kids", b"Ff"];
const FREE_FIELD_KEYS: &[&[u8]] = &[b"Ff"];
/// Field and widget entries that filling in a field changes.
const VALUE_KEYS: &[&[u8]] = &[b"V", b"RV", b"I", b"AP", b"AS", b"MK", b"DA", b"DR", b"F", b"M"];
/// Entries that signing a field may also add.
const SIGNING_KEYS: &[&[u8]] = &[b"Lock", b"P", b"Type", b"StructParent"];

impl<'r> UpdateAnalysis<'r, '_> {
    /// Returns the widgets of the fields that the update adds.
    pub fn check_fields(&mut self) -> AnalysisResult<HashSet<ObjectId>> {
        let have_defaults_changed = self.check_form()?;
        let mut new_fields: HashMap<_, _> =
            self.new.fields.iter().map(|field| (field.id, field)).collect();
        for old in &self.old.fields {
            let describe = || format!("field {:?} was removed, moved or redefined", old.name);
            let Some(new) = new_fields.remove(&old.id) else {
                return Err(AnalysisError::Disallowed(describe()));
            };
            require(has_same_identity(old, new), describe)?;
            self.check_existing_field(old, new, have_defaults_changed)?;
        }
        self.check_ancestors()?;

        let old_fields_by_name: HashMap<_, _> =
            self.old.fields.iter().map(|field| (field.name.as_str(), field)).collect();
        let mut added_widget_ids = HashSet::new();
        for field in self.new.fields.iter().filter(|field| new_fields.contains_key(&field.id)) {
            self.check_added_field(field, &old_fields_by_name)?;
            added_widget_ids.extend(&field.widget_ids);
        }
        Ok(added_widget_ids)
    }

    /// Returns whether the entries that generated appearances depend on have changed.
    fn check_form(&mut self) -> AnalysisResult<bool> {
        let (Some(old), Some(new)) = (self.old.view.get_form()?, self.new.view.get_form()?) else {
            // A removed form fails the check of its signature field.
            return Ok(false);
        };
        let separate_keys = [FREE_FORM_KEYS, DEFAULT_APPEARANCE_KEYS].concat();
        let is_equal = self.comparer.are_other_entries_equal(old, new, &separate_keys)?;
        require(is_equal, || "the form dictionary changed".into())?;
        Ok(!self.comparer.are_entries_equal(old, new, DEFAULT_APPEARANCE_KEYS)?)
    }

    fn check_ancestors(&mut self) -> AnalysisResult {
        let ids: HashSet<_> =
            self.old.fields.iter().flat_map(|field| &field.ancestor_ids).collect();
        for &id in ids {
            let (old, new) = self.get_dictionaries(id)?;
            let is_equal = self.comparer.are_other_entries_equal(old, new, FREE_ANCESTOR_KEYS)?;
            require(is_equal, || format!("non-terminal field object {} changed", id.0))?;
        }
        Ok(())
    }

    fn check_existing_field(
        &mut self,
        old: &FormField<'r>,
        new: &FormField<'r>,
        have_defaults_changed: bool,
    ) -> AnalysisResult {
        let is_redrawn = have_defaults_changed
            && (has_generated_appearance(self.old.view, old)?
                || has_generated_appearance(self.new.view, new)?);
        if !is_redrawn && self.is_field_equal(old, FREE_FIELD_KEYS)? {
            return Ok(());
        }
        let is_signed = new.get_signature().is_some();
        let changeable_keys =
            [FREE_FIELD_KEYS, VALUE_KEYS, if is_signed { SIGNING_KEYS } else { &[] }].concat();
        if old.get_signature().is_some()
            || self.permissions.is_field_locked(&old.name)
            || !self.is_field_equal(old, &changeable_keys)?
        {
            self.changes.add_field(&old.name, ModificationLevel::Disallowed);
            let description =
                format!("field {:?} is locked, or more than its value changed", old.name);
            return Err(AnalysisError::Disallowed(description));
        }
        if is_signed {
            self.record_signature_field(new)?;
        } else if new.is_signature_field() {
            self.changes.add_field(&old.name, ModificationLevel::Annotations);
        } else if !(is_empty(old.value) && self.is_claimed_by_signer(old)) {
            self.changes.add_field(&old.name, ModificationLevel::FormValues);
        }
        Ok(())
    }

    fn check_added_field(
        &mut self,
        field: &FormField<'r>,
        old_fields_by_name: &HashMap<&str, &FormField>,
    ) -> AnalysisResult {
        // Fields with one name share a value. Some signers reuse the name of a signature field.
        let has_shared_value = old_fields_by_name
            .get(field.name.as_str())
            .is_some_and(|old| !(old.is_signature_field() && field.is_signature_field()));
        let is_alias =
            has_shared_value || field.widget_ids.iter().any(|&id| self.comparer.is_node(id));
        require(!is_alias, || format!("added field {:?} aliases an existing one", field.name))?;
        self.added_fields.insert(field.id, AddedField::read(self.old, self.new, field)?);
        if is_plain_signature_field(self.new.view, field)? {
            self.record_signature_field(field)?;
        } else {
            self.changes.add_field(&field.name, ModificationLevel::Annotations);
        }
        Ok(())
    }

    /// A signer may draw a stamp. Anything else that a signature field draws is an annotation.
    fn record_signature_field(&mut self, field: &FormField<'r>) -> Result<()> {
        let view = self.new.view;
        let signer = self.list_signers().find(|signer| signer.field_ids.contains(&field.id));
        let is_explained = if let Some(signer) = signer {
            let added_fields = signer.field_ids.iter().filter_map(|id| self.added_fields.get(id));
            !is_overlay(&added_fields.collect::<Vec<_>>())
        } else if field.value.is_null() {
            self.has_visible_empty_field |= has_visible_widget(view, field)?;
            !paints_anything(view, field)?
        } else {
            !has_visible_widget(view, field)?
        };
        if is_explained {
            self.changes.raise_level(ModificationLevel::Signatures);
        } else {
            self.changes.add_field(&field.name, ModificationLevel::Annotations);
        }
        Ok(())
    }

    fn is_claimed_by_signer(&self, field: &FormField) -> bool {
        self.list_signers().any(|signer| signer.permissions.is_field_included(&field.name))
    }

    /// Compares the field and its widgets, except for `ignored_keys`.
    fn is_field_equal(&mut self, field: &FormField, ignored_keys: &[&[u8]]) -> Result<bool> {
        let widget_ids = field.widget_ids.iter().filter(|&&id| id != field.id);
        for &id in widget_ids.chain([&field.id]) {
            let (old, new) = self.get_dictionaries(id)?;
            // `has_same_identity` covers `/Ff` of the field, but a viewer may read a widget's own.
            if !self.comparer.are_other_entries_equal(old, new, ignored_keys)?
                || (id != field.id && !self.comparer.are_entries_equal(old, new, &[b"Ff"])?)
            {
                return Ok(false);
            }
        }
        Ok(true)
    }

    fn get_dictionaries(&self, id: ObjectId) -> Result<(&'r Dictionary, &'r Dictionary)> {
        Ok((self.old.view.get_object_dictionary(id)?, self.new.view.get_object_dictionary(id)?))
    }
}

/// Signers mark the fields that they lock as read-only, so that flag may be set.
fn has_same_identity(old: &FormField, new: &FormField) -> bool {
    old.name == new.name
        && old.field_type == new.field_type
        && old.widget_ids == new.widget_ids
        && old.ancestor_ids == new.ancestor_ids
        && (new.flags == old.flags || new.flags == old.flags | READ_ONLY_FLAG)
}

fn is_empty(value: &Object) -> bool {
    match value {
        Object::Null => true,
        Object::String(text, _) => matches!(text.as_slice(), b"" | b"\xfe\xff"),
        Object::Name(state) => state == b"Off",
        _ => false,
    }
}

/// Returns whether a viewer draws the field's value itself, rather than a stored appearance.
fn has_generated_appearance<'r>(view: View<'r>, field: &FormField<'r>) -> Result<bool> {
    if !matches!(field.field_type, Some(b"Tx" | b"Ch")) || is_empty(field.value) {
        return Ok(false);
    }
    if let Some(form) = view.get_form()?
        && matches!(view.get(form, b"NeedAppearances")?, Object::Boolean(true))
    {
        return Ok(true);
    }
    for &id in &field.widget_ids {
        if view.get(view.get_object_dictionary(id)?, b"AP")?.is_null() {
            return Ok(true);
        }
    }
    Ok(false)
}
