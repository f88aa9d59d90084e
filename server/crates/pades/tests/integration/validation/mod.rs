pub mod fixtures;

mod byte_range;
mod certificates;
mod changed_own_file;
mod form_updates;
mod object_updates;
mod own_file;
mod signature_updates;
