//! The page tree (ISO 32000-2 §7.7.3).

use std::collections::HashSet;

use lopdf::{Dictionary, Object, ObjectId};

use super::{FormField, View};
use crate::geometry::PageGeometry;
use crate::{Error, Limit, MAX_NESTING_DEPTH, MAX_VERIFY_PAGE_COUNT, Placement, Result};

/// US Letter, which viewers assume for a page without a `/MediaBox`.
const DEFAULT_MEDIA_BOX: [f64; 4] = [0.0, 0.0, 612.0, 792.0];

/// A page with its inherited attributes.
#[derive(Clone, Debug)]
pub struct Page<'r> {
    pub id: ObjectId,
    pub dictionary: &'r Dictionary,
    pub geometry: PageGeometry,
    /// The unresolved `/Resources`.
    pub resources: &'r Object,
}

#[derive(Clone, Copy, Default)]
struct InheritedAttributes<'r> {
    resources: Option<&'r Object>,
    media_box: Option<[f64; 4]>,
    crop_box: Option<[f64; 4]>,
    rotation: Option<f64>,
}

struct PageTreeWalker<'r> {
    view: View<'r>,
    visited_ids: HashSet<ObjectId>,
    pages: Vec<Page<'r>>,
    max_count: usize,
}

impl<'r> View<'r> {
    /// Lists the pages in order.
    ///
    /// # Errors
    /// `Malformed` when the tree is empty, repeats a node or has a wrong `/Count`, since viewers
    /// then disagree on the pages; `LimitExceeded` over `MAX_VERIFY_PAGE_COUNT`.
    pub fn list_pages(self) -> Result<Vec<Page<'r>>> {
        self.list_first_pages(usize::MAX)
    }

    /// Like `list_pages`, but neither reads nor checks the tree after `max_count` pages.
    pub(crate) fn list_first_pages(self, max_count: usize) -> Result<Vec<Page<'r>>> {
        let root_id = self.get_catalog()?.get(b"Pages")?.as_reference()?;
        let mut walker = PageTreeWalker {
            view: self,
            visited_ids: HashSet::new(),
            pages: Vec::new(),
            max_count,
        };
        walker.visit_node(root_id, InheritedAttributes::default(), 0)?;
        if walker.pages.is_empty() {
            return Err(Error::malformed("page tree is empty"));
        }
        Ok(walker.pages)
    }

    /// Lists the visible part of each widget on `pages` for which `is_selected` holds.
    pub(crate) fn list_widget_placements(
        self,
        pages: &[Page<'r>],
        is_selected: impl Fn(ObjectId) -> bool,
    ) -> Result<Vec<Placement>> {
        let mut placements = Vec::new();
        for (page_number, page) in (1..).zip(pages) {
            let annotations = self.get_array(page.dictionary, b"Annots")?;
            self.reader().budget.comparisons.consume(annotations.len() + 1)?;
            let ids = annotations.iter().filter_map(|element| element.as_reference().ok());
            for id in ids.filter(|&id| is_selected(id)) {
                let rectangle = self.get_rectangle(self.get_object_dictionary(id)?, b"Rect")?;
                let placement = rectangle
                    .map(|rectangle| page.geometry.convert_to_placement(page_number, rectangle));
                placements.extend(placement.filter(Placement::is_within_page));
            }
        }
        Ok(placements)
    }

    /// Lists the visible part of each widget of the `fields` that have a value.
    pub(crate) fn list_filled_placements(
        self,
        pages: &[Page<'r>],
        fields: &[FormField],
    ) -> Result<Vec<Placement>> {
        let filled_fields = fields.iter().filter(|field| !field.value.is_null());
        let widget_ids: HashSet<_> = filled_fields.flat_map(|field| &field.widget_ids).collect();
        self.list_widget_placements(pages, |id| widget_ids.contains(&id))
    }
}

impl<'r> PageTreeWalker<'r> {
    fn visit_node(
        &mut self,
        id: ObjectId,
        parent: InheritedAttributes<'r>,
        depth: usize,
    ) -> Result<()> {
        if depth > MAX_NESTING_DEPTH {
            return Err(Error::LimitExceeded(Limit::NestingDepth));
        }
        if !self.visited_ids.insert(id) {
            return Err(Error::malformed(format!("page tree repeats object {}", id.0)));
        }
        let view = self.view;
        let node = view.get_object_dictionary(id)?;
        let attributes = InheritedAttributes {
            resources: node.as_hashmap().get(b"Resources".as_slice()).or(parent.resources),
            media_box: view.get_rectangle(node, b"MediaBox")?.or(parent.media_box),
            crop_box: view.get_rectangle(node, b"CropBox")?.or(parent.crop_box),
            rotation: view.get_number(node, b"Rotate")?.or(parent.rotation),
        };
        match (view.get_name(node, b"Type")?, node.has(b"Kids")) {
            (Some(b"Page") | None, false) => return self.add_page(id, node, attributes),
            (Some(b"Pages") | None, true) => {}
            _ => return Err(Error::malformed(format!("object {} is not a page node", id.0))),
        }
        let first_index = self.pages.len();
        for kid in view.get_array(node, b"Kids")? {
            self.visit_node(kid.as_reference()?, attributes, depth + 1)?;
            if self.pages.len() >= self.max_count {
                return Ok(());
            }
        }
        if view.get_integer(node, b"Count")? != i64::try_from(self.pages.len() - first_index).ok() {
            return Err(Error::malformed(format!("page node {} has a wrong /Count", id.0)));
        }
        Ok(())
    }

    fn add_page(
        &mut self,
        id: ObjectId,
        dictionary: &'r Dictionary,
        attributes: InheritedAttributes<'r>,
    ) -> Result<()> {
        if self.pages.len() == MAX_VERIFY_PAGE_COUNT {
            return Err(Error::LimitExceeded(Limit::PageCount));
        }
        let geometry = PageGeometry::new(
            attributes.media_box.unwrap_or(DEFAULT_MEDIA_BOX),
            attributes.crop_box,
            attributes.rotation.unwrap_or(0.0) as i64,
            self.view.get_number(dictionary, b"UserUnit")?.unwrap_or(1.0),
        )
        .ok_or_else(|| Error::malformed(format!("page object {} has no area", id.0)))?;
        let resources = attributes.resources.unwrap_or(&Object::Null);
        self.pages.push(Page { id, dictionary, geometry, resources });
        Ok(())
    }
}
