//! Appearances for form fields that have none, or an outdated one.

use lopdf::content::Content as ParsedContent;
use lopdf::{Object, Stream};

use super::markup_appearance::get_border_width;
use super::node::Node;
use super::text_block::{Canvas, TextStyle, inset_area};
use crate::Result;
use crate::drawing::fonts::Typeface;
use crate::drawing::text::find_unsupported_character;
use crate::geometry::Rotation;

// Field flags (ISO 32000-2 §12.7.5).
const MULTILINE_FLAG: i64 = 1 << 12;
const PASSWORD_FLAG: i64 = 1 << 13;
const RADIO_FLAG: i64 = 1 << 15;
const PUSH_BUTTON_FLAG: i64 = 1 << 16;
const COMBO_FLAG: i64 = 1 << 17;
const COMB_FLAG: i64 = 1 << 24;

/// The gap between a field's left or right border and its text.
const TEXT_PADDING: f64 = 2.0;

/// Returns whether the `stored` appearance of a text or choice `widget` may not show its value.
pub fn is_appearance_outdated(widget: Node, stored: Node, form: Node) -> bool {
    if !matches!(widget.get_inherited("FT").as_name(), Some(b"Tx" | b"Ch")) {
        return false;
    }
    let value = get_displayed_value(widget);
    let is_regenerated_by_viewers = form.get("NeedAppearances").object == &Object::Boolean(true)
        && find_unsupported_character(&value, Typeface::Sans).is_none();
    is_regenerated_by_viewers || (!value.is_empty() && is_blank(stored))
}

/// LibreOffice writes `/Tx BMC EMC` as the appearance of a filled field.
fn is_blank(appearance: Node) -> bool {
    let content = appearance.decode_stream().and_then(|bytes| ParsedContent::decode(&bytes).ok());
    content.is_some_and(|content| {
        let mut operators = content.operations.iter().map(|operation| operation.operator.as_str());
        operators.all(|operator| matches!(operator, "BMC" | "EMC" | "q" | "Q" | "BT" | "ET"))
    })
}

/// Paints the background, border and value of `widget`, whose `/Rect` is `rectangle`.
pub fn paint_widget(
    mut canvas: Canvas,
    widget: Node,
    form: Node,
    rectangle: [f64; 4],
) -> Result<Stream> {
    let characteristics = widget.get("MK");
    let rotation = Rotation::from_degrees(characteristics.get("R").to_integer());
    let (width, height) =
        rotation.rotate_size(rectangle[2] - rectangle[0], rectangle[3] - rectangle[1]);
    let bounding_box = [0.0, 0.0, width, height];
    if canvas.set_fill_color(&characteristics.get("BG").list_numbers()) {
        canvas.content.append(&bounding_box, "re f");
    }
    let has_border = canvas.set_stroke_color(&characteristics.get("BC").list_numbers());
    let border_width = if has_border { get_border_width(widget) } else { 0.0 };
    if border_width > 0.0 {
        // The bounding box clips the outer half of the line.
        canvas.content.append(&[2.0 * border_width], "w");
        canvas.content.append(&bounding_box, "re S");
    }

    let get_attribute = |key| widget.get_inherited(key).to_option().unwrap_or(form.get(key));
    let style = TextStyle::parse(get_attribute("DA"), get_attribute("Q"));
    let [left, bottom, right, top] = inset_area(bounding_box, border_width);
    let padding = TEXT_PADDING.min((right - left) / 4.0);
    let area = [left + padding, bottom, right - padding, top];
    let flags = widget.get_inherited("Ff").to_integer();
    let value = get_displayed_value(widget);
    let cell_count = widget.get_inherited("MaxLen").to_integer();
    match widget.get_inherited("FT").as_name().unwrap_or_default() {
        b"Btn" => canvas.draw_line(&get_button_text(widget, flags), area, &style.center())?,
        b"Tx" if flags & MULTILINE_FLAG != 0 => canvas.draw_paragraphs(&value, area, &style)?,
        b"Tx" if flags & COMB_FLAG != 0 && cell_count >= value.chars().count() as i64 => {
            let cell_width = width / cell_count as f64;
            let style = style.center();
            for (character, index) in value.chars().zip(0_u32..) {
                let left = f64::from(index) * cell_width;
                let cell = [left, bottom, left + cell_width, top];
                canvas.draw_line(&character.to_string(), cell, &style)?;
            }
        }
        b"Ch" if flags & COMBO_FLAG == 0 => canvas.draw_paragraphs(&value, area, &style)?,
        b"Tx" | b"Ch" => canvas.draw_line(&value, area, &style)?,
        _ => {}
    }
    Ok(canvas.content.into_form(bounding_box, rotation.get_upright_matrix()))
}

/// Returns the text of a text field, or the labels of a choice field's selection, one per line.
fn get_displayed_value(widget: Node) -> String {
    let options = widget.get_inherited("Opt").list_elements();
    let find_label = |value: String| {
        let label = options.iter().find_map(|option| match option.list_elements()[..] {
            [export_value, label] if export_value.as_text()? == value => label.as_text(),
            _ => None,
        });
        label.unwrap_or(value)
    };
    let values = widget.get_inherited("V").list_elements().into_iter().filter_map(Node::as_text);
    let text = values.map(find_label).collect::<Vec<_>>().join("\n");
    match widget.get_inherited("Ff").to_integer() & PASSWORD_FLAG {
        0 => text,
        _ => "*".repeat(text.chars().count()),
    }
}

fn get_button_text(widget: Node, flags: i64) -> String {
    if flags & PUSH_BUTTON_FLAG != 0 {
        return widget.get("MK").get("CA").as_text().unwrap_or_default();
    }
    let is_radio_button = flags & RADIO_FLAG != 0;
    // Radio buttons share one value, so only `/AS` tells which of them is on.
    let field_value = widget.get_inherited("V").as_name().filter(|_| !is_radio_button);
    match widget.get("AS").as_name().or(field_value) {
        None | Some(b"Off") => String::new(),
        Some(_) if is_radio_button => "●".to_owned(),
        Some(_) => "✓".to_owned(),
    }
}
