//! The network's architecture, which the weight files do not describe.

use super::weights::Weights;
use crate::{
    error::ModelError,
    inference::onnx::{Attribute, GraphBuilder, ValueId},
};

const STEM_LAYER: &str = "conv32_down";
const STEM_POOL_SIZE: i64 = 3;
const SHORTCUT_POOL_SIZE: i64 = 2;
const PROJECTION_WEIGHT: &str = "fc";
const HWIO_TO_OIHW: [i64; 4] = [3, 2, 0, 1];

enum Block {
    /// Keeps the size and the channel count.
    Identity,
    /// Halves the size. At an even input size the unpadded convolution yields one row and column
    /// fewer than the pooled shortcut, and `size_deficit` restores them.
    Downsampling { added_channel_count: i64, size_deficit: i64 },
}

/// The feature map's side is 35 after the stem, then 17, 8, 4 and 2.
const BLOCKS: [(&str, Block); 14] = [
    ("conv32_1", Block::Identity),
    ("conv32_2", Block::Identity),
    ("conv32_3", Block::Identity),
    ("conv64_down", Block::Downsampling { added_channel_count: 32, size_deficit: 0 }),
    ("conv64_1", Block::Identity),
    ("conv64_2", Block::Identity),
    ("conv64_3", Block::Identity),
    ("conv128_down", Block::Downsampling { added_channel_count: 64, size_deficit: 0 }),
    ("conv128_1", Block::Identity),
    ("conv128_2", Block::Identity),
    ("conv256_down", Block::Downsampling { added_channel_count: 128, size_deficit: 1 }),
    ("conv256_1", Block::Identity),
    ("conv256_2", Block::Identity),
    ("conv256_down_out", Block::Downsampling { added_channel_count: 0, size_deficit: 1 }),
];

#[derive(Clone, Copy)]
enum Stride {
    One,
    Two,
}

/// Returns an ONNX model from an aligned face to its embedding.
pub fn build_resnet_model(weights: &Weights) -> Result<Vec<u8>, ModelError> {
    let mut resnet = ResnetBuilder { graph: GraphBuilder::default(), weights };
    let image = resnet.graph.add_input();
    let stem = resnet.add_convolution(image, STEM_LAYER, Stride::Two)?;
    let stem = resnet.add_relu(stem);
    let mut features = resnet.add_pool("MaxPool", stem, STEM_POOL_SIZE);
    for (name, block) in &BLOCKS {
        features = resnet.add_block(features, name, block)?;
    }

    let mut graph = resnet.graph;
    let pooled = graph.add_operator("GlobalAveragePool", &[features], vec![]);
    let flattened = graph.add_operator("Flatten", &[pooled], vec![]);
    let projection = weights.get(PROJECTION_WEIGHT)?;
    let projection = graph.add_float_constant(&projection.shape, &projection.values);
    let embedding = graph.add_operator("MatMul", &[flattened, projection], vec![]);
    Ok(graph.encode_model(&[embedding]))
}

struct ResnetBuilder<'a> {
    graph: GraphBuilder,
    weights: &'a Weights,
}

impl ResnetBuilder<'_> {
    fn add_block(
        &mut self,
        input: ValueId,
        name: &str,
        block: &Block,
    ) -> Result<ValueId, ModelError> {
        let summands = match *block {
            Block::Identity => [self.add_residual(input, name, Stride::One)?, input],
            Block::Downsampling { added_channel_count, size_deficit } => {
                let residual = self.add_residual(input, name, Stride::Two)?;
                let shortcut = self.add_pool("AveragePool", input, SHORTCUT_POOL_SIZE);
                [
                    self.graph
                        .add_padding(residual, &[0, 0, 0, 0, 0, 0, size_deficit, size_deficit]),
                    self.graph.add_padding(shortcut, &[0, 0, 0, 0, 0, added_channel_count, 0, 0]),
                ]
            }
        };
        let sum = self.graph.add_operator("Add", &summands, vec![]);
        Ok(self.add_relu(sum))
    }

    fn add_residual(
        &mut self,
        input: ValueId,
        name: &str,
        stride: Stride,
    ) -> Result<ValueId, ModelError> {
        let hidden = self.add_convolution(input, &format!("{name}/conv1"), stride)?;
        let hidden = self.add_relu(hidden);
        self.add_convolution(hidden, &format!("{name}/conv2"), Stride::One)
    }

    /// Adds a convolution, with the per-channel affine layer that follows it folded in.
    fn add_convolution(
        &mut self,
        input: ValueId,
        layer: &str,
        stride: Stride,
    ) -> Result<ValueId, ModelError> {
        let filters = self.weights.get(&format!("{layer}/conv/filters"))?;
        let biases = self.weights.get(&format!("{layer}/conv/bias"))?;
        let gains = &self.weights.get(&format!("{layer}/scale/weights"))?.values;
        let offsets = &self.weights.get(&format!("{layer}/scale/biases"))?.values;

        // The output channel is the last axis of both the filters and the biases.
        let apply_gains = |values: &[f32]| -> Vec<f32> {
            values.iter().zip(gains.iter().cycle()).map(|(value, gain)| value * gain).collect()
        };
        let mut bias_values = apply_gains(&biases.values);
        for (bias, offset) in bias_values.iter_mut().zip(offsets) {
            *bias += offset;
        }
        let kernel = self.graph.add_float_constant(&filters.shape, &apply_gains(&filters.values));
        let kernel = self.graph.add_transpose(kernel, &HWIO_TO_OIHW);
        let bias = self.graph.add_float_constant(&biases.shape, &bias_values);

        let (step, padding) = match stride {
            Stride::One => (1, 1),
            Stride::Two => (2, 0),
        };
        let attributes = vec![
            ("kernel_shape", Attribute::Integers(filters.shape[..2].to_vec())),
            ("strides", Attribute::Integers(vec![step; 2])),
            ("pads", Attribute::Integers(vec![padding; 4])),
        ];
        Ok(self.graph.add_operator("Conv", &[input, kernel, bias], attributes))
    }

    fn add_pool(&mut self, operator_type: &str, input: ValueId, size: i64) -> ValueId {
        let attributes = vec![
            ("kernel_shape", Attribute::Integers(vec![size; 2])),
            ("strides", Attribute::Integers(vec![2; 2])),
        ];
        self.graph.add_operator(operator_type, &[input], attributes)
    }

    fn add_relu(&mut self, input: ValueId) -> ValueId {
        self.graph.add_operator("Relu", &[input], vec![])
    }
}
