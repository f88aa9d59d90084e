//! The analysis of one update, and the rules for the catalog.

use std::collections::{HashMap, HashSet};
use std::sync::LazyLock;

use lopdf::{Dictionary, ObjectId};

use super::Changes;
use super::comparer::{Comparer, StablePairs};
use super::widgets::AddedField;
use crate::Error;
use crate::reader::{FormField, Page, View};
use crate::validation::permissions::{AccessLevel, Permissions};
use crate::validation::report::ModificationLevel;
use crate::validation::signature::FieldSignature;

/// Catalog entries that do not affect what is displayed, and `/AcroForm`, which has its own rules.
const FREE_CATALOG_KEYS: &[&[u8]] = &[b"AcroForm", b"DSS", b"Extensions", b"Metadata", b"Version"];
/// In a tagged PDF these grow with each new annotation or widget.
const TAGGING_KEYS: &[&[u8]] = &[b"StructTreeRoot", b"MarkInfo"];

pub(super) enum AnalysisError {
    /// The description of a change that no rule explains.
    Disallowed(String),
    Read(Error),
}

impl From<Error> for AnalysisError {
    fn from(error: Error) -> Self {
        Self::Read(error)
    }
}

pub(super) type AnalysisResult<T = ()> = Result<T, AnalysisError>;

/// Fails with `AnalysisError::Disallowed` unless `is_allowed`.
pub(super) fn require(is_allowed: bool, describe: impl FnOnce() -> String) -> AnalysisResult {
    if is_allowed { Ok(()) } else { Err(AnalysisError::Disallowed(describe())) }
}

/// The nodes of one revision.
pub(super) struct Snapshot<'r> {
    pub view: View<'r>,
    pub pages: Vec<Page<'r>>,
    pub fields: Vec<FormField<'r>>,
    node_ids: HashSet<ObjectId>,
}

impl<'r> Snapshot<'r> {
    pub fn read(view: View<'r>) -> crate::Result<Self> {
        let (pages, fields) = (view.list_pages()?, view.list_fields()?);
        let mut node_ids = HashSet::from([view.get_catalog_id()?]);
        for page in &pages {
            let annotations = view.get_array(page.dictionary, b"Annots")?;
            view.reader().budget.comparisons.consume(annotations.len() + 1)?;
            node_ids.insert(page.id);
            node_ids.extend(annotations.iter().filter_map(|element| element.as_reference().ok()));
        }
        for field in &fields {
            node_ids.insert(field.id);
            node_ids.extend(field.widget_ids.iter().chain(&field.ancestor_ids));
        }
        Ok(Self { view, pages, fields, node_ids })
    }
}

/// What the analysis of one update passes on to the next.
#[derive(Default)]
pub(super) struct AnalysisState {
    /// The restrictions of all earlier signatures.
    pub permissions: Permissions,
    /// The fields that were added after the first signature.
    pub added_fields: HashMap<ObjectId, AddedField>,
    pub stable_pairs: StablePairs,
}

pub(super) struct UpdateAnalysis<'r, 'a> {
    pub old: &'a Snapshot<'r>,
    pub new: &'a Snapshot<'r>,
    /// The signatures that this update adds.
    pub signatures: &'a [&'a FieldSignature],
    pub permissions: &'a Permissions,
    pub added_fields: &'a mut HashMap<ObjectId, AddedField>,
    pub comparer: Comparer<'r, 'a>,
    pub changes: &'a mut Changes,
    /// The update adds an empty signature field that takes up room on a page.
    pub has_visible_empty_field: bool,
}

impl<'r, 'a> UpdateAnalysis<'r, 'a> {
    pub fn new(
        old: &'a Snapshot<'r>,
        new: &'a Snapshot<'r>,
        signatures: &'a [&'a FieldSignature],
        state: &'a mut AnalysisState,
        changes: &'a mut Changes,
    ) -> Self {
        let AnalysisState { permissions, added_fields, stable_pairs } = state;
        let comparer = Comparer::new(old.view, new.view, &old.node_ids, stable_pairs);
        Self {
            old,
            new,
            signatures,
            permissions,
            added_fields,
            comparer,
            changes,
            has_visible_empty_field: false,
        }
    }

    /// Records the explained changes, and fails at the first that is not explained.
    pub fn run(mut self) -> AnalysisResult {
        let added_widget_ids = self.check_fields()?;
        self.check_pages(&added_widget_ids)?;
        self.check_catalog()?;
        self.check_access_level()
    }

    /// Returns the new signatures other than timestamps. Only these account for a change, because
    /// their signers appear in the report, whereas anyone can obtain a timestamp.
    pub fn list_signers(&self) -> impl Iterator<Item = &'a FieldSignature> + use<'a> {
        self.signatures.iter().copied().filter(|signature| !signature.dictionary.is_timestamp())
    }

    fn check_catalog(&mut self) -> AnalysisResult {
        let has_annotations = self.changes.level == ModificationLevel::Annotations;
        let (old, new) = (self.old.view.get_catalog()?, self.new.view.get_catalog()?);
        let mut free_keys = FREE_CATALOG_KEYS.to_vec();
        if has_annotations || self.list_signers().next().is_some() {
            free_keys.extend(TAGGING_KEYS);
        }
        if has_annotations && self.are_names_equal_except_appearances(old, new)? {
            free_keys.push(b"Names");
        }
        let is_equal = self.comparer.are_other_entries_equal(old, new, &free_keys)?;
        require(is_equal, || "the catalog or an object below it changed".into())
    }

    /// Acrobat stores the icons of comments in `/Names /AP`.
    fn are_names_equal_except_appearances(
        &mut self,
        old_catalog: &'r Dictionary,
        new_catalog: &'r Dictionary,
    ) -> crate::Result<bool> {
        static NO_NAMES: LazyLock<Dictionary> = LazyLock::new(Dictionary::new);
        let old = self.old.view.get_dictionary(old_catalog, b"Names")?.unwrap_or(&NO_NAMES);
        let new = self.new.view.get_dictionary(new_catalog, b"Names")?.unwrap_or(&NO_NAMES);
        self.comparer.are_other_entries_equal(old, new, &[b"AP"])
    }

    /// Document timestamps and validation data are allowed at every level (ISO 32000-2 §12.8.2.2).
    fn check_access_level(&self) -> AnalysisResult {
        let required_level = match self.changes.level {
            ModificationLevel::Annotations => AccessLevel::Annotating,
            ModificationLevel::FormValues => AccessLevel::FormFilling,
            _ if self.has_visible_empty_field || self.list_signers().next().is_some() => {
                AccessLevel::FormFilling
            }
            _ => AccessLevel::NoChanges,
        };
        require(self.permissions.allows(required_level), || {
            format!("an earlier signature does not permit {required_level:?}")
        })
    }
}
