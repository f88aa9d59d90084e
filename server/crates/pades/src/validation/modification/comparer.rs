//! Deep equality of values across two consecutive revisions.
//!
//! It compares what references lead to, not which objects an update lists. So an object that is
//! overwritten, freed, or defined only after it was referenced shows wherever it is used.

use std::collections::HashSet;
use std::ptr;

use lopdf::{Dictionary, Object, ObjectId, Stream};

use crate::reader::{View, get_entry};
use crate::{Error, Result};

/// Keys whose values are drawn, or decide what is drawn.
const GRAPHICS_KEYS: [&[u8]; 6] =
    [b"Contents", b"Resources", b"AP", b"DR", b"Group", b"OCProperties"];
/// Writers that keep real numbers as `f32` round them when they copy a dictionary.
const RELATIVE_TOLERANCE: f64 = 1e-6;

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub(super) enum Scope {
    /// A reference to a node compares by identity, because the node has a rule of its own.
    Structure,
    /// Everything compares deeply. A file could use a node as a resource dictionary too, and so
    /// have an entry that the node may gain drawn on a page.
    Graphics,
}

impl Scope {
    fn enter(self, key: &[u8]) -> Self {
        if GRAPHICS_KEYS.contains(&key) { Self::Graphics } else { self }
    }
}

type ReferencePair = (ObjectId, ObjectId, Scope);
type ValuePair<'r> = (&'r Object, &'r Object, Scope);

/// Pairs that are equal in all remaining revisions, and so are traversed only once for a file.
#[derive(Default)]
pub(super) struct StablePairs(HashSet<ReferencePair>);

impl StablePairs {
    /// Returns whether object `id` was compared by value.
    pub fn has_object(&self, id: ObjectId) -> bool {
        [Scope::Structure, Scope::Graphics].iter().any(|&scope| self.0.contains(&(id, id, scope)))
    }
}

pub(super) struct Comparer<'r, 'c> {
    old: View<'r>,
    new: View<'r>,
    /// The catalog, pages, fields and annotations of the old revision.
    node_ids: &'c HashSet<ObjectId>,
    /// Pairs that are equal in these two revisions.
    equal_pairs: HashSet<ReferencePair>,
    stable_pairs: &'c mut StablePairs,
}

/// One comparison. It keeps a work list, since chains of references can be as long as the file.
struct Traversal<'r> {
    pending: Vec<ValuePair<'r>>,
    visited_pairs: HashSet<ReferencePair>,
    is_stable: bool,
}

impl<'r, 'c> Comparer<'r, 'c> {
    pub fn new(
        old: View<'r>,
        new: View<'r>,
        node_ids: &'c HashSet<ObjectId>,
        stable_pairs: &'c mut StablePairs,
    ) -> Self {
        Self { old, new, node_ids, equal_pairs: HashSet::new(), stable_pairs }
    }

    pub fn is_node(&self, id: ObjectId) -> bool {
        self.node_ids.contains(&id)
    }

    pub fn are_values_equal(
        &mut self,
        old: &'r Object,
        new: &'r Object,
        scope: Scope,
    ) -> Result<bool> {
        self.compare_all(vec![(old, new, scope)])
    }

    /// Compares the entries with one of `keys`.
    pub fn are_entries_equal(
        &mut self,
        old: &'r Dictionary,
        new: &'r Dictionary,
        keys: &[&[u8]],
    ) -> Result<bool> {
        self.compare_all(
            pair_entries(old, new, Scope::Structure, |key| keys.contains(&key)).collect(),
        )
    }

    /// Compares the entries with none of `keys`.
    pub fn are_other_entries_equal(
        &mut self,
        old: &'r Dictionary,
        new: &'r Dictionary,
        keys: &[&[u8]],
    ) -> Result<bool> {
        self.compare_all(
            pair_entries(old, new, Scope::Structure, |key| !keys.contains(&key)).collect(),
        )
    }

    fn compare_all(&mut self, pending: Vec<ValuePair<'r>>) -> Result<bool> {
        let mut traversal = Traversal { pending, visited_pairs: HashSet::new(), is_stable: true };
        while let Some(pair) = traversal.pending.pop() {
            self.old.reader().budget.comparisons.consume(1)?;
            if !self.compare_pair(pair, &mut traversal)? {
                // The visited pairs were only assumed equal, so they must not be remembered.
                return Ok(false);
            }
        }
        let proven_pairs =
            if traversal.is_stable { &mut self.stable_pairs.0 } else { &mut self.equal_pairs };
        proven_pairs.extend(traversal.visited_pairs);
        Ok(true)
    }

    /// Compares one level, and adds the children to the work list.
    fn compare_pair(
        &self,
        (old, new, scope): ValuePair<'r>,
        traversal: &mut Traversal<'r>,
    ) -> Result<bool> {
        Ok(match (old, new) {
            (&Object::Reference(old_id), &Object::Reference(new_id)) => {
                self.compare_references((old_id, new_id, scope), traversal)?
            }
            (Object::Reference(_), _) | (_, Object::Reference(_)) => {
                traversal.is_stable = false;
                traversal.pending.push((self.old.resolve(old)?, self.new.resolve(new)?, scope));
                true
            }
            (Object::Array(old), Object::Array(new)) if old.len() == new.len() => {
                traversal.pending.extend(old.iter().zip(new).map(|(old, new)| (old, new, scope)));
                true
            }
            (Object::Dictionary(old), Object::Dictionary(new)) => {
                traversal.pending.extend(pair_entries(old, new, scope, |_| true));
                true
            }
            (Object::Stream(old), Object::Stream(new)) => {
                traversal.pending.extend(pair_entries(&old.dict, &new.dict, scope, |_| true));
                self.is_stream_data_equal(old, new)?
            }
            _ => are_scalars_equal(old, new),
        })
    }

    fn compare_references(
        &self,
        pair: ReferencePair,
        traversal: &mut Traversal<'r>,
    ) -> Result<bool> {
        let (old_id, new_id, scope) = pair;
        if scope == Scope::Structure && (self.is_node(old_id) || self.is_node(new_id)) {
            return Ok(old_id == new_id);
        }
        if self.stable_pairs.0.contains(&pair) {
            return Ok(true);
        }
        if self.equal_pairs.contains(&pair) {
            traversal.is_stable = false;
        } else if traversal.visited_pairs.insert(pair) {
            traversal.is_stable &= old_id == new_id
                && !self.old.reader().is_redefined_after(old_id.0, self.old.revision_index());
            let (old, new) = (self.old.get_object(old_id)?, self.new.get_object(new_id)?);
            traversal.pending.push((old, new, scope));
        }
        Ok(true)
    }

    fn is_stream_data_equal(&self, old: &Stream, new: &Stream) -> Result<bool> {
        if old.start_position != new.start_position {
            let old_bytes = self.old.get_stream_bytes(old)?;
            self.old.reader().budget.scanned_bytes.consume(old_bytes.len())?;
            return Ok(old_bytes == self.new.get_stream_bytes(new)?);
        }
        // A slightly wrong `/Length` is harmless, but not one that reaches into the update.
        let start = old.start_position.unwrap_or_default();
        let length = self.old.get_integer(&old.dict, b"Length")?.unwrap_or_default();
        if length > (self.old.revision().end - start) as i64 {
            return Err(Error::malformed(format!("stream at offset {start} exceeds its revision")));
        }
        Ok(true)
    }
}

/// Pairs the values of each selected key. An absent entry is null (ISO 32000-2 §7.3.7).
fn pair_entries<'r>(
    old: &'r Dictionary,
    new: &'r Dictionary,
    scope: Scope,
    is_selected: impl Fn(&[u8]) -> bool,
) -> impl Iterator<Item = ValuePair<'r>> {
    let is_same = ptr::eq(old, new);
    let old_entries = old
        .iter()
        .map(move |(key, value)| (key, value, if is_same { value } else { get_entry(new, key) }));
    let added_entries = new
        .iter()
        .filter(move |(key, _)| !is_same && !old.has(key))
        .map(|(key, value)| (key, &Object::Null, value));
    old_entries
        .chain(added_entries)
        .filter(move |(key, ..)| is_selected(key))
        .map(move |(key, old, new)| (old, new, scope.enter(key)))
}

fn are_scalars_equal(old: &Object, new: &Object) -> bool {
    match (old, new) {
        _ if ptr::eq(old, new) => true,
        (Object::String(old, _), Object::String(new, _)) => old == new,
        (&Object::Real(old), &Object::Real(new)) => are_reals_equal(old, new),
        (&Object::Integer(integer), &Object::Real(real))
        | (&Object::Real(real), &Object::Integer(integer)) => integer as f64 == real,
        _ => old == new,
    }
}

pub(super) fn are_reals_equal(old: f64, new: f64) -> bool {
    (old - new).abs() <= old.abs() * RELATIVE_TOLERANCE
}
