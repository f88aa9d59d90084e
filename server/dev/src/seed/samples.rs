//! The sample documents: at least one in every state, as the first test login sees them.

use absah_server::domain::workflow::{RecipientRole, Sequence};

use super::articles::{Article, CONFIDENTIALITY, LEASE, SERVICES};
use super::{BUDI, DEWI, SITI, SUKARNI, TestLogin, WAYAN};

use RecipientRole::{Reviewer, Signer};
use Step::{Approve, Cancel, Decline, Expire, Open, Return, Send, Sign};

pub enum Step {
    Send,
    Open(TestLogin),
    Sign(TestLogin),
    Approve(TestLogin),
    Return(TestLogin, &'static str),
    Decline(TestLogin, &'static str),
    Cancel(&'static str),
    /// Lets the deadline pass.
    Expire,
}

pub struct Sample {
    pub title: &'static str,
    pub heading: &'static str,
    pub articles: &'static [Article],
    pub sender: TestLogin,
    pub is_from_organisation: bool,
    pub sequence: Sequence,
    pub recipients: &'static [(TestLogin, RecipientRole)],
    pub deadline_day_count: Option<i64>,
    pub steps: &'static [Step],
}

const DEFAULT: Sample = Sample {
    title: "",
    heading: "Perjanjian Kerja Sama",
    articles: SERVICES,
    sender: SITI,
    is_from_organisation: false,
    sequence: Sequence::Serial,
    recipients: &[],
    deadline_day_count: None,
    steps: &[],
};

/// Oldest first.
pub const SAMPLES: &[Sample] = &[
    Sample {
        title: "Penawaran Jasa Katering",
        recipients: &[(DEWI, Signer)],
        deadline_day_count: Some(1),
        steps: &[Send, Expire],
        ..DEFAULT
    },
    Sample {
        title: "Kontrak Renovasi Dapur",
        heading: "Perjanjian Pemborongan",
        recipients: &[(SITI, Signer), (WAYAN, Signer)],
        steps: &[Send, Sign(SITI), Open(WAYAN), Sign(WAYAN)],
        ..DEFAULT
    },
    Sample {
        title: "Kerja Sama Pemasok Biji Kopi",
        is_from_organisation: true,
        recipients: &[(BUDI, Reviewer), (SITI, Signer), (DEWI, Signer)],
        steps: &[Send, Open(BUDI), Approve(BUDI), Sign(SITI), Open(DEWI), Sign(DEWI)],
        ..DEFAULT
    },
    Sample {
        title: "Sewa Gudang Cimahi",
        heading: "Perjanjian Sewa Menyewa",
        articles: LEASE,
        recipients: &[(BUDI, Signer), (SITI, Signer)],
        steps: &[Send, Open(BUDI), Decline(BUDI, "Harga sewa belum sesuai kesepakatan terakhir.")],
        ..DEFAULT
    },
    Sample {
        title: "Perjanjian Jasa Fotografi",
        recipients: &[(SITI, Signer), (WAYAN, Signer)],
        steps: &[Send, Cancel("Acara ditunda sampai bulan depan.")],
        ..DEFAULT
    },
    Sample {
        title: "Adendum Kontrak Distribusi",
        heading: "Adendum Perjanjian",
        recipients: &[(WAYAN, Reviewer), (SITI, Signer), (BUDI, Signer)],
        steps: &[Send, Open(WAYAN), Return(WAYAN, "Jangka waktu di Pasal 3 seharusnya 120 hari.")],
        ..DEFAULT
    },
    Sample {
        title: "Perjanjian Kerja Paruh Waktu",
        heading: "Perjanjian Kerja",
        recipients: &[(SITI, Signer), (SUKARNI, Signer)],
        steps: &[Send, Sign(SITI)],
        ..DEFAULT
    },
    Sample {
        title: "Kontrak Desain Kemasan",
        sequence: Sequence::Parallel,
        recipients: &[(SITI, Signer), (BUDI, Signer), (DEWI, Signer)],
        steps: &[Send, Sign(SITI), Open(DEWI), Sign(DEWI), Open(BUDI)],
        ..DEFAULT
    },
    Sample {
        title: "Kontrak Perawatan Mesin Espreso",
        sender: BUDI,
        is_from_organisation: true,
        recipients: &[(SITI, Signer), (WAYAN, Signer)],
        steps: &[Send],
        ..DEFAULT
    },
    Sample {
        title: "Sewa Kios Pasar Minggu",
        heading: "Perjanjian Sewa Menyewa",
        articles: LEASE,
        recipients: &[(SITI, Signer), (DEWI, Signer)],
        ..DEFAULT
    },
    Sample {
        title: "Proposal Kemitraan Toko Daring",
        sender: DEWI,
        recipients: &[(SITI, Reviewer), (DEWI, Signer), (BUDI, Signer)],
        steps: &[Send],
        ..DEFAULT
    },
    Sample {
        title: "Perjanjian Kerahasiaan",
        heading: "Perjanjian Kerahasiaan",
        articles: CONFIDENTIALITY,
        sender: WAYAN,
        sequence: Sequence::Parallel,
        recipients: &[(WAYAN, Signer), (SITI, Signer)],
        deadline_day_count: Some(30),
        steps: &[Send, Sign(WAYAN)],
        ..DEFAULT
    },
    Sample {
        title: "Perjanjian Sewa Ruko",
        heading: "Perjanjian Sewa Menyewa",
        articles: LEASE,
        sender: BUDI,
        recipients: &[(WAYAN, Reviewer), (BUDI, Signer), (SITI, Signer)],
        steps: &[Send, Open(WAYAN), Approve(WAYAN), Sign(BUDI)],
        ..DEFAULT
    },
];
