//! The cross-reference section that ends an update.

use lopdf::{Object, ObjectId, Stream};

use super::{Update, serialize_object};

/// The byte widths of an entry's type, offset and generation in a cross-reference stream.
const STREAM_FIELD_WIDTHS: [usize; 3] = [1, 5, 2];

impl Update {
    /// Writes a table and its trailer (ISO 32000-2 §7.5.4).
    pub(super) fn write_xref_table(&mut self) {
        let mut table = String::from("xref\n0 1\n0000000000 65535 f \n");
        for subsection in split_into_subsections(&mut self.entries) {
            table += &format!("{} {}\n", get_first_number(subsection), subsection.len());
            for ((_, generation), offset) in subsection {
                table += &format!("{offset:010} {generation:05} n \n");
            }
        }
        self.bytes.extend_from_slice(table.as_bytes());
        self.bytes.extend_from_slice(b"trailer\n");
        self.trailer.set("Size", self.next_object_number);
        serialize_object(&mut self.bytes, &std::mem::take(&mut self.trailer).into());
        self.bytes.push(b'\n');
    }

    /// Writes a cross-reference stream, which lists itself and counts in `/Size` (§7.5.8).
    pub(super) fn write_xref_stream(&mut self) {
        let id = self.allocate_id();
        let mut entries = self.entries.clone();
        entries.push((id, self.get_end_offset()));
        let mut index: Vec<Object> = Vec::new();
        let mut data = Vec::new();
        for subsection in split_into_subsections(&mut entries) {
            index.extend([get_first_number(subsection).into(), (subsection.len() as i64).into()]);
            for &((_, generation), offset) in subsection {
                let fields = [1, offset as u64, generation.into()];
                for (value, width) in std::iter::zip(fields, STREAM_FIELD_WIDTHS) {
                    data.extend_from_slice(&value.to_be_bytes()[size_of::<u64>() - width..]);
                }
            }
        }
        let mut dictionary = std::mem::take(&mut self.trailer);
        dictionary.set("Type", "XRef");
        dictionary.set("Size", self.next_object_number);
        dictionary.set("W", STREAM_FIELD_WIDTHS.map(|width| Object::from(width as i64)).to_vec());
        dictionary.set("Index", index);
        self.put_object(id, Stream::new(dictionary, data));
    }
}

/// Sorts `entries`, and yields each run of consecutive object numbers.
fn split_into_subsections(
    entries: &mut [(ObjectId, usize)],
) -> impl Iterator<Item = &[(ObjectId, usize)]> {
    entries.sort_unstable();
    entries.chunk_by(|((number, _), _), ((next_number, _), _)| number + 1 == *next_number)
}

fn get_first_number(subsection: &[(ObjectId, usize)]) -> u32 {
    let ((number, _), _) = subsection[0];
    number
}
