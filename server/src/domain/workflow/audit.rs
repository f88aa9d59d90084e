//! The hash chain over a document's audit events.

use std::net::IpAddr;

use aws_lc_rs::digest::{SHA256, digest};
use chrono::{DateTime, Utc};
use ipnet::IpNet;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{AuditAction, AuditEntry, AuditEventRow, AuditEvidence, AuditOriginRow, DocumentRow};
use crate::random::generate_token;

/// Both identify a provider, and no household.
const DISCLOSED_IPV4_PREFIX_LENGTH: u8 = 24;
const DISCLOSED_IPV6_PREFIX_LENGTH: u8 = 32;

/// An audit event that is not yet part of the chain.
#[derive(Clone, Debug)]
pub struct AuditRecord {
    pub run_number: i32,
    pub action: AuditAction,
    pub actor_id: Option<Uuid>,
    pub actor_name: Option<String>,
    /// Whether the request's origin is the actor's, and so belongs to this event.
    pub is_requested_by_actor: bool,
    pub note: Option<String>,
    pub evidence: AuditEvidence,
}

/// Where a request came from.
#[derive(Clone, Copy, Debug, Default)]
pub struct RequestOrigin {
    pub ip_address: Option<IpAddr>,
    /// Latitude and longitude in degrees, as the device reported them.
    pub coordinates: Option<(f64, f64)>,
}

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum ChainError {
    #[error("event {0} does not match its hash, or does not follow the event before it")]
    EventChanged(i32),
    #[error("the IP address or coordinates of event {0} do not match origin_hash")]
    OriginChanged(i32),
    #[error(
        "the chain has {actual_count} events and does not end at the recorded head of {expected_count}"
    )]
    HeadMismatch { expected_count: i32, actual_count: usize },
}

impl AuditEntry {
    /// Unless `viewer_id` is the event's actor, removes its coordinates and reduces its IP address
    /// to a network. The result no longer matches `origin_hash`.
    pub fn redact_origin(&mut self, viewer_id: Uuid) {
        if let Some(origin) = self.origin.as_mut().filter(|origin| origin.actor_id != viewer_id) {
            origin.ip_address = origin.ip_address.as_deref().and_then(format_network);
            (origin.latitude, origin.longitude) = (None, None);
        }
    }
}

/// Returns the network that contains `ip_address`, in CIDR notation.
fn format_network(ip_address: &str) -> Option<String> {
    let address: IpAddr = ip_address.parse().ok()?;
    let prefix_length =
        if address.is_ipv4() { DISCLOSED_IPV4_PREFIX_LENGTH } else { DISCLOSED_IPV6_PREFIX_LENGTH };
    Some(IpNet::new(address, prefix_length).ok()?.trunc().to_string())
}

/// Chains `records` to the head of `document`, advances that head, and returns the new entries.
pub fn append_audit_events(
    document: &mut DocumentRow,
    records: Vec<AuditRecord>,
    origin: RequestOrigin,
    now: DateTime<Utc>,
) -> Vec<AuditEntry> {
    let append_record = |record: AuditRecord| {
        let id = Uuid::new_v4();
        let has_origin = origin.ip_address.is_some() || origin.coordinates.is_some();
        let origin_actor_id =
            record.actor_id.filter(|_| record.is_requested_by_actor && has_origin);
        let origin = origin_actor_id.map(|actor_id| AuditOriginRow {
            event_id: id,
            actor_id,
            salt: generate_token(),
            ip_address: origin.ip_address.map(|address| address.to_string()),
            latitude: origin.coordinates.map(|(latitude, _)| latitude),
            longitude: origin.coordinates.map(|(_, longitude)| longitude),
        });
        let mut event = AuditEventRow {
            id,
            document_id: document.id,
            event_number: document.audit_event_count + 1,
            run_number: record.run_number,
            action: record.action,
            actor_id: record.actor_id,
            actor_name: record.actor_name,
            occurred_at: now,
            note: record.note,
            evidence: record.evidence,
            origin_hash: origin.as_ref().map(compute_origin_hash),
            hash: String::new(),
        };
        event.hash = compute_event_hash(&document.audit_head_hash, &event);
        document.audit_event_count = event.event_number;
        document.audit_head_hash.clone_from(&event.hash);
        AuditEntry { event, origin }
    };
    records.into_iter().map(append_record).collect()
}

/// Checks `entries`, oldest first, against each other and the head that `document` records. An
/// erased origin is not an error.
pub fn verify_audit_chain(
    document: &DocumentRow,
    entries: &[AuditEntry],
) -> Result<(), ChainError> {
    let mut previous_hash = "";
    for AuditEntry { event, origin } in entries {
        if event.hash != compute_event_hash(previous_hash, event) {
            return Err(ChainError::EventChanged(event.event_number));
        }
        if origin.is_some() && origin.as_ref().map(compute_origin_hash) != event.origin_hash {
            return Err(ChainError::OriginChanged(event.event_number));
        }
        previous_hash = &event.hash;
    }
    if previous_hash != document.audit_head_hash {
        return Err(ChainError::HeadMismatch {
            expected_count: document.audit_event_count,
            actual_count: entries.len(),
        });
    }
    Ok(())
}

/// The hashed array is a stored format: changing it invalidates every existing chain.
fn compute_event_hash(previous_hash: &str, event: &AuditEventRow) -> String {
    let evidence = &event.evidence;
    hash_json(&json!([
        previous_hash,
        event.id,
        event.document_id,
        event.event_number,
        event.run_number,
        event.action,
        event.actor_id,
        event.actor_name,
        event.occurred_at.timestamp_micros(),
        event.note,
        evidence.recipient_id,
        evidence.certificate_serial,
        evidence.uploaded_sha256,
        evidence.base_sha256,
        evidence.revision_sha256,
        event.origin_hash,
    ]))
}

fn compute_origin_hash(origin: &AuditOriginRow) -> String {
    hash_json(&json!([origin.salt, origin.ip_address, origin.latitude, origin.longitude]))
}

fn hash_json(value: &Value) -> String {
    hex::encode(digest(&SHA256, value.to_string().as_bytes()))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_chain() -> (DocumentRow, Vec<AuditEntry>) {
        let now = DateTime::UNIX_EPOCH;
        let mut document = DocumentRow {
            id: Uuid::new_v4(),
            account_id: Uuid::new_v4(),
            sender_id: Uuid::new_v4(),
            sender_name: "Budi".into(),
            organisation_name: None,
            draft_id: None,
            audit_event_count: 0,
            audit_head_hash: String::new(),
            created_at: now,
            updated_at: now,
        };
        let create_record = |action| AuditRecord {
            run_number: 1,
            action,
            actor_id: Some(Uuid::nil()),
            actor_name: Some("Budi".into()),
            is_requested_by_actor: true,
            note: None,
            evidence: AuditEvidence::default(),
        };
        let records = [AuditAction::Created, AuditAction::Sent, AuditAction::Signed];
        let origin = RequestOrigin {
            ip_address: "192.0.2.1".parse().ok(),
            coordinates: Some((-6.2, 106.8)),
        };
        let entries =
            append_audit_events(&mut document, records.map(create_record).into(), origin, now);
        (document, entries)
    }

    #[test]
    fn reduces_an_ipv6_address_to_its_network() {
        assert_eq!(format_network("2001:db8:12:34::1").as_deref(), Some("2001:db8::/32"));
    }

    #[test]
    fn accepts_a_chain_whose_origins_were_erased() {
        let (document, mut entries) = create_chain();

        entries.iter_mut().for_each(|entry| entry.origin = None);

        assert_eq!(verify_audit_chain(&document, &entries), Ok(()));
    }

    #[test]
    fn detects_a_changed_event() {
        let (document, mut entries) = create_chain();

        entries[1].event.actor_name = Some("Siti".into());

        assert_eq!(verify_audit_chain(&document, &entries), Err(ChainError::EventChanged(2)));
    }

    #[test]
    fn detects_changed_coordinates() {
        let (document, mut entries) = create_chain();

        entries[2].origin.as_mut().unwrap().latitude = Some(1.3);

        assert_eq!(verify_audit_chain(&document, &entries), Err(ChainError::OriginChanged(3)));
    }

    #[test]
    fn detects_a_removed_event() {
        let (document, mut entries) = create_chain();

        entries.remove(1);

        assert_eq!(verify_audit_chain(&document, &entries), Err(ChainError::EventChanged(3)));
    }

    #[test]
    fn detects_a_truncated_chain() {
        let (document, mut entries) = create_chain();

        entries.pop();

        let expected = ChainError::HeadMismatch { expected_count: 3, actual_count: 2 };
        assert_eq!(verify_audit_chain(&document, &entries), Err(expected));
    }
}
