//! What a signature lets later revisions do: DocMDP and FieldMDP (ISO 32000-2 §12.8.2).

use std::collections::HashSet;

use lopdf::Dictionary;

use crate::Result;
use crate::reader::{View, decode_text};

/// The `/P` of DocMDP or of a signature field lock, from the most restrictive.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub(crate) enum AccessLevel {
    NoChanges,
    FormFilling,
    Annotating,
}

#[derive(Clone, Debug, Default)]
pub(crate) struct Permissions {
    pub is_certified: bool,
    pub access_level: Option<AccessLevel>,
    /// Fields that an `/Include` action locks.
    included_names: HashSet<String>,
    /// For each `/All` or `/Exclude` action, the fields that it leaves unlocked.
    excluded_names: Vec<HashSet<String>>,
}

impl Permissions {
    /// Reads the transforms of `signature` and the `/Lock` of the `field` that holds it.
    pub fn read<'r>(
        view: View<'r>,
        field: &'r Dictionary,
        signature: &'r Dictionary,
    ) -> Result<Self> {
        let mut permissions = Self::default();
        for reference in view.get_array(signature, b"Reference")? {
            let reference = view.resolve(reference)?.as_dict()?;
            let parameters = view.get_dictionary(reference, b"TransformParams")?;
            match (view.get_name(reference, b"TransformMethod")?, parameters) {
                (Some(b"DocMDP"), _) => {
                    let level = parameters.map(|parameters| read_access_level(view, parameters));
                    permissions.is_certified = true;
                    permissions
                        .restrict(level.transpose()?.flatten().or(Some(AccessLevel::FormFilling)));
                }
                (Some(b"FieldMDP"), Some(parameters)) => permissions.add_lock(view, parameters)?,
                _ => {}
            }
        }
        if let Some(lock) = view.get_dictionary(field, b"Lock")? {
            permissions.add_lock(view, lock)?;
        }
        Ok(permissions)
    }

    /// Adds the restrictions of `other`.
    pub fn merge(&mut self, other: &Self) {
        self.is_certified |= other.is_certified;
        self.restrict(other.access_level);
        self.included_names.extend(other.included_names.iter().cloned());
        self.excluded_names.extend(other.excluded_names.iter().cloned());
    }

    pub fn allows(&self, level: AccessLevel) -> bool {
        self.access_level.is_none_or(|allowed| level <= allowed)
    }

    pub fn is_field_locked(&self, name: &str) -> bool {
        self.is_field_included(name)
            || self.excluded_names.iter().any(|names| !contains_field(names, name))
    }

    /// Returns whether a lock lists the field by name, which is how a signer claims their own.
    pub fn is_field_included(&self, name: &str) -> bool {
        contains_field(&self.included_names, name)
    }

    /// Returns whether the restrictions also reach fields that are added later.
    pub fn restricts_new_fields(&self) -> bool {
        self.access_level.is_some() || !self.excluded_names.is_empty()
    }

    fn restrict(&mut self, level: Option<AccessLevel>) {
        self.access_level = self.access_level.into_iter().chain(level).min();
    }

    fn add_lock<'r>(&mut self, view: View<'r>, lock: &'r Dictionary) -> Result<()> {
        self.restrict(read_access_level(view, lock)?);
        let mut names = HashSet::new();
        for name in view.get_array(lock, b"Fields")? {
            let name = view.resolve(name)?.as_str()?;
            view.reader().budget.scanned_bytes.consume(name.len() + 1)?;
            names.insert(decode_text(name));
        }
        match view.get_name(lock, b"Action")? {
            Some(b"Include") => self.included_names.extend(names),
            Some(b"Exclude") => self.excluded_names.push(names),
            Some(b"All") => self.excluded_names.push(HashSet::new()),
            _ => {}
        }
        Ok(())
    }
}

fn read_access_level<'r>(
    view: View<'r>,
    parameters: &'r Dictionary,
) -> Result<Option<AccessLevel>> {
    // In a field lock, `/P` is a number rather than an integer (ISO 32000-2 Table 236).
    Ok(match view.get_number(parameters, b"P")? {
        Some(1.0) => Some(AccessLevel::NoChanges),
        Some(2.0) => Some(AccessLevel::FormFilling),
        Some(3.0) => Some(AccessLevel::Annotating),
        _ => None,
    })
}

/// Returns whether `names` holds the fully qualified `name` or one of its ancestors.
fn contains_field(names: &HashSet<String>, name: &str) -> bool {
    names.contains(name) || name.match_indices('.').any(|(end, _)| names.contains(&name[..end]))
}
