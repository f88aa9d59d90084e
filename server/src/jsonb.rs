//! Serde types that are `jsonb` values in PostgreSQL.

/// Implements the Diesel `Jsonb` conversions of a serde type.
macro_rules! impl_jsonb_sql {
    ($name:ident) => {
        impl diesel::deserialize::FromSql<diesel::sql_types::Jsonb, diesel::pg::Pg> for $name {
            fn from_sql(value: diesel::pg::PgValue<'_>) -> diesel::deserialize::Result<Self> {
                // PostgreSQL's binary form of jsonb is a version byte, then the JSON text.
                let text = value.as_bytes().strip_prefix(&[1]).ok_or("unknown jsonb version")?;
                Ok(serde_json::from_slice(text)?)
            }
        }

        impl diesel::serialize::ToSql<diesel::sql_types::Jsonb, diesel::pg::Pg> for $name {
            fn to_sql<'b>(
                &'b self,
                output: &mut diesel::serialize::Output<'b, '_, diesel::pg::Pg>,
            ) -> diesel::serialize::Result {
                std::io::Write::write_all(output, &[1])?;
                serde_json::to_writer(output, self)?;
                Ok(diesel::serialize::IsNull::No)
            }
        }
    };
}

pub(crate) use impl_jsonb_sql;
