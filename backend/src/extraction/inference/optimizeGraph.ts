import { create, fromBinary, toBinary } from "@bufbuild/protobuf"
import { partition } from "es-toolkit"
import {
  AttributeProto_AttributeType,
  type GraphProto,
  ModelProtoSchema,
  type NodeProto,
  NodeProtoSchema,
  TensorProto_DataType,
  type TensorProto,
  TensorProtoSchema,
} from "onnx-buf"

const HARD_SWISH_OPERATORS = ["Add", "Clip", "Mul", "Div"]
const AFFINE_OPERATORS = ["Mul", "Add"]

function createFloatAttributes(values: Record<string, number>) {
  return Object.entries(values).map(([name, f]) => ({
    name,
    f,
    type: AttributeProto_AttributeType.FLOAT,
  }))
}

/** x * clip(x + 3, 0, 6) / 6 as x * hardSigmoid(x). */
function createHardSwish(input: string, output: string): NodeProto[] {
  const gate = `${output}.gate`
  const attribute = createFloatAttributes({ alpha: 1 / 6, beta: 1 / 2 })
  return [
    create(NodeProtoSchema, { opType: "HardSigmoid", input: [input], output: [gate], attribute }),
    create(NodeProtoSchema, { opType: "Mul", input: [input, gate], output: [output] }),
  ]
}

function readScalar(tensor: TensorProto | undefined): number | undefined {
  const isScalar = tensor?.rawData.length === Float32Array.BYTES_PER_ELEMENT
  return isScalar ? Buffer.from(tensor.rawData).readFloatLE() : undefined
}

function createFilledTensor(name: string, value: number, length: number): TensorProto {
  const rawData = new Uint8Array(new Float32Array(length).fill(value).buffer)
  return create(TensorProtoSchema, {
    name,
    dims: [BigInt(length)],
    dataType: TensorProto_DataType.FLOAT,
    rawData,
  })
}

/** scale * x + bias as a batch normalization, with the tensors that it refers to. */
function createAffine(
  [multiply, add]: NodeProto[],
  scale: number,
  bias: number,
  channelCount: number,
) {
  const tensors = Object.entries({ scale, bias, mean: 0, variance: 0 }).map(([name, value]) =>
    createFilledTensor(`${add.output[0]}.${name}`, value, channelCount),
  )
  const node = create(NodeProtoSchema, {
    opType: "BatchNormalization",
    input: [multiply.input[1], ...tensors.map((tensor) => tensor.name)],
    output: add.output,
    attribute: createFloatAttributes({ epsilon: 1 }),
  })
  return { node, tensors }
}

function rewriteGraph(graph: GraphProto): void {
  const [constantNodes, pending] = partition(graph.node, (node) => node.opType === "Constant")
  const constants = new Map(constantNodes.map((node) => [node.output[0], node.attribute[0].t]))
  const startsWith = (operators: string[]) =>
    operators.every((operator, index) => pending[index]?.opType === operator)
  graph.node = []
  let channelCount = 0
  while (pending.length > 0) {
    const [{ opType, input }, next] = pending
    if (opType === "Conv") channelCount = Number(constants.get(input[1])?.dims[0])
    const [scale, bias] = [input[0], next?.input[1]].map((name) => readScalar(constants.get(name)))
    if (startsWith(HARD_SWISH_OPERATORS)) {
      const [, , , divide] = pending.splice(0, HARD_SWISH_OPERATORS.length)
      graph.node.push(...createHardSwish(input[0], divide.output[0]))
    } else if (startsWith(AFFINE_OPERATORS) && scale !== undefined && bias !== undefined) {
      const { node, tensors } = createAffine(
        pending.splice(0, AFFINE_OPERATORS.length),
        scale,
        bias,
        channelCount,
      )
      graph.node.push(node)
      graph.initializer.push(...tensors)
    } else {
      graph.node.push(...pending.splice(0, 1))
    }
  }
  const usedNames = new Set(graph.node.flatMap((node) => node.input))
  graph.node.unshift(...constantNodes.filter((node) => usedNames.has(node.output[0])))
}

/**
 * PP-OCRv4's files spell activations out as element-wise operators, which take over half of the
 * inference time. Returns an equivalent model whose operators ONNX Runtime fuses with convolutions.
 */
export function optimizeGraph(file: Uint8Array): Uint8Array {
  const model = fromBinary(ModelProtoSchema, file)
  if (model.graph) rewriteGraph(model.graph)
  return toBinary(ModelProtoSchema, model)
}
