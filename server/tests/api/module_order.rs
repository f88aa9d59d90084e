//! Imports between the server's top-level modules go one way.

use std::fs;
use std::path::{Path, PathBuf};

const SOURCE_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/src");

/// The modules, from the highest layer to the lowest. A module imports only from lower layers.
const LAYERS: &[&[&str]] = &[
    &["cli"],
    &["server"],
    &["http", "jobs"],
    &["services"],
    &["db"],
    &["domain", "messaging", "pdf_process", "storage"],
    &["config", "cpu_pool"],
    &["error"],
    &["localization"],
    &[
        "allocator",
        "clock",
        "jsonb",
        "keyring",
        "logging",
        "loopback",
        "random",
        "schema",
        "text_enum",
    ],
];

fn get_layer_index(module: &str) -> usize {
    let index = LAYERS.iter().position(|layer| layer.contains(&module));
    index.unwrap_or_else(|| panic!("module `{module}` is missing from LAYERS"))
}

fn list_files(path: &Path) -> Vec<PathBuf> {
    if path.is_file() {
        return vec![path.to_owned()];
    }
    fs::read_dir(path).unwrap().flat_map(|entry| list_files(&entry.unwrap().path())).collect()
}

/// Returns the first segment of each `crate::` path in `source`.
fn list_imported_modules(source: &str) -> impl Iterator<Item = &str> {
    let is_delimiter = |character: char| !character.is_alphanumeric() && character != '_';
    source.split("crate::").skip(1).filter_map(move |path| path.split(is_delimiter).next())
}

#[test]
fn modules_import_only_from_lower_layers() {
    let mut violations = Vec::new();

    for file in list_files(Path::new(SOURCE_DIRECTORY)) {
        let relative_path = file.strip_prefix(SOURCE_DIRECTORY).unwrap().with_extension("");
        let module = relative_path.iter().next().unwrap().to_str().unwrap();
        if matches!(module, "lib" | "main") {
            continue;
        }
        for imported in list_imported_modules(&fs::read_to_string(&file).unwrap()) {
            if imported != module && get_layer_index(imported) <= get_layer_index(module) {
                violations.push(format!("{} imports crate::{imported}", file.display()));
            }
        }
    }

    assert_eq!(violations, Vec::<String>::new());
}
