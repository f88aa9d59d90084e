//! Writes revisions from PDF syntax, independently of the crate's writer and without its checks.

use absah_pades::reader::Reader;
use absah_pki::{DocumentSigner, TimestampAuthority};
use aws_lc_rs::digest::{Context, SHA256};
use chrono::{DateTime, Utc};

const BYTE_RANGE_PLACEHOLDER: &str = "[0 0000000000 0000000000 0000000000]";
/// Tests can use any lower object number without setting `/Size`.
const MIN_SIZE: u32 = 1000;
const CONTENTS_SIZE_BYTES: usize = 12_000;

type SignDigest = Box<dyn Fn(&[u8; 32]) -> Vec<u8>>;

/// Objects and a cross-reference table. The catalog of a new file is object 1.
#[derive(Default)]
pub struct RawRevision {
    body: Vec<u8>,
    entries: Vec<(u32, Entry)>,
    trailer_entries: String,
    sign_digest: Option<SignDigest>,
    unsigned_suffix_length: usize,
}

enum Entry {
    Free,
    BodyOffset(usize),
    FileOffset(usize),
}

impl RawRevision {
    pub fn with_object(mut self, number: u32, syntax: impl AsRef<[u8]>) -> Self {
        self.entries.push((number, Entry::BodyOffset(self.body.len())));
        self.with_unlisted_bytes(format!("{number} 0 obj\n"))
            .with_unlisted_bytes(syntax)
            .with_unlisted_bytes("\nendobj\n")
    }

    pub fn with_stream(self, number: u32, entries: &str, data: impl AsRef<[u8]>) -> Self {
        let data = data.as_ref();
        let dictionary = format!("<< {entries} /Length {} >>\nstream\n", data.len());
        self.with_object(number, [dictionary.as_bytes(), data, b"\nendstream"].concat())
    }

    pub fn with_unlisted_bytes(mut self, bytes: impl AsRef<[u8]>) -> Self {
        self.body.extend(bytes.as_ref());
        self
    }

    pub fn with_free_entry(mut self, number: u32) -> Self {
        self.entries.push((number, Entry::Free));
        self
    }

    pub fn with_entry_at(mut self, number: u32, file_offset: usize) -> Self {
        self.entries.push((number, Entry::FileOffset(file_offset)));
        self
    }

    /// `entries` override the default ones.
    pub fn with_trailer_entries(mut self, entries: &str) -> Self {
        self.trailer_entries = entries.to_owned();
        self
    }

    /// Makes the signature's byte range stop `length` bytes before the end of the file.
    pub fn with_unsigned_suffix(mut self, length: usize) -> Self {
        self.unsigned_suffix_length = length;
        self
    }

    /// Adds a signature dictionary that covers this revision. `entries` override the default ones.
    pub fn with_signature(
        self,
        number: u32,
        entries: &str,
        signer: DocumentSigner,
        time: DateTime<Utc>,
    ) -> Self {
        let sign_digest = move |digest: &[u8; 32]| signer.sign_digest(digest, time).unwrap();
        let entries = format!("/Type /Sig /SubFilter /ETSI.CAdES.detached {entries}");
        self.with_signature_dictionary(number, &entries, Box::new(sign_digest))
    }

    pub fn with_timestamp(
        self,
        number: u32,
        authority: &'static TimestampAuthority,
        time: DateTime<Utc>,
    ) -> Self {
        let sign_digest = move |digest: &[u8; 32]| authority.create_token(digest, time).unwrap();
        let entries = "/Type /DocTimeStamp /SubFilter /ETSI.RFC3161";
        self.with_signature_dictionary(number, entries, Box::new(sign_digest))
    }

    fn with_signature_dictionary(
        mut self,
        number: u32,
        entries: &str,
        sign_digest: SignDigest,
    ) -> Self {
        self.sign_digest = Some(sign_digest);
        let contents = "00".repeat(CONTENTS_SIZE_BYTES);
        self.with_object(
            number,
            format!("<< {entries} /ByteRange {BYTE_RANGE_PLACEHOLDER} /Contents <{contents}> >>"),
        )
    }

    pub fn create_file(self) -> Vec<u8> {
        self.write_after(b"%PDF-1.7\n", &format!("/Size {MIN_SIZE} /Root 1 0 R"))
    }

    pub fn append_to(self, file: &[u8]) -> Vec<u8> {
        let reader = Reader::open(file).unwrap();
        let (catalog_number, _) = reader.latest_view().get_catalog_id().unwrap();
        let size = reader.next_object_number().max(MIN_SIZE);
        let previous_offset = reader.latest_revision().xref_offset;
        self.write_after(
            file,
            &format!("/Size {size} /Root {catalog_number} 0 R /Prev {previous_offset}"),
        )
    }

    fn write_after(self, prefix: &[u8], default_entries: &str) -> Vec<u8> {
        let mut file = [prefix, &self.body].concat();
        let mut table = String::from("xref\n0 1\n0000000000 65535 f \n");
        for (number, entry) in &self.entries {
            let row = match entry {
                Entry::Free => "0000000000 00001 f".to_owned(),
                Entry::BodyOffset(offset) => format!("{:010} 00000 n", prefix.len() + offset),
                Entry::FileOffset(offset) => format!("{offset:010} 00000 n"),
            };
            table += &format!("{number} 1\n{row} \n");
        }
        let trailer = format!("trailer\n<< {default_entries} {} >>", self.trailer_entries);
        file.extend(format!("{table}{trailer}\nstartxref\n{}\n%%EOF\n", file.len()).bytes());
        if let Some(sign_digest) = self.sign_digest {
            let signed_length = file.len() - self.unsigned_suffix_length;
            fill_signature(&mut file[..signed_length], sign_digest);
        }
        file
    }
}

/// Returns the offset of the last occurrence of `text`.
pub fn find_last(file: &[u8], text: &str) -> usize {
    memchr::memmem::rfind(file, text.as_bytes()).unwrap_or_else(|| panic!("{text:?} is missing"))
}

fn fill_signature(file: &mut [u8], sign_digest: SignDigest) {
    let range_offset = find_last(file, BYTE_RANGE_PLACEHOLDER);
    let gap_start = range_offset + BYTE_RANGE_PLACEHOLDER.len() + " /Contents ".len();
    let gap_end = gap_start + 2 * CONTENTS_SIZE_BYTES + 2;
    let byte_range = format!("[0 {gap_start:010} {gap_end:010} {:010}]", file.len() - gap_end);
    file[range_offset..][..byte_range.len()].copy_from_slice(byte_range.as_bytes());
    let mut context = Context::new(&SHA256);
    context.update(&file[..gap_start]);
    context.update(&file[gap_end..]);
    let contents = hex::encode(sign_digest(context.finish().as_ref().try_into().unwrap()));
    file[gap_start + 1..][..contents.len()].copy_from_slice(contents.as_bytes());
}

/// One page: catalog 1, page tree 2, page 3, content 4 and font 5.
pub fn create_page_revision() -> RawRevision {
    RawRevision::default()
        .with_object(1, "<< /Type /Catalog /Pages 2 0 R >>")
        .with_object(2, "<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 600 800] >>")
        .with_object(3, format_page(""))
        .with_stream(4, "", "BT /F1 12 Tf 72 700 Td (Pay Rp 100) Tj ET")
        .with_object(5, "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>")
}

/// Returns the page of `create_page_revision`. `entries` override the default ones.
pub fn format_page(entries: &str) -> String {
    let resources = "<< /Font << /F1 5 0 R >> >>";
    format!("<< /Type /Page /Parent 2 0 R /Contents 4 0 R /Resources {resources} {entries} >>")
}

/// Returns a file of `page_count` blank pages.
pub fn create_blank_pages(page_count: u32) -> Vec<u8> {
    let page_numbers = 3..3 + page_count;
    let kids: String = page_numbers.clone().map(|number| format!("{number} 0 R ")).collect();
    let revision = RawRevision::default()
        .with_object(1, "<< /Type /Catalog /Pages 2 0 R >>")
        .with_object(
            2,
            format!(
                "<< /Type /Pages /Kids [{kids}] /Count {page_count} /MediaBox [0 0 600 800] >>"
            ),
        )
        .with_trailer_entries(&format!("/Size {}", page_numbers.end));
    page_numbers
        .fold(revision, |revision, number| {
            revision.with_object(number, "<< /Type /Page /Parent 2 0 R >>")
        })
        .create_file()
}

pub const OBJECT_STREAM_NUMBER: u32 = 4;

/// Returns one blank page whose three objects are in an object stream, with a cross-reference stream.
pub fn create_compressed_file() -> Vec<u8> {
    let members = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 800] >>",
    ];
    let index = format!("1 0 2 {} 3 {} ", members[0].len(), members[0].len() + members[1].len());
    let entries = format!("/Type /ObjStm /N 3 /First {}", index.len());
    let header = "%PDF-1.7\n";
    let revision = RawRevision::default().with_unlisted_bytes(header).with_stream(
        OBJECT_STREAM_NUMBER,
        &entries,
        index + &members.concat(),
    );
    let xref_offset = revision.body.len();
    let rows =
        format!("02000400 02000401 02000402 01{:04x}00 01{xref_offset:04x}00>", header.len());
    let entries = "/Type /XRef /Size 6 /Index [1 5] /W [1 2 1] /Root 1 0 R /Filter /ASCIIHexDecode";
    revision
        .with_stream(5, entries, rows)
        .with_unlisted_bytes(format!("startxref\n{xref_offset}\n%%EOF\n"))
        .body
}
