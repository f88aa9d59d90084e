//! Distribution of rows over pages, with each page's header and footer.

use super::AuditCertificate;
use super::elements::{
    Element, LEFT_EDGE, PAGE_HEIGHT, PAGE_WIDTH, RIGHT_EDGE, TextStyle, compute_total_height,
};
use super::sections::RowGroup;
use crate::drawing::color;

pub const PRODUCT_NAME: &str = "Absah";
const HEADER_HEIGHT: f64 = 64.0;
const BODY_TOP: f64 = HEADER_HEIGHT + 32.0;
const FOOTER_TOP: f64 = PAGE_HEIGHT - 60.0;
const BODY_BOTTOM: f64 = FOOTER_TOP - 12.0;
const PAGE_NUMBER_WIDTH: f64 = 60.0;

/// Returns the elements of each page, in page coordinates.
pub fn paginate_rows(certificate: &AuditCertificate, groups: Vec<RowGroup>) -> Vec<Vec<Element>> {
    let mut pages = Vec::new();
    let mut page = create_header(&certificate.heading);
    let mut top = BODY_TOP;
    for group in groups {
        let group_height = compute_total_height(&group);
        let can_stay_whole = group_height <= BODY_BOTTOM - BODY_TOP;
        for (index, row) in group.into_iter().enumerate() {
            let required_height =
                if index == 0 && can_stay_whole { group_height } else { row.height };
            if top + required_height > BODY_BOTTOM {
                pages.push(std::mem::replace(&mut page, create_header(&certificate.heading)));
                top = BODY_TOP;
            }
            page.extend(
                row.elements.into_iter().map(|element| Element { y: top + element.y, ..element }),
            );
            top += row.height;
        }
    }
    pages.push(page);
    let page_count = pages.len();
    for (page, page_number) in pages.iter_mut().zip(1..) {
        page.extend(create_footer(
            &certificate.seal_note,
            &format!("{page_number} / {page_count}"),
        ));
    }
    pages
}

fn create_header(heading: &str) -> Vec<Element> {
    const LOGO_RADIUS: f64 = 13.0;
    let style =
        TextStyle { line_height: HEADER_HEIGHT, ..TextStyle::HEADING.with_color(color::WHITE) };
    let wordmark_style = TextStyle { font_size: 17.0, ..style };
    let band = [0.0, 0.0, PAGE_WIDTH, HEADER_HEIGHT];
    let mut elements = vec![
        Element::create_rectangle(band, 0.0, color::ACCENT),
        Element::create_text(
            PRODUCT_NAME,
            LEFT_EDGE + 2.0 * LOGO_RADIUS + 7.0,
            0.0,
            wordmark_style,
        ),
        Element::create_text(heading, RIGHT_EDGE - style.measure_width(heading), 0.0, style),
    ];
    let colors = [color::WHITE, color::ACCENT];
    elements.extend(Element::create_logo(
        LEFT_EDGE + LOGO_RADIUS,
        HEADER_HEIGHT / 2.0,
        LOGO_RADIUS,
        colors,
    ));
    elements
}

fn create_footer(seal_note: &str, page_label: &str) -> Vec<Element> {
    const LOGO_RADIUS: f64 = 6.0;
    let style = TextStyle::FOOTNOTE;
    let top = FOOTER_TOP + 10.0;
    let mut elements = vec![
        Element::create_divider(FOOTER_TOP),
        Element::create_text(page_label, RIGHT_EDGE - style.measure_width(page_label), top, style),
    ];
    let (logo_x, logo_y) = (LEFT_EDGE + LOGO_RADIUS, top + style.line_height / 2.0);
    elements.extend(Element::create_logo(
        logo_x,
        logo_y,
        LOGO_RADIUS,
        [color::ACCENT, color::WHITE],
    ));
    let left = LEFT_EDGE + 3.0 * LOGO_RADIUS;
    let lines = style.wrap_text(seal_note, RIGHT_EDGE - PAGE_NUMBER_WIDTH - left);
    elements.extend(lines.iter().zip(0_u32..).map(|(line, index)| {
        Element::create_text(line, left, top + f64::from(index) * style.line_height, style)
    }));
    elements
}
