//! Actions (ISO 32000-2 §12.6). Navigation stays. Any other action is active: it could run code or
//! change what a page shows after it was signed.

use std::collections::HashSet;

use lopdf::{Dictionary, Document, Object};

use super::node::Node;
use crate::Result;
use crate::reader::View;

const NAVIGATION_ACTION_TYPES: [&[u8]; 6] =
    [b"GoTo", b"GoToR", b"GoToE", b"URI", b"Named", b"Thread"];
/// The entries of an outline item that lead to other items.
const OUTLINE_LINK_KEYS: [&str; 2] = ["First", "Next"];

/// Returns whether the catalog, a page, an annotation or an outline item has an active action.
pub fn has_active_action(view: View) -> Result<bool> {
    let catalog = view.get_catalog()?;
    if view.get_dictionary(catalog, b"Names")?.is_some_and(|names| names.has(b"JavaScript")) {
        return Ok(true);
    }
    let mut owners = vec![catalog];
    for page in view.list_pages()? {
        owners.push(page.dictionary);
        for annotation in view.get_array(page.dictionary, b"Annots")? {
            owners.extend(view.resolve(annotation)?.as_dict().ok());
        }
    }
    let mut pending_items = Vec::from_iter(catalog.get(b"Outlines"));
    let mut visited_ids = HashSet::new();
    while let Some(item) = pending_items.pop() {
        if item.as_reference().is_ok_and(|id| !visited_ids.insert(id)) {
            continue;
        }
        if let Object::Dictionary(item) = view.resolve(item)? {
            owners.push(item);
            pending_items.extend(OUTLINE_LINK_KEYS.iter().flat_map(|key| item.get(key.as_bytes())));
        }
    }
    for owner in owners {
        if owner.has(b"AA")
            || is_active_action(view, owner, b"A")?
            || is_active_action(view, owner, b"OpenAction")?
        {
            return Ok(true);
        }
    }
    Ok(false)
}

fn is_active_action(view: View, owner: &Dictionary, key: &[u8]) -> Result<bool> {
    let Object::Dictionary(action) = view.get(owner, key)? else { return Ok(false) };
    Ok(action.has(b"Next") || !is_navigation(view.get_name(action, b"S")?))
}

fn is_navigation(action_type: Option<&[u8]>) -> bool {
    action_type.is_some_and(|action_type| NAVIGATION_ACTION_TYPES.contains(&action_type))
}

/// Removes what `has_active_action` finds. Annotations must be indirect objects.
pub fn remove_active_actions(document: &mut Document) -> Result<()> {
    let catalog = Node::get_catalog(document);
    let mut owners = vec![catalog];
    for page_id in document.page_iter() {
        let page = Node::from_id(document, page_id);
        owners.push(page);
        owners.extend(page.get("Annots").list_elements());
    }
    let mut pending_items = vec![catalog.get("Outlines")];
    let mut visited_ids = HashSet::new();
    while let Some(item) = pending_items.pop() {
        if item.id.is_some_and(|id| visited_ids.insert(id)) {
            owners.push(item);
            pending_items.extend(OUTLINE_LINK_KEYS.map(|key| item.get(key)));
        }
    }
    let replacements: Vec<_> =
        owners.into_iter().filter_map(|owner| owner.id.zip(copy_passive_entries(owner))).collect();
    let names = catalog.get("Names").as_dictionary().cloned();
    for (id, dictionary) in replacements {
        document.set_object(id, dictionary);
    }
    if let Some(mut names) = names {
        names.remove(b"JavaScript");
        document.catalog_mut()?.set("Names", names);
    }
    Ok(())
}

fn copy_passive_entries(owner: Node) -> Option<Dictionary> {
    let mut dictionary = owner.object.as_dict().ok()?.clone();
    dictionary.remove(b"AA");
    for key in ["A", "OpenAction"] {
        let action = owner.get(key);
        let Some(mut entries) = action.as_dictionary().cloned() else { continue };
        if is_navigation(action.get("S").as_name()) {
            entries.remove(b"Next");
            dictionary.set(key, entries);
        } else {
            dictionary.remove(key.as_bytes());
        }
    }
    Some(dictionary)
}
