use rten::Model;
use rten_tensor::Tensor;

use crate::error::{InferenceError, ModelError};

/// A neural network whose inputs and outputs are all `f32` tensors.
pub struct Network(Model);

impl Network {
    pub fn load_onnx(bytes: Vec<u8>) -> Result<Self, ModelError> {
        Ok(Self(Model::load(bytes)?))
    }

    /// Runs the network. `inputs` and the result are in the order that the model declares.
    pub fn run<const OUTPUT_COUNT: usize>(
        &self,
        inputs: impl IntoIterator<Item = Tensor<f32>>,
    ) -> Result<[Tensor<f32>; OUTPUT_COUNT], InferenceError> {
        let inputs = self
            .0
            .input_ids()
            .iter()
            .zip(inputs)
            .map(|(&id, tensor)| (id, tensor.into()))
            .collect();
        let values = self
            .0
            .run(inputs, self.0.output_ids(), None)
            .map_err(|error| InferenceError(error.to_string()))?;
        let tensors: Vec<Tensor<f32>> =
            values.into_iter().filter_map(|value| value.into_tensor()).collect();
        tensors.try_into().map_err(|tensors: Vec<_>| {
            InferenceError(format!("got {} f32 outputs, expected {OUTPUT_COUNT}", tensors.len()))
        })
    }
}

/// Converts a logit to a probability.
pub fn compute_sigmoid(logit: f32) -> f32 {
    1.0 / (1.0 + (-logit).exp())
}
