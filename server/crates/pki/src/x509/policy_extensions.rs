//! The extensions that take part in policy processing (RFC 5280 §4.2.1.4, .5, .11 and .14).

use crate::asn1::{DecodeError, Element, Reader, tag};

/// The content octets of a policy's OBJECT IDENTIFIER, which `Oid` cannot always hold.
pub type PolicyId = Vec<u8>;

#[derive(Debug)]
pub struct PolicyMapping {
    pub issuer_policy: PolicyId,
    pub subject_policy: PolicyId,
}

/// Each count is a `SkipCerts`: how many certificates may follow before the rule applies.
#[derive(Debug, Default)]
pub struct PolicyExtensions {
    pub identifiers: Vec<PolicyId>,
    pub mappings: Vec<PolicyMapping>,
    pub require_explicit_policy: Option<u64>,
    pub inhibit_policy_mapping: Option<u64>,
    pub inhibit_any_policy: Option<u64>,
}

impl PolicyExtensions {
    /// Reads `certificatePolicies`. Qualifiers are text for people, and are skipped.
    pub(super) fn read_identifiers(&mut self, policies: Reader) -> Result<(), DecodeError> {
        for policy in policies {
            self.identifiers.push(read_policy_id(&mut policy?.children())?);
        }
        Ok(())
    }

    pub(super) fn read_mappings(&mut self, mappings: Reader) -> Result<(), DecodeError> {
        for mapping in mappings {
            let mut fields = mapping?.children();
            self.mappings.push(PolicyMapping {
                issuer_policy: read_policy_id(&mut fields)?,
                subject_policy: read_policy_id(&mut fields)?,
            });
        }
        Ok(())
    }

    pub(super) fn read_constraints(&mut self, mut fields: Reader) -> Result<(), DecodeError> {
        let mut read_count = |number| {
            fields.read_optional(tag::context_primitive(number))?.map(Element::to_u64).transpose()
        };
        self.require_explicit_policy = read_count(0)?;
        self.inhibit_policy_mapping = read_count(1)?;
        Ok(())
    }
}

fn read_policy_id(fields: &mut Reader) -> Result<PolicyId, DecodeError> {
    Ok(fields.read(tag::OBJECT_IDENTIFIER)?.content.into())
}
