//! The rules for pages and their annotations.

use std::collections::HashSet;

use lopdf::{Dictionary, Object, ObjectId};

use super::comparer::{Scope, are_reals_equal};
use super::update::{AnalysisResult, UpdateAnalysis, require};
use crate::reader::{Page, View, get_entry};
use crate::validation::report::ModificationLevel;
use crate::{Error, Limit, MAX_NESTING_DEPTH, Placement, Result};

/// Page entries that do not affect what is displayed, and `/Annots`, which has its own rule.
const FREE_PAGE_KEYS: [&[u8]; 5] = [b"Annots", b"Tabs", b"Metadata", b"PieceInfo", b"LastModified"];
/// Compared by their effective values, because iText copies inherited values into a page.
const INHERITABLE_KEYS: [&[u8]; 4] = [b"Resources", b"MediaBox", b"CropBox", b"Rotate"];

impl<'r> UpdateAnalysis<'r, '_> {
    /// `added_widget_ids` are the widgets that the field rules have already judged.
    pub fn check_pages(&mut self, added_widget_ids: &HashSet<ObjectId>) -> AnalysisResult {
        let (old_pages, new_pages) = (&self.old.pages, &self.new.pages);
        let is_same_sequence =
            old_pages.iter().map(|page| page.id).eq(new_pages.iter().map(|page| page.id));
        require(is_same_sequence, || "pages were added, removed or reordered".into())?;
        let widget_ids: HashSet<_> =
            self.old.fields.iter().flat_map(|field| &field.widget_ids).copied().collect();
        let separate_keys = [FREE_PAGE_KEYS.as_slice(), &INHERITABLE_KEYS].concat();
        for (old, new) in old_pages.iter().zip(new_pages) {
            let is_equal = self.are_inherited_attributes_equal(old, new)?
                && self.comparer.are_other_entries_equal(
                    old.dictionary,
                    new.dictionary,
                    &separate_keys,
                )?;
            require(is_equal, || format!("page object {} changed", old.id.0))?;
            self.check_annotations(old, new, &widget_ids, added_widget_ids)?;
        }
        Ok(())
    }

    /// Some viewers inherit down the tree and others up `/Parent`, so both must agree.
    fn are_inherited_attributes_equal(&mut self, old: &Page<'r>, new: &Page<'r>) -> Result<bool> {
        if !is_same_geometry(old, new)
            || !self.comparer.are_values_equal(old.resources, new.resources, Scope::Graphics)?
        {
            return Ok(false);
        }
        for key in INHERITABLE_KEYS {
            let old_value = find_in_parents(self.old.view, old.dictionary, key)?;
            let new_value = find_in_parents(self.new.view, new.dictionary, key)?;
            if !self.comparer.are_values_equal(old_value, new_value, Scope::Graphics)? {
                return Ok(false);
            }
        }
        Ok(true)
    }

    fn check_annotations(
        &mut self,
        old_page: &Page<'r>,
        new_page: &Page<'r>,
        widget_ids: &HashSet<ObjectId>,
        added_widget_ids: &HashSet<ObjectId>,
    ) -> AnalysisResult {
        let old_annotations = list_annotations(self.old.view, old_page)?;
        let mut new_annotations = list_annotations(self.new.view, new_page)?;
        new_annotations.retain(|new| new.id.is_none_or(|id| !added_widget_ids.contains(&id)));

        let select_widget_ids = |annotations: &[Annotation]| -> HashSet<ObjectId> {
            let ids = annotations.iter().filter_map(|annotation| annotation.id);
            ids.filter(|id| widget_ids.contains(id)).collect()
        };
        require(
            select_widget_ids(&old_annotations).is_subset(&select_widget_ids(&new_annotations)),
            || format!("a widget was removed from page object {}", old_page.id.0),
        )?;

        let mut is_equal = old_annotations.len() == new_annotations.len();
        for (old, new) in old_annotations.iter().zip(&new_annotations) {
            is_equal = is_equal
                && if old.id.is_some_and(|id| widget_ids.contains(&id)) {
                    old.id == new.id
                } else {
                    self.comparer.are_values_equal(old.value, new.value, Scope::Structure)?
                };
        }
        if !is_equal {
            self.changes.raise_level(ModificationLevel::Annotations);
        }
        Ok(())
    }
}

struct Annotation<'r> {
    /// `None` for a direct object.
    id: Option<ObjectId>,
    value: &'r Object,
}

/// Omits null elements, which editors leave behind or clean up.
fn list_annotations<'r>(view: View<'r>, page: &Page<'r>) -> Result<Vec<Annotation<'r>>> {
    let mut annotations = Vec::new();
    for element in view.get_array(page.dictionary, b"Annots")? {
        let value = view.resolve(element)?;
        if !value.is_null() {
            annotations.push(Annotation { id: element.as_reference().ok(), value });
        }
    }
    Ok(annotations)
}

/// Returns the unresolved entry of `node` or of its nearest `/Parent` that has one.
fn find_in_parents<'r>(view: View<'r>, mut node: &'r Dictionary, key: &[u8]) -> Result<&'r Object> {
    for _ in 0..=MAX_NESTING_DEPTH {
        match (get_entry(node, key), view.get_dictionary(node, b"Parent")?) {
            (Object::Null, Some(parent)) => node = parent,
            (value, _) => return Ok(value),
        }
    }
    Err(Error::LimitExceeded(Limit::NestingDepth))
}

/// Tolerates the rounding of a writer that copies the page's boxes.
fn is_same_geometry(old: &Page, new: &Page) -> bool {
    const WHOLE_PAGE: Placement =
        Placement { page_number: 1, x: 0.0, y: 0.0, width: 1.0, height: 1.0 };
    let [old_box, new_box] = [old, new].map(|page| page.geometry.convert_to_rectangle(&WHOLE_PAGE));
    old.geometry.rotation() == new.geometry.rotation()
        && old_box.into_iter().zip(new_box).all(|(old, new)| are_reals_equal(old, new))
}
