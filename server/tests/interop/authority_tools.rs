//! Runs outside programs on files in a test server's data directory.

use absah_pki::Certificate;
use tokio::process::Command;

use crate::support::TestApp;
use crate::support::authority::read_output;

pub fn build_tool_command(app: &TestApp, command_line: &str) -> Command {
    let mut words = command_line.split_whitespace();
    let mut command = Command::new(words.next().unwrap());
    command.args(words).current_dir(&app.data_directory).env("no_proxy", "127.0.0.1");
    command
}

/// Returns the standard output of a program that succeeded, or all the output of one that failed.
pub async fn run_tool(app: &TestApp, command_line: &str) -> Result<String, String> {
    let output = build_tool_command(app, command_line).output().await;
    read_output(output.unwrap_or_else(|error| panic!("cannot run `{command_line}`: {error}")))
}

/// Writes `root.pem`, `issuer.pem`, their current CRLs as `root.crl` and `issuer.crl`, and
/// `certificate` as `signer.pem`.
pub async fn write_chain(app: &TestApp, certificate: &Certificate) {
    app.write_file("signer.pem", certificate.to_pem());
    for (name, authority) in [
        ("root", app.fetch_root_certificate().await),
        ("issuer", app.get_issuer_certificate().await),
    ] {
        app.write_file(&format!("{name}.pem"), authority.to_pem());
        app.write_file(&format!("{name}.crl"), app.fetch_crl(&authority).await.der());
    }
}

/// Has OpenSSL validate `certificate` strictly, with a CRL for every link of its chain.
pub async fn verify_certificate(
    app: &TestApp,
    certificate: &Certificate,
) -> Result<String, String> {
    write_chain(app, certificate).await;
    let trust = "-no-CApath -no-CAstore -CAfile root.pem -untrusted issuer.pem";
    run_tool(app, &format!("openssl verify -x509_strict -crl_check_all {trust} -CRLfile root.crl -CRLfile issuer.crl signer.pem")).await
}
