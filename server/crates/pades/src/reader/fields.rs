//! The field tree of the interactive form (ISO 32000-2 §12.7.4).

use std::collections::HashSet;

use lopdf::{Dictionary, Object, ObjectId};

use super::View;
use crate::{Error, Limit, MAX_NESTING_DEPTH, Result};

/// The field flag ReadOnly (ISO 32000-2 §12.7.4.1).
pub(crate) const READ_ONLY_FLAG: i64 = 1;

/// A terminal field with its inherited attributes.
#[derive(Clone, Debug)]
pub struct FormField<'r> {
    pub id: ObjectId,
    pub dictionary: &'r Dictionary,
    /// The fully qualified name.
    pub name: String,
    /// `/FT`: `Btn`, `Tx`, `Ch` or `Sig`.
    pub field_type: Option<&'r [u8]>,
    /// `/Ff`.
    pub flags: i64,
    /// The resolved `/V`, which is `Object::Null` for an empty field.
    pub value: &'r Object,
    /// Holds `id` itself when the field and its widget share one dictionary.
    pub widget_ids: Vec<ObjectId>,
    /// The non-terminal fields above this one, from the root down.
    pub ancestor_ids: Vec<ObjectId>,
}

impl<'r> FormField<'r> {
    pub fn is_signature_field(&self) -> bool {
        self.field_type == Some(b"Sig")
    }

    /// Returns the signature dictionary of a signed signature field.
    pub fn get_signature(&self) -> Option<&'r Dictionary> {
        let value = self.value.as_dict().ok().filter(|_| self.is_signature_field())?;
        (value.has(b"ByteRange") || value.has(b"Contents")).then_some(value)
    }
}

struct FieldTreeWalker<'r> {
    view: View<'r>,
    visited_ids: HashSet<ObjectId>,
    fields: Vec<FormField<'r>>,
}

impl<'r> View<'r> {
    /// Lists the terminal fields in tree order. A field that the tree repeats is listed once.
    pub fn list_fields(self) -> Result<Vec<FormField<'r>>> {
        let Some(form) = self.get_form()? else { return Ok(Vec::new()) };
        let mut walker =
            FieldTreeWalker { view: self, visited_ids: HashSet::new(), fields: Vec::new() };
        for (id, dictionary) in walker.list_nodes(form, b"Fields")? {
            walker.visit_node(id, dictionary, None, 0)?;
        }
        Ok(walker.fields)
    }
}

impl<'r> FieldTreeWalker<'r> {
    /// Skips null elements, which editors leave behind when they delete a field.
    fn list_nodes(
        &self,
        parent: &'r Dictionary,
        key: &[u8],
    ) -> Result<Vec<(ObjectId, &'r Dictionary)>> {
        let elements = self.view.get_array(parent, key)?;
        self.view.reader().budget.values.consume(elements.len())?;
        let mut nodes = Vec::new();
        for element in elements {
            if !self.view.resolve(element)?.is_null() {
                let id = element.as_reference()?;
                nodes.push((id, self.view.get_object_dictionary(id)?));
            }
        }
        Ok(nodes)
    }

    fn visit_node(
        &mut self,
        id: ObjectId,
        dictionary: &'r Dictionary,
        parent: Option<&FormField<'r>>,
        depth: usize,
    ) -> Result<()> {
        if depth > MAX_NESTING_DEPTH {
            return Err(Error::LimitExceeded(Limit::NestingDepth));
        }
        if !self.visited_ids.insert(id) {
            return Ok(());
        }
        let mut field = self.read_field(id, dictionary, parent)?;
        let mut has_child_fields = false;
        for (kid_id, kid) in self.list_nodes(dictionary, b"Kids")? {
            if kid.has(b"T") || kid.has(b"Kids") {
                has_child_fields = true;
                self.visit_node(kid_id, kid, Some(&field), depth + 1)?;
            } else {
                field.widget_ids.push(kid_id);
            }
        }
        if !has_child_fields || !field.widget_ids.is_empty() {
            self.fields.push(field);
        }
        Ok(())
    }

    fn read_field(
        &self,
        id: ObjectId,
        dictionary: &'r Dictionary,
        parent: Option<&FormField<'r>>,
    ) -> Result<FormField<'r>> {
        let view = self.view;
        let name = match (parent, view.get_text(dictionary, b"T")?) {
            (Some(parent), Some(name)) if !parent.name.is_empty() => {
                format!("{}.{name}", parent.name)
            }
            (Some(parent), None) => parent.name.clone(),
            (_, name) => name.unwrap_or_default(),
        };
        // Every descendant copies this name, so names can outgrow the file.
        view.reader().budget.scanned_bytes.consume(name.len())?;
        let value = match (view.get(dictionary, b"V")?, parent) {
            (Object::Null, Some(parent)) => parent.value,
            (value, _) => value,
        };
        let field_type = view.get_name(dictionary, b"FT")?;
        let flags = view.get_integer(dictionary, b"Ff")?;
        Ok(FormField {
            id,
            dictionary,
            name,
            field_type: field_type.or(parent.and_then(|parent| parent.field_type)),
            flags: flags.or(parent.map(|parent| parent.flags)).unwrap_or(0),
            value,
            widget_ids: if dictionary.has(b"Rect") { vec![id] } else { Vec::new() },
            ancestor_ids: parent
                .map(|parent| [parent.ancestor_ids.as_slice(), &[parent.id]].concat())
                .unwrap_or_default(),
        })
    }
}
