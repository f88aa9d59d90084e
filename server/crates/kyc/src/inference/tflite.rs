//! Converts the operators that the MediaPipe models use from TFLite (NHWC) to ONNX (NCHW).

use std::collections::HashMap;

use half::f16;

use super::{
    flatbuffer::{Table, decode_integers},
    onnx::{Attribute, GraphBuilder, ValueId},
};
use crate::error::ModelError;

/// Field positions in TFLite's `schema.fbs`.
mod field {
    pub const MODEL_OPERATOR_CODES: usize = 1;
    pub const MODEL_SUBGRAPHS: usize = 2;
    pub const MODEL_BUFFERS: usize = 4;
    pub const SUBGRAPH_TENSORS: usize = 0;
    pub const SUBGRAPH_OPERATORS: usize = 3;
    pub const TENSOR_SHAPE: usize = 0;
    pub const TENSOR_BUFFER: usize = 2;
    pub const BUFFER_DATA: usize = 0;
    pub const OPERATOR_CODE_BUILTIN: usize = 0;
    pub const OPERATOR_CODE_INDEX: usize = 0;
    pub const OPERATOR_INPUTS: usize = 1;
    pub const OPERATOR_OUTPUTS: usize = 2;
    pub const OPERATOR_OPTIONS: usize = 4;
    pub const WINDOW_PADDING: usize = 0;
    pub const WINDOW_STRIDE_WIDTH: usize = 1;
    pub const WINDOW_STRIDE_HEIGHT: usize = 2;
    pub const POOL_FILTER_WIDTH: usize = 3;
    pub const POOL_FILTER_HEIGHT: usize = 4;
    pub const ARITHMETIC_ACTIVATION: usize = 0;
    pub const CONVOLUTION_ACTIVATION: usize = 3;
    pub const DEPTHWISE_ACTIVATION: usize = 4;
    pub const POOL_ACTIVATION: usize = 5;
}

/// Values of `BuiltinOperator` in `schema.fbs`.
mod opcode {
    pub const ADD: u8 = 0;
    pub const CONV_2D: u8 = 3;
    pub const DEPTHWISE_CONV_2D: u8 = 4;
    pub const DEQUANTIZE: u8 = 6;
    pub const MAX_POOL_2D: u8 = 17;
    pub const MUL: u8 = 18;
    pub const RELU: u8 = 19;
    pub const RESIZE_BILINEAR: u8 = 23;
    pub const PAD: u8 = 34;
    pub const SUB: u8 = 41;
    pub const PRELU: u8 = 54;
    pub const ABS: u8 = 101;
}

const PADDING_SAME: u8 = 0;
const ACTIVATION_NONE: u8 = 0;
/// For each NCHW axis, its position in NHWC.
const NCHW_AXES: [usize; 4] = [0, 3, 1, 2];
const OHWI_TO_OIHW: [i64; 4] = [0, 3, 1, 2];
const IHWO_TO_OIHW: [i64; 4] = [3, 0, 1, 2];
const HWC_TO_CHW: [i64; 3] = [2, 0, 1];

/// Returns an ONNX model that computes the tensors `output_indices` of a TFLite `file` from its
/// tensors `input_indices`. Operators outside that subgraph may be of any type.
pub fn convert_tflite_subgraph(
    file: &[u8],
    input_indices: &[usize],
    output_indices: &[usize],
) -> Result<Vec<u8>, ModelError> {
    let model = TfliteModel::parse(file)?;
    let mut builder = GraphBuilder::default();
    let values = input_indices.iter().map(|&index| (index, builder.add_input())).collect();
    let mut converter = Converter { model: &model, builder, values };
    let outputs: Vec<ValueId> = output_indices
        .iter()
        .map(|&index| converter.convert_tensor(index))
        .collect::<Result<_, _>>()?;
    Ok(converter.builder.encode_model(&outputs))
}

struct TfliteModel<'a> {
    tensors: Vec<TfliteTensor<'a>>,
    operators_by_output: HashMap<usize, Operator<'a>>,
}

struct TfliteTensor<'a> {
    shape: Vec<i64>,
    data: &'a [u8],
}

struct Operator<'a> {
    opcode: u8,
    inputs: Vec<usize>,
    options: Option<Table<'a>>,
}

impl<'a> TfliteModel<'a> {
    fn parse(file: &'a [u8]) -> Result<Self, ModelError> {
        let root = Table::read_root(file)?;
        let buffers = root.read_tables(field::MODEL_BUFFERS)?;
        let operator_codes = root.read_tables(field::MODEL_OPERATOR_CODES)?;
        let subgraph = root.read_tables(field::MODEL_SUBGRAPHS)?[0];

        let mut tensors = Vec::new();
        for tensor in subgraph.read_tables(field::SUBGRAPH_TENSORS)? {
            let buffer = buffers[tensor.read_integer(field::TENSOR_BUFFER)? as usize];
            tensors.push(TfliteTensor {
                shape: tensor.read_integers(field::TENSOR_SHAPE)?,
                data: buffer.read_bytes(field::BUFFER_DATA)?,
            });
        }

        let mut operators_by_output = HashMap::new();
        for table in subgraph.read_tables(field::SUBGRAPH_OPERATORS)? {
            let code = operator_codes[table.read_integer(field::OPERATOR_CODE_INDEX)? as usize];
            let inputs = table.read_integers(field::OPERATOR_INPUTS)?;
            let operator = Operator {
                opcode: code.read_byte(field::OPERATOR_CODE_BUILTIN)?,
                inputs: inputs.into_iter().map(|index| index as usize).collect(),
                options: table.read_table(field::OPERATOR_OPTIONS)?,
            };
            let output_index = table.read_integers(field::OPERATOR_OUTPUTS)?[0] as usize;
            operators_by_output.insert(output_index, operator);
        }
        Ok(Self { tensors, operators_by_output })
    }
}

impl Operator<'_> {
    fn read_byte_option(&self, field: usize) -> Result<u8, ModelError> {
        self.options.map_or(Ok(0), |options| options.read_byte(field))
    }

    fn read_integer_options(&self, fields: [usize; 2]) -> Result<Vec<i64>, ModelError> {
        let read_option = |field| self.options.map_or(Ok(0), |options| options.read_integer(field));
        fields.into_iter().map(read_option).collect()
    }

    fn has_fused_activation(&self) -> Result<bool, ModelError> {
        let activation_field = match self.opcode {
            opcode::ADD | opcode::SUB | opcode::MUL => field::ARITHMETIC_ACTIVATION,
            opcode::CONV_2D => field::CONVOLUTION_ACTIVATION,
            opcode::DEPTHWISE_CONV_2D => field::DEPTHWISE_ACTIVATION,
            opcode::MAX_POOL_2D => field::POOL_ACTIVATION,
            _ => return Ok(false),
        };
        Ok(self.read_byte_option(activation_field)? != ACTIVATION_NONE)
    }

    /// Returns the attributes that convolution and pooling share.
    fn build_window_attributes(
        &self,
        kernel_shape: Vec<i64>,
    ) -> Result<Vec<(&'static str, Attribute)>, ModelError> {
        let is_padded = self.read_byte_option(field::WINDOW_PADDING)? == PADDING_SAME;
        let strides =
            self.read_integer_options([field::WINDOW_STRIDE_HEIGHT, field::WINDOW_STRIDE_WIDTH])?;
        Ok(vec![
            ("auto_pad", Attribute::Text(if is_padded { "SAME_UPPER" } else { "VALID" })),
            ("strides", Attribute::Integers(strides)),
            ("kernel_shape", Attribute::Integers(kernel_shape)),
        ])
    }
}

struct Converter<'a> {
    model: &'a TfliteModel<'a>,
    builder: GraphBuilder,
    /// The tensors that are already converted, by index.
    values: HashMap<usize, ValueId>,
}

impl Converter<'_> {
    fn convert_tensor(&mut self, index: usize) -> Result<ValueId, ModelError> {
        if let Some(&value) = self.values.get(&index) {
            return Ok(value);
        }
        let tensor = &self.model.tensors[index];
        let value = match self.model.operators_by_output.get(&index) {
            Some(operator) => self.convert_operator(operator, &tensor.shape)?,
            None => {
                let words = tensor.data.as_chunks().0.iter();
                let values: Vec<f32> = words.map(|&word| f32::from_le_bytes(word)).collect();
                self.builder.add_float_constant(&tensor.shape, &values)
            }
        };
        self.values.insert(index, value);
        Ok(value)
    }

    fn convert_operator(
        &mut self,
        operator: &Operator,
        output_shape: &[i64],
    ) -> Result<ValueId, ModelError> {
        if operator.has_fused_activation()? {
            let message = format!("opcode {} has a fused activation", operator.opcode);
            return Err(ModelError::Conversion(message));
        }
        match operator.opcode {
            opcode::ADD => self.convert_elementwise("Add", operator),
            opcode::SUB => self.convert_elementwise("Sub", operator),
            opcode::RELU => self.convert_elementwise("Relu", operator),
            opcode::ABS => self.convert_elementwise("Abs", operator),
            opcode::MUL => self.convert_channel_gain(operator, output_shape),
            opcode::PRELU => self.convert_prelu(operator),
            opcode::CONV_2D => self.convert_convolution(operator, &OHWI_TO_OIHW, 1),
            opcode::DEPTHWISE_CONV_2D => {
                self.convert_convolution(operator, &IHWO_TO_OIHW, output_shape[3])
            }
            opcode::MAX_POOL_2D => self.convert_max_pool(operator),
            opcode::RESIZE_BILINEAR => self.convert_resize(operator, output_shape),
            opcode::PAD => self.convert_padding(operator),
            opcode::DEQUANTIZE => Ok(self.convert_half_constant(operator)),
            other => Err(ModelError::Conversion(format!("opcode {other} is not supported"))),
        }
    }

    fn convert_inputs(&mut self, operator: &Operator) -> Result<Vec<ValueId>, ModelError> {
        operator.inputs.iter().map(|&index| self.convert_tensor(index)).collect()
    }

    fn convert_elementwise(
        &mut self,
        operator_type: &str,
        operator: &Operator,
    ) -> Result<ValueId, ModelError> {
        let inputs = self.convert_inputs(operator)?;
        Ok(self.builder.add_operator(operator_type, &inputs, vec![]))
    }

    /// The models multiply only a constant with one value per channel by a feature map.
    fn convert_channel_gain(
        &mut self,
        operator: &Operator,
        output_shape: &[i64],
    ) -> Result<ValueId, ModelError> {
        let inputs = self.convert_inputs(operator)?;
        let shape = self.builder.add_integer_vector(&[output_shape[3], 1, 1]);
        let gain = self.builder.add_operator("Reshape", &[inputs[0], shape], vec![]);
        Ok(self.builder.add_operator("Mul", &[inputs[1], gain], vec![]))
    }

    fn convert_prelu(&mut self, operator: &Operator) -> Result<ValueId, ModelError> {
        let inputs = self.convert_inputs(operator)?;
        let slope = self.builder.add_transpose(inputs[1], &HWC_TO_CHW);
        Ok(self.builder.add_operator("PRelu", &[inputs[0], slope], vec![]))
    }

    fn convert_convolution(
        &mut self,
        operator: &Operator,
        kernel_permutation: &[i64],
        group_count: i64,
    ) -> Result<ValueId, ModelError> {
        let mut inputs = self.convert_inputs(operator)?;
        inputs[1] = self.builder.add_transpose(inputs[1], kernel_permutation);
        let kernel_shape = self.model.tensors[operator.inputs[1]].shape[1..3].to_vec();
        let mut attributes = operator.build_window_attributes(kernel_shape)?;
        attributes.push(("group", Attribute::Integer(group_count)));
        Ok(self.builder.add_operator("Conv", &inputs, attributes))
    }

    fn convert_max_pool(&mut self, operator: &Operator) -> Result<ValueId, ModelError> {
        let inputs = self.convert_inputs(operator)?;
        let kernel_shape =
            operator.read_integer_options([field::POOL_FILTER_HEIGHT, field::POOL_FILTER_WIDTH])?;
        let attributes = operator.build_window_attributes(kernel_shape)?;
        Ok(self.builder.add_operator("MaxPool", &inputs, attributes))
    }

    /// The models resize with half-pixel centers, which is ONNX's default.
    fn convert_resize(
        &mut self,
        operator: &Operator,
        output_shape: &[i64],
    ) -> Result<ValueId, ModelError> {
        let input = self.convert_tensor(operator.inputs[0])?;
        let sizes = self.builder.add_integer_vector(&NCHW_AXES.map(|axis| output_shape[axis]));
        let inputs = [input, ValueId::OMITTED, ValueId::OMITTED, sizes];
        Ok(self.builder.add_operator("Resize", &inputs, vec![("mode", Attribute::Text("linear"))]))
    }

    /// TFLite lists a (leading, trailing) pair for each axis.
    fn convert_padding(&mut self, operator: &Operator) -> Result<ValueId, ModelError> {
        let input = self.convert_tensor(operator.inputs[0])?;
        let pairs = decode_integers(self.model.tensors[operator.inputs[1]].data);
        let leading = NCHW_AXES.map(|axis| pairs[2 * axis]);
        let trailing = NCHW_AXES.map(|axis| pairs[2 * axis + 1]);
        Ok(self.builder.add_padding(input, &[leading, trailing].concat()))
    }

    fn convert_half_constant(&mut self, operator: &Operator) -> ValueId {
        let tensor = &self.model.tensors[operator.inputs[0]];
        let words = tensor.data.as_chunks().0.iter();
        let values: Vec<f32> = words.map(|&word| f16::from_le_bytes(word).to_f32()).collect();
        self.builder.add_float_constant(&tensor.shape, &values)
    }
}
