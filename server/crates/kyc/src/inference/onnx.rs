//! Builds ONNX models in memory. The messages are a subset of `onnx.proto`, with its field numbers.

use prost::Message;

const IR_VERSION: i64 = 8;
const OPERATOR_SET_VERSION: i64 = 13;
const DATA_TYPE_FLOAT: i32 = 1;
const DATA_TYPE_INT64: i32 = 7;
const ATTRIBUTE_TYPE_INT: i32 = 2;
const ATTRIBUTE_TYPE_STRING: i32 = 3;
const ATTRIBUTE_TYPE_INTS: i32 = 7;

/// Names an input, a constant or an operator's result within one graph.
#[derive(Clone, Copy)]
pub struct ValueId(Option<usize>);

impl ValueId {
    /// Skips an optional input of an operator.
    pub const OMITTED: Self = Self(None);

    fn to_name(self) -> String {
        self.0.map(|index| format!("value_{index}")).unwrap_or_default()
    }
}

/// The value of an operator's attribute.
pub enum Attribute {
    Integer(i64),
    Integers(Vec<i64>),
    Text(&'static str),
}

#[derive(Default)]
pub struct GraphBuilder {
    graph: GraphProto,
    value_count: usize,
}

impl GraphBuilder {
    pub fn add_input(&mut self) -> ValueId {
        let id = self.allocate_id();
        self.graph.input.push(ValueInfoProto { name: id.to_name() });
        id
    }

    pub fn add_float_constant(&mut self, shape: &[i64], values: &[f32]) -> ValueId {
        let bytes = values.iter().flat_map(|value| value.to_le_bytes()).collect();
        self.add_constant(shape, DATA_TYPE_FLOAT, bytes)
    }

    pub fn add_integer_vector(&mut self, values: &[i64]) -> ValueId {
        let bytes = values.iter().flat_map(|value| value.to_le_bytes()).collect();
        self.add_constant(&[values.len() as i64], DATA_TYPE_INT64, bytes)
    }

    pub fn add_operator(
        &mut self,
        operator_type: &str,
        inputs: &[ValueId],
        attributes: Vec<(&str, Attribute)>,
    ) -> ValueId {
        let id = self.allocate_id();
        self.graph.node.push(NodeProto {
            input: inputs.iter().map(|input| input.to_name()).collect(),
            output: vec![id.to_name()],
            op_type: operator_type.to_owned(),
            attribute: attributes.into_iter().map(AttributeProto::from).collect(),
        });
        id
    }

    pub fn add_transpose(&mut self, input: ValueId, permutation: &[i64]) -> ValueId {
        let attributes = vec![("perm", Attribute::Integers(permutation.to_vec()))];
        self.add_operator("Transpose", &[input], attributes)
    }

    /// Appends zeros. `counts` gives the leading count of each axis, then the trailing ones.
    pub fn add_padding(&mut self, input: ValueId, counts: &[i64]) -> ValueId {
        let counts = self.add_integer_vector(counts);
        self.add_operator("Pad", &[input, counts], vec![])
    }

    /// Returns the bytes of an ONNX file that computes `outputs`.
    pub fn encode_model(mut self, outputs: &[ValueId]) -> Vec<u8> {
        self.graph.output =
            outputs.iter().map(|id| ValueInfoProto { name: id.to_name() }).collect();
        ModelProto {
            ir_version: IR_VERSION,
            graph: Some(self.graph),
            opset_import: vec![OperatorSetIdProto { version: OPERATOR_SET_VERSION }],
        }
        .encode_to_vec()
    }

    fn add_constant(&mut self, shape: &[i64], data_type: i32, raw_data: Vec<u8>) -> ValueId {
        let id = self.allocate_id();
        let tensor = TensorProto { dims: shape.to_vec(), data_type, name: id.to_name(), raw_data };
        self.graph.initializer.push(tensor);
        id
    }

    fn allocate_id(&mut self) -> ValueId {
        self.value_count += 1;
        ValueId(Some(self.value_count))
    }
}

#[derive(Message)]
struct ModelProto {
    #[prost(int64, tag = "1")]
    ir_version: i64,
    #[prost(message, tag = "7")]
    graph: Option<GraphProto>,
    #[prost(message, repeated, tag = "8")]
    opset_import: Vec<OperatorSetIdProto>,
}

#[derive(Message)]
struct OperatorSetIdProto {
    #[prost(int64, tag = "2")]
    version: i64,
}

#[derive(Message)]
struct GraphProto {
    #[prost(message, repeated, tag = "1")]
    node: Vec<NodeProto>,
    #[prost(message, repeated, tag = "5")]
    initializer: Vec<TensorProto>,
    #[prost(message, repeated, tag = "11")]
    input: Vec<ValueInfoProto>,
    #[prost(message, repeated, tag = "12")]
    output: Vec<ValueInfoProto>,
}

#[derive(Message)]
struct NodeProto {
    #[prost(string, repeated, tag = "1")]
    input: Vec<String>,
    #[prost(string, repeated, tag = "2")]
    output: Vec<String>,
    #[prost(string, tag = "4")]
    op_type: String,
    #[prost(message, repeated, tag = "5")]
    attribute: Vec<AttributeProto>,
}

#[derive(Message)]
struct AttributeProto {
    #[prost(string, tag = "1")]
    name: String,
    #[prost(int64, optional, tag = "3")]
    i: Option<i64>,
    #[prost(string, optional, tag = "4")]
    s: Option<String>,
    #[prost(int64, repeated, packed = "false", tag = "8")]
    ints: Vec<i64>,
    #[prost(int32, tag = "20")]
    r#type: i32,
}

impl From<(&str, Attribute)> for AttributeProto {
    fn from((name, value): (&str, Attribute)) -> Self {
        let base = Self { name: name.to_owned(), ..Self::default() };
        match value {
            Attribute::Integer(value) => {
                Self { r#type: ATTRIBUTE_TYPE_INT, i: Some(value), ..base }
            }
            Attribute::Integers(ints) => Self { r#type: ATTRIBUTE_TYPE_INTS, ints, ..base },
            Attribute::Text(text) => {
                Self { r#type: ATTRIBUTE_TYPE_STRING, s: Some(text.to_owned()), ..base }
            }
        }
    }
}

#[derive(Message)]
struct TensorProto {
    #[prost(int64, repeated, packed = "false", tag = "1")]
    dims: Vec<i64>,
    #[prost(int32, tag = "2")]
    data_type: i32,
    #[prost(string, tag = "8")]
    name: String,
    #[prost(bytes, tag = "9")]
    raw_data: Vec<u8>,
}

#[derive(Message)]
struct ValueInfoProto {
    #[prost(string, tag = "1")]
    name: String,
}

#[cfg(test)]
mod tests {
    use rten_tensor::{Tensor, prelude::*};

    use super::*;
    use crate::inference::Network;

    #[test]
    fn built_model_runs() {
        let mut builder = GraphBuilder::default();
        let input = builder.add_input();
        let offsets = builder.add_float_constant(&[2, 2], &[10.0, 20.0, 30.0, 40.0]);
        let transposed = builder.add_transpose(input, &[1, 0]);
        let sum = builder.add_operator("Add", &[transposed, offsets], vec![]);
        let network = Network::load_onnx(builder.encode_model(&[sum])).unwrap();

        let [output] = network.run([Tensor::from_data(&[2, 2], vec![1.0, 2.0, 3.0, 4.0])]).unwrap();

        assert_eq!(output.to_vec(), [11.0, 23.0, 32.0, 44.0]);
    }
}
