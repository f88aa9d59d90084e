//! A traversal of everything that the trailer leads to.

use std::collections::HashSet;

use lopdf::Object;

use super::View;
use crate::{Error, Result};

impl View<'_> {
    /// Returns whether a reference names an object number that the next update would allocate.
    /// Such a reference is null (ISO 32000-2 §7.3.10), and the update would give it a value.
    pub(crate) fn has_reference_to_unused_number(self) -> Result<bool> {
        let next_number = self.reader().next_object_number();
        let mut pending: Vec<&Object> = self.trailer().as_hashmap().values().collect();
        let mut visited_ids = HashSet::new();
        while let Some(object) = pending.pop() {
            match object {
                Object::Reference((number, _)) if *number >= next_number => return Ok(true),
                Object::Reference(id) if visited_ids.insert(id) => match self.get_object(*id) {
                    Ok(object) => pending.push(object),
                    Err(Error::Malformed(_)) => {}
                    Err(error) => return Err(error),
                },
                Object::Array(elements) => pending.extend(elements),
                Object::Dictionary(dictionary) => pending.extend(dictionary.as_hashmap().values()),
                Object::Stream(stream) => pending.extend(stream.dict.as_hashmap().values()),
                _ => {}
            }
        }
        Ok(false)
    }
}
