//! Outside programs. Each must be on `PATH`.

use std::fs;
use std::path::{Path, PathBuf};
use std::process::{Command, Output};

use absah_pki::ValidationData;
use absah_pki_testing::TestAuthority;
use serde::Deserialize;

/// Writes `bytes` under Cargo's directory for test output, where they stay for inspection.
pub fn write_output_file(name: &str, bytes: &[u8]) -> PathBuf {
    let path = Path::new(env!("CARGO_TARGET_TMPDIR")).join("pades").join(name);
    fs::create_dir_all(path.parent().unwrap()).unwrap();
    fs::write(&path, bytes).unwrap();
    path
}

pub fn run_command(command: &mut Command) -> Output {
    command.output().unwrap_or_else(|error| panic!("{command:?} did not start: {error}"))
}

/// Returns the standard output of `command`, which must succeed.
pub fn read_output(command: &mut Command) -> Vec<u8> {
    let output = run_command(command);
    assert!(output.status.success(), "{command:?}: {}", String::from_utf8_lossy(&output.stderr));
    output.stdout
}

/// Returns the text of the PDF at `path`, with each run of whitespace as one space.
pub fn extract_text(path: &Path) -> String {
    let output = read_output(Command::new("pdftotext").arg("-raw").arg(path).arg("-"));
    String::from_utf8(output).unwrap().split_whitespace().collect::<Vec<_>>().join(" ")
}

/// Returns what Poppler objects to while it interprets the content of every page.
pub fn collect_syntax_errors(path: &Path) -> String {
    String::from_utf8_lossy(&run_command(Command::new("pdftotext").arg(path).arg("-")).stderr)
        .into()
}

/// Counts the signatures that pdfsig finds intact. It does not verify document timestamps.
pub fn count_valid_pdfsig_signatures(path: &Path) -> usize {
    let output = run_command(Command::new("pdfsig").args(["-no-ocsp", "-nocert"]).arg(path));
    String::from_utf8_lossy(&output.stdout).matches("Signature is Valid.").count()
}

/// Returns the number of warnings of `qpdf --check`, which must find no error.
pub fn count_qpdf_warnings(path: &Path) -> usize {
    let output = run_command(Command::new("qpdf").arg("--check").arg(path));
    let messages = String::from_utf8_lossy(&output.stderr);
    assert!(matches!(output.status.code(), Some(0 | 3)), "{path:?}: {messages}");
    messages.matches("WARNING").count()
}

#[derive(Debug, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct PyhankoResult {
    pub field_name: String,
    pub is_intact: bool,
    /// The signer and the timestamp chain to the test root, with revocation data.
    pub is_trusted: bool,
    pub suspicious_modification: Option<String>,
    pub is_within_permissions: bool,
}

impl PyhankoResult {
    pub fn is_passed(&self) -> bool {
        self.is_intact
            && self.is_trusted
            && self.suspicious_modification.is_none()
            && self.is_within_permissions
    }
}

/// `validate_with_pyhanko.py` describes the modes.
pub enum PyhankoMode {
    SigningTime,
    /// With the revocation data that a validator would fetch now.
    LongTerm(ValidationData),
}

/// Returns, for each of `paths`, the results of its signatures.
pub fn validate_with_pyhanko(paths: &[&Path], mode: PyhankoMode) -> Vec<Vec<PyhankoResult>> {
    let (mode, current_data) = match mode {
        PyhankoMode::SigningTime => ("signing-time", ValidationData::default()),
        PyhankoMode::LongTerm(current_data) => ("long-term", current_data),
    };
    let format_options = |name: &str, items: &[Vec<u8>]| -> Vec<String> {
        items.iter().map(|item| format!("--{name}={}", hex::encode(item))).collect()
    };
    let root_file = tempfile::NamedTempFile::new().unwrap();
    fs::write(&root_file, TestAuthority::get_shared().root_certificate().to_pem()).unwrap();
    let script = concat!(env!("CARGO_MANIFEST_DIR"), "/tests/interop/validate_with_pyhanko.py");
    let output = read_output(
        Command::new("python3")
            .arg(script)
            .args(format_options("ocsp-response", &current_data.ocsp_responses))
            .args(format_options("crl", &current_data.crls))
            .arg(mode)
            .arg(root_file.path())
            .args(paths),
    );
    let results = serde_json::Deserializer::from_slice(&output).into_iter();
    let results: Vec<_> = results.map(Result::unwrap).collect();
    assert_eq!(results.len(), paths.len());
    results
}
