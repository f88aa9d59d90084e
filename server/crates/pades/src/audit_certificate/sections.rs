//! The title, summary, parties and events, as rows.

use super::elements::{
    Element, Graphic, LEFT_EDGE, RIGHT_EDGE, Row, TextStyle, compute_total_height,
};
use super::{AuditCertificate, AuditEntry, AuditParty, LabeledValue};
use crate::drawing::color;
use crate::drawing::qr_code::QrCode;
use crate::{Result, SignatureImage};

/// Where values start, right of their labels.
const VALUE_EDGE: f64 = LEFT_EDGE + 128.0;
const COLUMN_GAP: f64 = 12.0;
const QR_CODE_SIDE: f64 = 72.0;
const SIGNATURE_WIDTH: f64 = 150.0;
const SIGNATURE_HEIGHT: f64 = 36.0;
const TIMELINE_MARKER_SIZE: f64 = 6.0;

/// Rows that stay on one page, unless they exceed a whole page.
pub type RowGroup = Vec<Row>;

/// A text with the left and right edge of its column.
type Cell<'a> = (&'a str, TextStyle, f64, f64);

pub fn create_row_groups(certificate: &AuditCertificate) -> Result<Vec<RowGroup>> {
    let mut groups = vec![create_title(certificate)?];
    groups.extend(certificate.summary.iter().map(create_summary_entry));
    let parties = certificate.parties.iter().map(create_party);
    groups.extend(prepend_heading(&certificate.parties_heading, parties.collect()));
    let event_count = certificate.events.len();
    let events = certificate.events.iter().zip(1..);
    let events = events.map(|(event, number)| create_event(event, number == event_count));
    groups.extend(prepend_heading(&certificate.events_heading, events.collect()));
    Ok(groups)
}

/// The heading joins the first group, so that it never ends a page.
fn prepend_heading(heading: &str, mut groups: Vec<RowGroup>) -> Vec<RowGroup> {
    if let Some(first_group) = groups.first_mut() {
        let mut rows = vec![Row::create_spacer(24.0)];
        rows.extend(create_text_rows(&[(heading, TextStyle::HEADING, LEFT_EDGE, RIGHT_EDGE)]));
        rows.push(Row::create_spacer(10.0));
        first_group.splice(..0, rows);
    }
    groups
}

fn create_title(certificate: &AuditCertificate) -> Result<RowGroup> {
    let qr_code_edge = RIGHT_EDGE - QR_CODE_SIDE;
    let title =
        (&*certificate.document_title, TextStyle::TITLE, LEFT_EDGE, qr_code_edge - COLUMN_GAP);
    let mut rows = create_text_rows(&[title]);
    rows.extend([Row::create_spacer(8.0), create_status_chip(&certificate.status)]);
    if let Some(url) = &certificate.status_url {
        let code = QrCode::encode(url)?;
        let graphic = Graphic::Shape {
            path: code.to_path(),
            scale: QR_CODE_SIDE / code.size,
            stroke_width: None,
        };
        let element = Element { x: qr_code_edge, y: 0.0, color: color::FOREGROUND, graphic };
        place_beside_rows(&mut rows, element, QR_CODE_SIDE);
    }
    rows.push(Row::create_spacer(18.0));
    Ok(rows)
}

fn create_status_chip(status: &str) -> Row {
    const PADDING: f64 = 10.0;
    let style = TextStyle { line_height: 22.0, ..TextStyle::STRONG.with_color(color::ACCENT) };
    let bounds = [LEFT_EDGE, 0.0, style.measure_width(status) + 2.0 * PADDING, style.line_height];
    let elements = vec![
        Element::create_rectangle(bounds, 9.0, color::ACCENT_SUBTLE),
        Element::create_text(status, LEFT_EDGE + PADDING, 0.0, style),
    ];
    Row { height: style.line_height, elements }
}

fn create_summary_entry(entry: &LabeledValue) -> RowGroup {
    let mut rows = vec![create_divider_row(5.0)];
    rows.extend(create_labeled_rows(entry));
    rows.push(Row::create_spacer(5.0));
    rows
}

fn create_party(party: &AuditParty) -> RowGroup {
    let signature_edge = RIGHT_EDGE - SIGNATURE_WIDTH;
    let right = signature_edge - COLUMN_GAP;
    let mut rows = create_text_rows(&[(&party.name, TextStyle::STRONG, LEFT_EDGE, right)]);
    let status_style = TextStyle::BODY.with_color(color::ACCENT);
    rows.extend(create_text_rows(&[(&party.status, status_style, LEFT_EDGE, right)]));
    rows.push(Row::create_spacer(6.0));
    if let Some(image) = &party.signature_image {
        place_beside_rows(&mut rows, create_signature(image), SIGNATURE_HEIGHT);
    }
    rows.insert(0, create_divider_row(10.0));
    rows.extend(party.details.iter().flat_map(create_labeled_rows));
    rows.push(Row::create_spacer(10.0));
    rows
}

fn create_signature(image: &SignatureImage) -> Element {
    let (width, height) = (f64::from(image.width()), f64::from(image.height()));
    let scale = f64::min(SIGNATURE_WIDTH / width, SIGNATURE_HEIGHT / height);
    let graphic =
        Graphic::Shape { path: image.path().clone(), scale, stroke_width: image.stroke_width() };
    Element { x: RIGHT_EDGE - width * scale, y: 0.0, color: color::SIGNATURE_INK, graphic }
}

fn create_event(event: &AuditEntry, is_last: bool) -> RowGroup {
    let text_edge = VALUE_EDGE + TIMELINE_MARKER_SIZE + COLUMN_GAP;
    let mut rows = create_text_rows(&[
        (&event.time, TextStyle::MUTED, LEFT_EDGE, VALUE_EDGE - COLUMN_GAP / 2.0),
        (&event.description, TextStyle::STRONG, text_edge, RIGHT_EDGE),
    ]);
    for detail in &event.details {
        rows.extend(create_text_rows(&[(detail, TextStyle::MUTED, text_edge, RIGHT_EDGE)]));
    }
    rows.push(Row::create_spacer(10.0));

    let marker_top = (TextStyle::STRONG.line_height - TIMELINE_MARKER_SIZE) / 2.0;
    if !is_last {
        // Each row continues the line down to where a marker in the next row would start.
        for row in &mut rows {
            let bounds =
                [VALUE_EDGE + TIMELINE_MARKER_SIZE / 2.0 - 0.5, marker_top, 1.0, row.height];
            row.elements.push(Element::create_rectangle(bounds, 0.0, color::BORDER));
        }
    }
    let bounds = [VALUE_EDGE, marker_top, TIMELINE_MARKER_SIZE, TIMELINE_MARKER_SIZE];
    let marker = Element::create_rectangle(bounds, TIMELINE_MARKER_SIZE / 2.0, color::ACCENT);
    rows[0].elements.push(marker);
    rows
}

fn create_labeled_rows(entry: &LabeledValue) -> Vec<Row> {
    create_text_rows(&[
        (&entry.label, TextStyle::MUTED, LEFT_EDGE, VALUE_EDGE - COLUMN_GAP),
        (&entry.value, TextStyle::BODY, VALUE_EDGE, RIGHT_EDGE),
    ])
}

/// Wraps `cells` side by side, one row per line.
fn create_text_rows(cells: &[Cell]) -> Vec<Row> {
    let mut rows = Vec::new();
    for &(text, style, left, right) in cells {
        for (index, line) in style.wrap_text(text, right - left).iter().enumerate() {
            if index == rows.len() {
                rows.push(Row::create_spacer(style.line_height));
            }
            rows[index].elements.push(Element::create_text(line, left, 0.0, style));
        }
    }
    rows
}

fn create_divider_row(height: f64) -> Row {
    Row { height, elements: vec![Element::create_divider(0.0)] }
}

/// Anchors `element` to the top of `rows`, and pads them to its `height`.
fn place_beside_rows(rows: &mut Vec<Row>, element: Element, height: f64) {
    rows.insert(0, Row { height: 0.0, elements: vec![element] });
    rows.push(Row::create_spacer((height - compute_total_height(rows)).max(0.0)));
}
