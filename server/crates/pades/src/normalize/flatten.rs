//! Conversion of annotations into page content.

use lopdf::content::Content as ParsedContent;
use lopdf::{Dictionary, Document, Object, ObjectId, Stream, dictionary};

use super::markup_appearance::paint_markup;
use super::node::Node;
use super::text_block::Canvas;
use super::widget_appearance::{is_appearance_outdated, paint_widget};
use crate::appearance::{Content, TextForms};
use crate::geometry::{IDENTITY_MATRIX, Rotation, has_area, normalize_rectangle};
use crate::writer::{ObjectStore, compress_stream};
use crate::{MAX_DECOMPRESSED_BYTES, Result};

/// The annotation flags Hidden and NoView (ISO 32000-2 §12.5.3).
const HIDDEN_FLAGS: i64 = 2 | 32;
const NO_ROTATE_FLAG: i64 = 16;
/// Larger than any page, whose sides are limited to 14,400 units (Annex C).
const UNCLIPPED_BOX: [f64; 4] = [-32767.0, -32767.0, 32767.0, 32767.0];

/// Objects that are added to a document after it has been read.
struct PendingObjects {
    max_id: u32,
    objects: Vec<(ObjectId, Object)>,
}

impl ObjectStore for PendingObjects {
    fn add_object(&mut self, mut object: Object) -> ObjectId {
        if let Object::Stream(stream) = &mut object {
            compress_stream(stream);
        }
        self.max_id += 1;
        self.objects.push(((self.max_id, 0), object));
        (self.max_id, 0)
    }
}

struct Flattener<'d> {
    document: &'d Document,
    pending: PendingObjects,
    text_forms: TextForms,
}

/// Paints every visible annotation onto its page and removes it. Links stay as they are, and a file
/// attachment stays without its icon. Every annotation that stays is an indirect object afterwards.
pub fn flatten_annotations(document: &mut Document) -> Result<()> {
    let pending = PendingObjects { max_id: document.max_id, objects: Vec::new() };
    let mut flattener = Flattener { document, pending, text_forms: TextForms::default() };
    for page_id in flattener.document.page_iter() {
        flattener.flatten_page(page_id)?;
    }
    let PendingObjects { max_id, objects } = flattener.pending;
    document.max_id = max_id;
    document.objects.extend(objects);
    Ok(())
}

impl<'d> Flattener<'d> {
    fn flatten_page(&mut self, page_id: ObjectId) -> Result<()> {
        let page = Node::from_id(self.document, page_id);
        let mut overlay = Content::default();
        let mut kept_annotations = Vec::new();
        for annotation in page.get("Annots").list_elements() {
            let Some(dictionary) = annotation.as_dictionary() else { continue };
            let subtype = annotation.get("Subtype").as_name().unwrap_or_default();
            if subtype != b"Link" {
                self.draw_annotation(&mut overlay, annotation, page)?;
            }
            let replacement = match subtype {
                b"Link" => dictionary.clone().into(),
                b"FileAttachment" => self.remove_icon(dictionary.clone()).into(),
                // The structure tree may still refer to the annotation.
                _ => Object::Null,
            };
            let is_kept = !replacement.is_null();
            let id = match annotation.id {
                Some(id) => {
                    self.pending.objects.push((id, replacement));
                    id
                }
                None => self.pending.add_object(replacement),
            };
            kept_annotations.extend(is_kept.then_some(Object::Reference(id)));
        }

        let mut dictionary = self.document.get_dictionary(page_id)?.clone();
        dictionary.remove(b"Annots");
        if !kept_annotations.is_empty() {
            dictionary.set("Annots", kept_annotations);
        }
        if !overlay.is_empty() {
            self.append_overlay(page_id, &mut dictionary, overlay)?;
        }
        self.pending.objects.push((page_id, dictionary.into()));
        Ok(())
    }

    fn remove_icon(&mut self, mut annotation: Dictionary) -> Dictionary {
        let blank_form = Content::default().into_form([0.0, 0.0, 1.0, 1.0], IDENTITY_MATRIX);
        annotation.set("AP", dictionary! { "N" => self.pending.add_object(blank_form.into()) });
        annotation.remove(b"Popup");
        annotation
    }

    fn draw_annotation(
        &mut self,
        overlay: &mut Content,
        annotation: Node,
        page: Node,
    ) -> Result<()> {
        let flags = annotation.get("F").to_integer();
        let Some(rectangle) = annotation.get("Rect").as_rectangle() else { return Ok(()) };
        if flags & HIDDEN_FLAGS != 0 || !has_area(rectangle) {
            return Ok(());
        }
        let Some(mut form) = self.get_appearance(annotation, rectangle)? else { return Ok(()) };
        let Some(mut matrix) = fit_form(self.document, &form, rectangle) else { return Ok(()) };
        if flags & NO_ROTATE_FLAG != 0 {
            let rotation = Rotation::from_degrees(page.get_inherited("Rotate").to_integer());
            matrix = rotate_around_top_left(matrix, rotation, rectangle);
        }
        // Viewers do not need these entries in an appearance, but they do in page content.
        form.dict.set("Type", "XObject");
        form.dict.set("Subtype", "Form");
        let default_resources = Node::get_catalog(self.document).get("AcroForm").get("DR");
        if !form.dict.has(b"Resources") && default_resources.to_option().is_some() {
            form.dict.set("Resources", default_resources.to_object());
        }
        if let Some(optional_content) = annotation.get("OC").to_option() {
            form.dict.set("OC", optional_content.to_object());
        }
        overlay.draw_form(self.pending.add_object(form.into()), matrix);
        Ok(())
    }

    /// Returns a copy of the normal appearance, or a generated one where viewers generate it.
    fn get_appearance(&mut self, annotation: Node, rectangle: [f64; 4]) -> Result<Option<Stream>> {
        let mut stored = annotation.get("AP").get("N");
        if stored.object.as_dict().is_ok() {
            // A state without an appearance, which is usual for `Off`, shows nothing.
            let state = annotation.get("AS").to_option().unwrap_or(annotation.get_inherited("V"));
            stored = stored.get(state.as_name().unwrap_or(b"Off"));
            return Ok(stored.object.as_stream().ok().cloned());
        }
        let form = Node::get_catalog(self.document).get("AcroForm");
        let is_widget = annotation.get("Subtype").as_name() == Some(b"Widget");
        if let Object::Stream(stream) = stored.object
            && !(is_widget && is_appearance_outdated(annotation, stored, form))
        {
            return Ok(Some(stream.clone()));
        }
        let canvas = Canvas::new(&mut self.pending, &mut self.text_forms);
        if is_widget {
            paint_widget(canvas, annotation, form, rectangle).map(Some)
        } else {
            paint_markup(canvas, annotation, rectangle)
        }
    }

    /// Draws `overlay` after the page's content, from the initial graphics state.
    fn append_overlay(
        &mut self,
        page_id: ObjectId,
        dictionary: &mut Dictionary,
        overlay: Content,
    ) -> Result<()> {
        let page = Node::from_id(self.document, page_id);
        let form = overlay.into_form(UNCLIPPED_BOX, IDENTITY_MATRIX);
        let form_id = self.pending.add_object(form.into());
        let inherited_resources = page.get_inherited("Resources");
        let copy_dictionary = |node: Node| node.as_dictionary().cloned().unwrap_or_default();
        let mut xobjects = copy_dictionary(inherited_resources.get("XObject"));
        let mut name = String::from("Flattened");
        while xobjects.has(name.as_bytes()) {
            name.push('_');
        }
        xobjects.set(name.as_str(), form_id);
        let mut resources = copy_dictionary(inherited_resources);
        resources.set("XObject", xobjects);
        dictionary.set("Resources", resources);

        let content = self.document.get_page_content_with_limit(page_id, MAX_DECOMPRESSED_BYTES)?;
        let (save_count, restore_count) = count_balancing_operators(&content);
        let mut add_stream = |operators: String| {
            let stream = Stream::new(Dictionary::new(), operators.into_bytes());
            Object::Reference(self.pending.add_object(stream.into()))
        };
        let mut contents = vec![add_stream("q\n".repeat(save_count))];
        contents.extend(self.document.get_page_contents(page_id).into_iter().map(Object::from));
        contents.push(add_stream(format!("\n{}/{name} Do\n", "Q\n".repeat(restore_count))));
        dictionary.set("Contents", contents);
        Ok(())
    }
}

/// Returns how many `q` before and `Q` after `content` restore the initial graphics state, even
/// when its own `q` and `Q` are unbalanced.
fn count_balancing_operators(content: &[u8]) -> (usize, usize) {
    let operations = ParsedContent::decode(content).map(|content| content.operations);
    let (mut save_count, mut restore_count) = (1, 1);
    for operation in operations.unwrap_or_default() {
        match operation.operator.as_str() {
            "q" => restore_count += 1,
            "Q" if restore_count > 1 => restore_count -= 1,
            "Q" => save_count += 1,
            _ => {}
        }
    }
    (save_count, restore_count)
}

/// Returns the matrix that maps the transformed bounding box of `form` onto `rectangle`
/// (ISO 32000-2 §12.5.5), or `None` when that box has no area.
fn fit_form(document: &Document, form: &Stream, rectangle: [f64; 4]) -> Option<[f64; 6]> {
    let get_entry = |key: &[u8]| Some(Node::resolve(document, form.dict.get(key).ok()?));
    let [x1, y1, x2, y2] = get_entry(b"BBox")?.as_rectangle()?;
    let matrix = get_entry(b"Matrix").and_then(|matrix| matrix.list_numbers().try_into().ok());
    let [a, b, c, d, e, f] = matrix.unwrap_or(IDENTITY_MATRIX);
    // Each coordinate is a sum of a term in x and a term in y, so their extremes add up.
    let x_terms = normalize_rectangle([a * x1, b * x1, a * x2, b * x2]);
    let y_terms = normalize_rectangle([c * y1, d * y1, c * y2, d * y2]);
    let bounds = [0, 1, 2, 3].map(|index| x_terms[index] + y_terms[index] + [e, f][index % 2]);
    let x_scale = (rectangle[2] - rectangle[0]) / (bounds[2] - bounds[0]);
    let y_scale = (rectangle[3] - rectangle[1]) / (bounds[3] - bounds[1]);
    let (x, y) = (rectangle[0] - bounds[0] * x_scale, rectangle[1] - bounds[1] * y_scale);
    has_area(bounds).then_some([x_scale, 0.0, 0.0, y_scale, x, y])
}

/// Follows the scaling `matrix` by the rotation that keeps an annotation upright.
fn rotate_around_top_left(matrix: [f64; 6], rotation: Rotation, rectangle: [f64; 4]) -> [f64; 6] {
    let [left, _, _, top] = rectangle;
    let [x_scale, _, _, y_scale, x, y] = matrix;
    let [a, b, c, d, ..] = rotation.get_upright_matrix();
    let (x, y) = (x - left, y - top);
    [a * x_scale, b * x_scale, c * y_scale, d * y_scale, left + a * x + c * y, top + b * x + d * y]
}
