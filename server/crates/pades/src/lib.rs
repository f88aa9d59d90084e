//! PDF inspection, fields, incremental signing and validation.
