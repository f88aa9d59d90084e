//! Modification analysis: what each update after the first signature changed.
//!
//! Everything that the catalog leads to must be equal before and after an update, except where a
//! rule in this module explains the difference.

mod comparer;
mod fields;
mod pages;
mod update;
mod widgets;

use std::collections::BTreeSet;

use lopdf::{Object, ObjectId};

use self::update::{AnalysisError, AnalysisState, Snapshot, UpdateAnalysis, require};
use super::report::ModificationLevel;
use super::signature::{FieldSignature, is_update_signed};
use crate::reader::{Reader, View, get_entry};
use crate::{Error, MAX_ADDED_UPDATE_COUNT, Result};

/// Bounds the size of a report.
const MAX_REPORTED_FIELD_COUNT: usize = 100;
const MAX_REPORTED_NAME_LENGTH: usize = 200;

/// What one update changed.
#[derive(Default)]
struct Changes {
    level: ModificationLevel,
    field_names: BTreeSet<String>,
}

impl Changes {
    fn raise_level(&mut self, level: ModificationLevel) {
        self.level = self.level.max(level);
    }

    fn add_field(&mut self, name: &str, level: ModificationLevel) {
        self.raise_level(level);
        self.field_names.insert(name.chars().take(MAX_REPORTED_NAME_LENGTH).collect());
    }
}

/// The changes of all updates after the first signature.
#[derive(Default)]
pub(crate) struct History {
    /// Each with its revision index. Bytes after the last revision have the index after it.
    changes: Vec<(usize, Changes)>,
    pub is_damaged_when_signed: bool,
    pub diagnostic: Option<String>,
}

impl History {
    /// Returns the most severe change after `revision_index`, and the fields that changed.
    pub fn summarize_after(&self, revision_index: usize) -> (ModificationLevel, Vec<String>) {
        let later_changes = || {
            let later = self.changes.iter().filter(move |(index, _)| *index > revision_index);
            later.map(|(_, changes)| changes)
        };
        let names: BTreeSet<_> = later_changes()
            .flat_map(|changes| changes.field_names.iter().take(MAX_REPORTED_FIELD_COUNT))
            .collect();
        (
            later_changes().map(|changes| changes.level).max().unwrap_or_default(),
            names.into_iter().take(MAX_REPORTED_FIELD_COUNT).cloned().collect(),
        )
    }

    fn add_disallowed(&mut self, revision_index: usize, mut changes: Changes, description: &str) {
        changes.level = ModificationLevel::Disallowed;
        self.changes.push((revision_index, changes));
        self.diagnostic.get_or_insert_with(|| format!("revision {revision_index}: {description}"));
    }
}

/// Analyzes every update after the first of `signatures`, which come oldest first.
pub(crate) fn analyze_updates(reader: &Reader, signatures: &[FieldSignature]) -> Result<History> {
    let mut history = History::default();
    let revision_count = reader.revisions().len();
    let first_index = signatures.first().map_or(revision_count, |first| first.revision_index);
    let mut state = AnalysisState::default();
    let mut snapshot = None;
    for index in first_index + 1..revision_count {
        for signature in signatures.iter().filter(|signature| signature.revision_index == index - 1)
        {
            state.permissions.merge(&signature.permissions);
        }
        let mut changes = Changes::default();
        let new_signatures: Vec<_> =
            signatures.iter().filter(|signature| signature.revision_index == index).collect();
        match analyze_update(
            reader.view_at(index),
            &mut snapshot,
            &new_signatures,
            &mut state,
            &mut changes,
        ) {
            Ok(()) => history.changes.push((index, changes)),
            Err(AnalysisError::Disallowed(description)) => {
                history.add_disallowed(index, changes, &description);
            }
            Err(AnalysisError::Read(Error::Malformed(description))) => {
                match check_analyzable(reader.view_at(first_index), &mut AnalysisState::default()) {
                    Ok(()) => history.add_disallowed(index, changes, &description),
                    Err(Error::Malformed(damage)) => {
                        history.is_damaged_when_signed = true;
                        history.diagnostic.get_or_insert(damage);
                        break;
                    }
                    Err(error) => return Err(error),
                }
            }
            Err(AnalysisError::Read(error)) => return Err(error),
        }
    }
    if has_trailing_bytes(reader, signatures) {
        history.add_disallowed(
            revision_count,
            Changes::default(),
            "bytes follow the last revision",
        );
    }
    Ok(history)
}

/// `snapshot` carries the previous revision in, if it has been read, and the revision `view` out.
fn analyze_update<'r>(
    view: View<'r>,
    snapshot: &mut Option<Snapshot<'r>>,
    signatures: &[&FieldSignature],
    state: &mut AnalysisState,
    changes: &mut Changes,
) -> std::result::Result<(), AnalysisError> {
    let (reader, index) = (view.reader(), view.revision_index());
    let old = snapshot.take().map_or_else(|| Snapshot::read(reader.view_at(index - 1)), Ok)?;
    reader.check_update(index)?;
    require(!signatures.is_empty() || !is_update_signed(view)?, || {
        "no form field leads to the update's signature".into()
    })?;
    let new = snapshot.insert(Snapshot::read(view)?);
    UpdateAnalysis::new(&old, new, signatures, state, changes).run()
}

/// Checks that all that analysis would read of `view`, were an update to follow it, is well formed.
fn check_analyzable(view: View, state: &mut AnalysisState) -> Result<()> {
    let snapshot = Snapshot::read(view)?;
    match UpdateAnalysis::new(&snapshot, &snapshot, &[], state, &mut Changes::default()).run() {
        Ok(()) => Ok(()),
        Err(AnalysisError::Read(error)) => Err(error),
        Err(AnalysisError::Disallowed(description)) => Err(Error::Malformed(description)),
    }
}

/// Like `check_analyzable`, and checks that analysis can explain the updates that signing appends
/// to `view`, within the reader's budget.
pub(crate) fn check_analyzable_when_signed(view: View) -> Result<()> {
    // Validation reads each update's fields twice: for its signatures, and for its changes.
    const PASS_COUNT: usize = 2 * MAX_ADDED_UPDATE_COUNT;
    let mut state = AnalysisState::default();
    // Only the first pass parses and compares everything.
    check_analyzable(view, &mut state)?;
    if let Some(id) =
        list_rewritten_ids(view)?.iter().find(|&&id| state.stable_pairs.has_object(id))
    {
        return Err(Error::malformed(format!("object {} is also part of what is displayed", id.0)));
    }
    view.reader().budget.charge_repeatedly(PASS_COUNT, || check_analyzable(view, &mut state))
}

/// Lists the existing objects that signing may rewrite.
fn list_rewritten_ids(view: View) -> Result<Vec<ObjectId>> {
    let catalog = view.get_catalog()?;
    let entries = ["AcroForm", "DSS", "Extensions"].map(|key| get_entry(catalog, key.as_bytes()));
    let mut ids = vec![view.get_catalog_id()?];
    ids.extend(entries.into_iter().flat_map(Object::as_reference));
    ids.extend(view.list_pages()?.iter().map(|page| page.id));
    Ok(ids)
}

/// A signed last revision ends where its signature does, and any other with one end-of-line marker.
fn has_trailing_bytes(reader: &Reader, signatures: &[FieldSignature]) -> bool {
    let bytes = reader.bytes();
    match signatures.last().filter(|last| last.revision_index == reader.revisions().len() - 1) {
        Some(last) => last.dictionary.byte_range.is_some_and(|range| range.end < bytes.len()),
        None => !matches!(&bytes[reader.latest_revision().end..], b"" | b"\n" | b"\r" | b"\r\n"),
    }
}
