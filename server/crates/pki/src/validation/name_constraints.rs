//! Name constraints (RFC 5280 §4.2.1.10).

use std::mem::discriminant;

use crate::Certificate;
use crate::asn1::oid;
use crate::x509::extensions::GeneralName;

/// Whether every name of `certificate` satisfies the constraints of `authority`. A constraint of a
/// form that is not implemented fails each name of that form.
pub fn satisfies_name_constraints(certificate: &Certificate, authority: &Certificate) -> bool {
    let permitted = &authority.extensions().permitted_subtrees;
    let excluded = &authority.extensions().excluded_subtrees;
    if permitted.is_empty() && excluded.is_empty() {
        return true;
    }
    list_names(certificate).iter().all(|name| {
        let mut permitted = permitted.iter().filter(|base| has_same_form(name, base)).peekable();
        let mut excluded = excluded.iter().filter(|base| has_same_form(name, base));
        (permitted.peek().is_none() || permitted.any(|base| is_within(name, base) == Some(true)))
            && excluded.all(|base| is_within(name, base) == Some(false))
    })
}

fn list_names(certificate: &Certificate) -> Vec<GeneralName> {
    let subject = certificate.subject();
    let mut names = certificate.extensions().alternative_names.clone();
    if !subject.is_empty() {
        names.push(GeneralName::Directory(subject.clone()));
    }
    let addresses = subject.list_attributes(oid::EMAIL_ADDRESS);
    names.extend(addresses.map(|address| GeneralName::Email(address.to_ascii_lowercase())));
    names
}

fn has_same_form(name: &GeneralName, base: &GeneralName) -> bool {
    match (name, base) {
        (GeneralName::Other { tag, .. }, GeneralName::Other { tag: base_tag, .. }) => {
            tag == base_tag
        }
        _ => discriminant(name) == discriminant(base),
    }
}

/// Returns `None` for a form that is not implemented.
fn is_within(name: &GeneralName, base: &GeneralName) -> Option<bool> {
    match (name, base) {
        (GeneralName::Directory(name), GeneralName::Directory(base)) => Some(name.is_within(base)),
        (GeneralName::Dns(name), GeneralName::Dns(base)) => {
            let is_label_boundary =
                |prefix: &str| prefix.is_empty() || prefix.ends_with('.') || base.starts_with('.');
            Some(base.is_empty() || name.strip_suffix(base).is_some_and(is_label_boundary))
        }
        (GeneralName::Email(address), GeneralName::Email(base)) => {
            let (_, host) = address.rsplit_once('@')?;
            Some(address == base || host == base || base.starts_with('.') && host.ends_with(base))
        }
        _ => None,
    }
}
