use std::path::Path;

use aws_lc_rs::digest::{SHA256, digest};

use crate::{error::ModelError, report::ModelHashes};

/// A file in the model directory. Its hash is pinned, because the code names its tensors by index
/// and the thresholds were chosen for its weights.
pub struct ModelFile {
    pub path: &'static str,
    pub sha256: &'static str,
}

impl ModelFile {
    /// Reads the file from `model_directory`. Fails if it is missing or has another hash.
    pub fn read(&self, model_directory: &Path) -> Result<Vec<u8>, ModelError> {
        let path = model_directory.join(self.path);
        let bytes = std::fs::read(&path)
            .map_err(|source| ModelError::Read { path: path.clone(), source })?;
        let actual = hex::encode(digest(&SHA256, &bytes));
        if actual != self.sha256 {
            return Err(ModelError::HashMismatch { path, actual, expected: self.sha256 });
        }
        Ok(bytes)
    }
}

pub fn collect_model_hashes(files: &[ModelFile]) -> ModelHashes {
    files.iter().map(|file| (file.path.to_owned(), file.sha256.to_owned())).collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    const EMPTY_FILE: ModelFile = ModelFile {
        path: "model.bin",
        sha256: "e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855",
    };

    #[test]
    fn refuses_file_with_another_hash() {
        let directory = tempfile::tempdir().unwrap();
        std::fs::write(directory.path().join(EMPTY_FILE.path), "other weights").unwrap();

        let result = EMPTY_FILE.read(directory.path());

        assert!(matches!(result, Err(ModelError::HashMismatch { .. })));
    }

    #[test]
    fn error_names_the_missing_file() {
        let directory = tempfile::tempdir().unwrap();

        let error = EMPTY_FILE.read(directory.path()).unwrap_err();

        assert!(error.to_string().contains("model.bin"));
    }
}
