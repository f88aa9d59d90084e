//! Small unsigned PDFs, written from object source text.

use lopdf::{Document, EncryptionState, EncryptionVersion, Object, Permissions};

/// Returns a PDF whose objects are `bodies`, numbered from 1. The first one is the catalog.
pub fn build_pdf(bodies: &[&str]) -> Vec<u8> {
    let mut text = String::from("%PDF-1.7\n");
    let mut entries = String::from("0000000000 65535 f \n");
    for (body, number) in bodies.iter().zip(1..) {
        entries += &format!("{:010} 00000 n \n", text.len());
        text += &format!("{number} 0 obj\n{body}\nendobj\n");
    }
    let (size, offset) = (bodies.len() + 1, text.len());
    text += &format!("xref\n0 {size}\n{entries}trailer\n<</Size {size}/Root 1 0 R>>\n");
    text += &format!("startxref\n{offset}\n%%EOF\n");
    text.into_bytes()
}

pub fn format_stream(entries: &str, content: &str) -> String {
    format!("<<{entries}/Length {}>>\nstream\n{content}\nendstream", content.len())
}

/// A one-page PDF. Objects 1 to 4 are the catalog, page tree, page and content.
pub struct PagePdf<'a> {
    pub catalog_entries: &'a str,
    /// Entries of the page tree node, which the page inherits.
    pub inherited_entries: &'a str,
    pub page_entries: &'a str,
    pub content: &'a str,
    /// Numbered from 5.
    pub extra_objects: &'a [&'a str],
}

impl Default for PagePdf<'_> {
    fn default() -> Self {
        Self {
            catalog_entries: "",
            inherited_entries: "/MediaBox[0 0 595 842]",
            page_entries: "",
            content: "10 10 20 20 re f",
            extra_objects: &[],
        }
    }
}

impl PagePdf<'_> {
    pub fn build(&self) -> Vec<u8> {
        let catalog = format!("<</Type/Catalog/Pages 2 0 R{}>>", self.catalog_entries);
        let pages = format!("<</Type/Pages/Count 1/Kids[3 0 R]{}>>", self.inherited_entries);
        let page = format!(
            "<</Type/Page/Parent 2 0 R/Resources<<>>/Contents 4 0 R{}>>",
            self.page_entries
        );
        let content = format_stream("", self.content);
        build_pdf(&[&[&*catalog, &pages, &page, &content], self.extra_objects].concat())
    }
}

/// Returns a one-page PDF with one annotation, object 5, which has `entries`.
pub fn build_annotated_pdf(entries: &str, extra_objects: &[&str]) -> Vec<u8> {
    let annotation = format!("<</Type/Annot/F 4/Rect[100 600 300 700]{entries}>>");
    let is_widget = entries.contains("/Widget");
    PagePdf {
        catalog_entries: if is_widget { "/AcroForm<</Fields[5 0 R]>>" } else { "" },
        page_entries: "/Annots[5 0 R]",
        extra_objects: &[&[&*annotation], extra_objects].concat(),
        ..PagePdf::default()
    }
    .build()
}

/// Returns a one-page PDF that has an owner password, and that opens with `user_password`.
pub fn build_encrypted_pdf(user_password: &str) -> Vec<u8> {
    let mut document = Document::load_mem(&PagePdf::default().build()).unwrap();
    document.trailer.set("ID", vec![Object::string_literal("id"); 2]);
    let version = EncryptionVersion::V2 {
        document: &document,
        owner_password: "owner",
        user_password,
        key_length: 128,
        permissions: Permissions::PRINTABLE,
    };
    document.encrypt(&EncryptionState::try_from(version).unwrap()).unwrap();
    let mut encrypted = Vec::new();
    document.save_to(&mut encrypted).unwrap();
    encrypted
}
