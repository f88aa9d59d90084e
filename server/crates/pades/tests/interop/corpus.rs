//! The reference PDFs from other software.

use std::fs;
use std::path::PathBuf;

use serde_json::Value;

pub struct CorpusFile {
    pub name: String,
    pub path: PathBuf,
    pub bytes: Vec<u8>,
    /// The file's entry in `manifest.json`.
    pub manifest: Value,
}

/// Reads the files of `corpus_name`, which is `signed` or `unsigned`.
pub fn read_corpus(corpus_name: &str) -> Vec<CorpusFile> {
    let reference_directory = std::env::var_os("ABSAH_REFERENCE_DIRECTORY")
        .expect("ABSAH_REFERENCE_DIRECTORY must name the directory of reference files");
    let directory = PathBuf::from(reference_directory).join("corpus").join(corpus_name);
    let manifest: Value =
        serde_json::from_slice(&fs::read(directory.join("manifest.json")).unwrap()).unwrap();
    let entries = manifest["files"].as_array().unwrap();
    assert!(!entries.is_empty(), "{directory:?} lists no files");
    let read_file = |entry: &Value| {
        let name = entry["file"].as_str().unwrap().to_owned();
        let path = directory.join(&name);
        CorpusFile { name, bytes: fs::read(&path).unwrap(), path, manifest: entry.clone() }
    };
    entries.iter().map(read_file).collect()
}
