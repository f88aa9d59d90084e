//! Reads the TensorFlow.js weight format: a JSON manifest, and its tensors concatenated in a file.

use std::collections::HashMap;

use serde::Deserialize;

use crate::error::ModelError;

#[derive(Deserialize)]
struct WeightGroup {
    weights: Vec<ManifestEntry>,
}

#[derive(Deserialize)]
struct ManifestEntry {
    name: String,
    shape: Vec<i64>,
    quantization: Option<Quantization>,
}

/// A quantized tensor stores each value as one byte: `(value - min) / scale`.
#[derive(Deserialize)]
struct Quantization {
    scale: f32,
    min: f32,
}

pub struct Weight {
    pub shape: Vec<i64>,
    pub values: Vec<f32>,
}

pub struct Weights(HashMap<String, Weight>);

impl Weights {
    pub fn parse(manifest: &[u8], mut data: &[u8]) -> Result<Self, ModelError> {
        let groups: Vec<WeightGroup> = serde_json::from_slice(manifest)
            .map_err(|error| ModelError::Conversion(format!("invalid weight manifest: {error}")))?;
        let mut weights = HashMap::new();
        for entry in groups.into_iter().flat_map(|group| group.weights) {
            let value_count = entry.shape.iter().product::<i64>() as usize;
            let value_size = if entry.quantization.is_some() { 1 } else { size_of::<f32>() };
            let bytes = data.split_off(..value_count * value_size).ok_or_else(|| {
                ModelError::Conversion(format!("the weight file ends within {}", entry.name))
            })?;
            let values = match entry.quantization {
                Some(Quantization { scale, min }) => {
                    bytes.iter().map(|&byte| min + scale * f32::from(byte)).collect()
                }
                None => bytes.as_chunks().0.iter().map(|&word| f32::from_le_bytes(word)).collect(),
            };
            weights.insert(entry.name, Weight { shape: entry.shape, values });
        }
        Ok(Self(weights))
    }

    pub fn get(&self, name: &str) -> Result<&Weight, ModelError> {
        self.0.get(name).ok_or_else(|| ModelError::Conversion(format!("weight {name} is missing")))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const MANIFEST: &[u8] = br#"[{"weights": [
        {"name": "quantized", "shape": [2], "quantization": {"scale": 0.5, "min": -1}},
        {"name": "plain", "shape": [1]}
    ]}]"#;

    #[test]
    fn reads_quantized_and_plain_tensors_in_sequence() {
        let data = [&[0, 4][..], &2.5_f32.to_le_bytes()].concat();

        let weights = Weights::parse(MANIFEST, &data).unwrap();

        assert_eq!(weights.get("quantized").unwrap().values, [-1.0, 1.0]);
        assert_eq!(weights.get("plain").unwrap().values, [2.5]);
    }

    #[test]
    fn refuses_truncated_data() {
        assert!(matches!(Weights::parse(MANIFEST, &[0, 4, 0]), Err(ModelError::Conversion(_))));
    }
}
