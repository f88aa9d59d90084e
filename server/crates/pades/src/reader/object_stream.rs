//! Object streams (ISO 32000-2 §7.5.7).

use lopdf::{Object, Stream};

use super::View;
use super::budget::Budget;
use super::lexer::Lexer;
use super::parser::parse_object;
use super::xref::convert_to_unsigned;
use crate::{Error, Result};

pub(crate) struct ObjectStream {
    data: Vec<u8>,
    /// Each member's object number and offset in `data`.
    members: Vec<(u32, usize)>,
}

impl ObjectStream {
    pub fn decode(view: View, stream: &Stream) -> Result<Self> {
        let budget = &view.reader().budget;
        let member_count: usize = convert_to_unsigned(stream.dict.get(b"N")?)?;
        let first_offset: usize = convert_to_unsigned(stream.dict.get(b"First")?)?;
        budget.values.consume(member_count)?;
        let data = view.decode_stream(stream)?;
        let mut lexer = Lexer::new(&data, 0, budget);
        let members = (0..member_count)
            .map(|_| {
                Ok((lexer.read_unsigned()?, first_offset.saturating_add(lexer.read_unsigned()?)))
            })
            .collect::<Result<_>>()?;
        Ok(Self { data, members })
    }

    pub fn list_member_numbers(&self) -> impl Iterator<Item = u32> {
        self.members.iter().map(|&(number, _)| number)
    }

    /// Parses the member at `index`, which must be object `number`.
    pub fn parse_member(&self, number: u32, index: usize, budget: &Budget) -> Result<Object> {
        match self.members.get(index) {
            Some(&(member_number, offset)) if member_number == number => {
                parse_object(&mut Lexer::new(&self.data, offset, budget))
            }
            _ => Err(Error::malformed(format!("object {number} is not at index {index}"))),
        }
    }
}
