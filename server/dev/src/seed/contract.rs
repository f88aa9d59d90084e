//! Typesets a fictitious contract as an A4 PDF, with a signature block for each party.

use absah_pades::Placement;
use lopdf::content::{Content, Operation};
use lopdf::{Document, Object, Stream, dictionary};

const PAGE_WIDTH: f64 = 595.0;
const PAGE_HEIGHT: f64 = 842.0;
const MARGIN: f64 = 68.0;
const TEXT_WIDTH: f64 = PAGE_WIDTH - 2.0 * MARGIN;
const BODY_SIZE: f64 = 12.0;
const LINE_HEIGHT: f64 = 18.0;
const SIGNATURE_SIZE: (f64, f64) = (196.0, 68.0);
const DATE_SIZE: (f64, f64) = (130.0, 18.0);
const SIGNATURE_BLOCK_HEIGHT: f64 = 150.0;

/// Advance widths of U+0020 to U+007A, in thousandths of the font size.
const REGULAR_WIDTHS: [u16; 91] = [
    250, 333, 408, 500, 500, 833, 778, 180, 333, 333, 500, 564, 250, 333, 250, 278, 500, 500, 500,
    500, 500, 500, 500, 500, 500, 500, 278, 278, 564, 564, 564, 444, 921, 722, 667, 667, 722, 611,
    556, 722, 722, 333, 389, 722, 611, 889, 722, 722, 556, 722, 667, 556, 611, 722, 722, 944, 722,
    722, 611, 333, 278, 333, 469, 500, 333, 444, 500, 444, 500, 444, 333, 500, 500, 278, 278, 500,
    278, 778, 500, 500, 500, 500, 333, 389, 278, 500, 500, 722, 500, 500, 444,
];
const BOLD_WIDTHS: [u16; 91] = [
    250, 333, 555, 500, 500, 1000, 833, 278, 333, 333, 500, 570, 250, 333, 250, 278, 500, 500, 500,
    500, 500, 500, 500, 500, 500, 500, 333, 333, 570, 570, 570, 500, 930, 722, 667, 722, 722, 667,
    611, 778, 778, 389, 500, 778, 667, 944, 722, 778, 611, 778, 722, 556, 667, 722, 722, 1000, 722,
    722, 667, 333, 278, 333, 581, 500, 333, 500, 556, 444, 556, 444, 333, 500, 556, 278, 333, 556,
    278, 833, 556, 500, 556, 556, 444, 389, 333, 556, 500, 722, 500, 500, 444,
];

/// The content of a contract. All text is ASCII.
pub struct Contract<'a> {
    pub heading: &'a str,
    pub number: &'a str,
    pub party_names: &'a [&'a str],
    /// Each article's title and text.
    pub articles: &'a [(&'a str, &'a str)],
}

/// Where one party's fields belong.
pub struct SignatureBlock {
    pub signature: Placement,
    pub date: Placement,
}

#[derive(Clone, Copy)]
enum Font {
    Regular,
    Bold,
}

impl Font {
    fn get_name(self) -> &'static str {
        match self {
            Self::Regular => "Times-Roman",
            Self::Bold => "Times-Bold",
        }
    }

    fn measure(self, text: &str, size: f64) -> f64 {
        let widths = match self {
            Self::Regular => &REGULAR_WIDTHS,
            Self::Bold => &BOLD_WIDTHS,
        };
        let total: f64 = text.bytes().map(|byte| f64::from(widths[usize::from(byte - b' ')])).sum();
        total * size / 1000.0
    }
}

#[derive(Default)]
struct Typesetter {
    finished_pages: Vec<Vec<Operation>>,
    operations: Vec<Operation>,
    /// Points from the top margin to the next baseline.
    offset: f64,
}

impl Typesetter {
    /// Starts a new page unless `height` points are left on this one.
    fn reserve(&mut self, height: f64) {
        if self.offset + height > PAGE_HEIGHT - 2.0 * MARGIN {
            self.finish_page();
        }
    }

    fn finish_page(&mut self) {
        self.offset = PAGE_HEIGHT - 1.6 * MARGIN;
        let footer = format!("Halaman {}", self.finished_pages.len() + 1);
        self.draw_centered(&footer, Font::Regular, 9.0, PAGE_WIDTH / 2.0);
        self.finished_pages.push(std::mem::take(&mut self.operations));
        self.offset = 0.0;
    }

    fn draw(&mut self, text: &str, font: Font, size: f64, x: f64, word_spacing: f64) {
        let y = PAGE_HEIGHT - MARGIN - self.offset;
        self.operations.extend([
            Operation::new("BT", vec![]),
            Operation::new("Tf", vec![font.get_name().into(), size.into()]),
            Operation::new("Tw", vec![word_spacing.into()]),
            Operation::new("Td", vec![x.into(), y.into()]),
            Operation::new("Tj", vec![Object::string_literal(text)]),
            Operation::new("ET", vec![]),
        ]);
    }

    fn draw_centered(&mut self, text: &str, font: Font, size: f64, center_x: f64) {
        self.draw(text, font, size, center_x - font.measure(text, size) / 2.0, 0.0);
    }

    fn add_heading(&mut self, text: &str, font: Font, size: f64) {
        self.draw_centered(text, font, size, PAGE_WIDTH / 2.0);
        self.offset += LINE_HEIGHT;
    }

    /// Adds justified text.
    fn add_paragraph(&mut self, text: &str) {
        let mut lines = vec![String::new()];
        for word in text.split_whitespace() {
            match lines.last_mut() {
                Some(line) if line.is_empty() => line.push_str(word),
                Some(line)
                    if Font::Regular.measure(&format!("{line} {word}"), BODY_SIZE) < TEXT_WIDTH =>
                {
                    line.extend([" ", word]);
                }
                _ => lines.push(word.to_owned()),
            }
        }
        self.reserve(lines.len() as f64 * LINE_HEIGHT);
        for (index, line) in lines.iter().enumerate() {
            let free_width = TEXT_WIDTH - Font::Regular.measure(line, BODY_SIZE);
            let is_last = index + 1 == lines.len();
            let spacing = if is_last { 0.0 } else { free_width / line.matches(' ').count() as f64 };
            self.draw(line, Font::Regular, BODY_SIZE, MARGIN, spacing);
            self.offset += LINE_HEIGHT;
        }
        self.offset += LINE_HEIGHT / 2.0;
    }

    fn add_signature_block(&mut self, role: &str, name: &str, center_x: f64) -> SignatureBlock {
        let top_offset = self.offset;
        self.draw_centered(role, Font::Regular, BODY_SIZE, center_x);
        self.offset += LINE_HEIGHT / 2.0;
        let signature = self.create_placement(center_x, SIGNATURE_SIZE);
        self.offset += SIGNATURE_SIZE.1 + LINE_HEIGHT;
        self.draw_centered(name, Font::Bold, BODY_SIZE, center_x);
        self.offset += LINE_HEIGHT / 3.0;
        let date = self.create_placement(center_x, DATE_SIZE);
        self.offset = top_offset;
        SignatureBlock { signature, date }
    }

    fn create_placement(&self, center_x: f64, (width, height): (f64, f64)) -> Placement {
        Placement {
            page_number: self.finished_pages.len() as u32 + 1,
            x: (center_x - width / 2.0) / PAGE_WIDTH,
            y: (MARGIN + self.offset) / PAGE_HEIGHT,
            width: width / PAGE_WIDTH,
            height: height / PAGE_HEIGHT,
        }
    }
}

/// Returns the PDF of `contract`, which has up to four parties, and each party's block.
pub fn typeset_contract(contract: &Contract) -> anyhow::Result<(Vec<u8>, Vec<SignatureBlock>)> {
    const ROLES: [&str; 4] = ["Pihak Pertama", "Pihak Kedua", "Pihak Ketiga", "Pihak Keempat"];
    let parties: Vec<_> = ROLES.iter().zip(contract.party_names).collect();
    let mut typesetter = Typesetter { offset: LINE_HEIGHT, ..Typesetter::default() };
    typesetter.add_heading(&contract.heading.to_uppercase(), Font::Bold, 16.0);
    typesetter.add_heading(&format!("Nomor {}", contract.number), Font::Regular, BODY_SIZE);
    typesetter.offset += LINE_HEIGHT;
    typesetter.add_paragraph("Yang bertanda tangan di bawah ini:");
    for (index, (role, name)) in parties.iter().enumerate() {
        let number = index + 1;
        typesetter.add_paragraph(&format!("{number}. {name}, selanjutnya disebut {role}."));
    }
    typesetter.add_paragraph("Para pihak sepakat untuk mengikatkan diri pada ketentuan berikut.");
    for (index, (title, text)) in contract.articles.iter().enumerate() {
        typesetter.reserve(7.0 * LINE_HEIGHT);
        typesetter.add_heading(&format!("Pasal {}", index + 1), Font::Bold, BODY_SIZE);
        typesetter.add_heading(title, Font::Bold, BODY_SIZE);
        typesetter.add_paragraph(text);
    }
    typesetter.reserve(4.0 * LINE_HEIGHT + SIGNATURE_BLOCK_HEIGHT);
    typesetter.add_paragraph(
        "Demikian dokumen ini dibuat dan ditandatangani secara elektronik oleh para pihak dalam \
         keadaan sadar dan tanpa paksaan dari pihak mana pun.",
    );
    typesetter.offset += LINE_HEIGHT;
    let mut blocks = Vec::new();
    for row in parties.chunks(2) {
        typesetter.reserve(SIGNATURE_BLOCK_HEIGHT);
        for (column_index, (role, name)) in row.iter().enumerate() {
            let center_x = MARGIN + TEXT_WIDTH * (column_index as f64 + 0.5) / row.len() as f64;
            blocks.push(typesetter.add_signature_block(role, name, center_x));
        }
        typesetter.offset += SIGNATURE_BLOCK_HEIGHT;
    }
    typesetter.finish_page();
    Ok((write_pdf(typesetter.finished_pages)?, blocks))
}

fn write_pdf(pages: Vec<Vec<Operation>>) -> anyhow::Result<Vec<u8>> {
    let mut document = Document::with_version("1.7");
    let pages_id = document.new_object_id();
    let mut fonts = dictionary! {};
    for name in [Font::Regular, Font::Bold].map(Font::get_name) {
        let font = dictionary! {
            "Type" => "Font", "Subtype" => "Type1", "BaseFont" => name, "Encoding" => "WinAnsiEncoding",
        };
        fonts.set(name, document.add_object(font));
    }
    let mut page_ids: Vec<Object> = Vec::new();
    for operations in pages {
        let content = Stream::new(dictionary! {}, Content { operations }.encode()?);
        let content_id = document.add_object(content);
        let page = dictionary! { "Type" => "Page", "Parent" => pages_id, "Contents" => content_id };
        page_ids.push(document.add_object(page).into());
    }
    let page_tree = dictionary! {
        "Type" => "Pages",
        "Count" => page_ids.len() as i64,
        "Kids" => page_ids,
        "MediaBox" => vec![0.into(), 0.into(), PAGE_WIDTH.into(), PAGE_HEIGHT.into()],
        "Resources" => dictionary! { "Font" => fonts },
    };
    document.objects.insert(pages_id, page_tree.into());
    let catalog_id = document.add_object(dictionary! { "Type" => "Catalog", "Pages" => pages_id });
    document.trailer.set("Root", catalog_id);
    let mut bytes = Vec::new();
    document.save_to(&mut bytes)?;
    Ok(bytes)
}
