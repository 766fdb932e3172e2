// Trains models/orderTagger.json.gz on generated orders. The result depends only on the arguments.
import { writeFileSync } from "node:fs"
import { parseArgs } from "node:util"
import { gzipSync } from "node:zlib"
import { loadWording } from "../bench/cases/orders/wording.ts"
import { createRandom } from "../bench/cases/random.ts"
import { loadReferenceData } from "../bench/cases/referenceData.ts"
import { annotateTokens } from "../src/extraction/orders/tagging/annotations.ts"
import { getFeatures } from "../src/extraction/orders/tagging/features.ts"
import { createLexicon } from "../src/extraction/orders/tagging/lexicon.ts"
import {
  TAGGER_PATH,
  WEIGHT_SCALE,
  type StoredTagger,
} from "../src/extraction/orders/tagging/model.ts"
import { BOUNDARIES } from "../src/extraction/orders/types.ts"
import { exitWithUsage, resolveArgumentPath } from "./commandLine.ts"
import { createExample } from "./orderTagger/examples.ts"
import { createParameters, trainOnSequence, type Parameter } from "./orderTagger/optimizer.ts"
import { createWordLists } from "./orderTagger/wordLists.ts"

const LEARNING_RATE = 0.1
/** Hiding features at random keeps the tagger from relying on any one of them. */
const FEATURE_DROPOUT = 0.25
const MIN_USE_COUNT = 5
const MIN_STORED_WEIGHT = 2
const REPORT_INTERVAL = 5000

const { values: options } = parseArgs({
  options: { data: { type: "string" }, count: { type: "string", default: "40000" } },
})
const exampleCount = Number(options.count)
if (!options.data || !Number.isInteger(exampleCount)) {
  exitWithUsage("train:orders --data DIRECTORY [--count INTEGER]")
}

function quantizeWeights({ weights }: Parameter): number[] {
  return Array.from(weights, (weight) => Math.round(weight * WEIGHT_SCALE))
}

function serializeFeature([name, parameter]: [string, Parameter]): StoredTagger["features"] {
  const pairs = quantizeWeights(parameter).flatMap((weight, tag) =>
    Math.abs(weight) >= MIN_STORED_WEIGHT ? [tag, weight] : [],
  )
  return parameter.useCount >= MIN_USE_COUNT && pairs.length > 0 ? [[name, ...pairs]] : []
}

const data = loadReferenceData(resolveArgumentPath(options.data))
const context = {
  data,
  random: createRandom("orderTagger"),
  wording: loadWording("training", data),
}
const wordLists = createWordLists(context.wording, data)
const lexicon = createLexicon(wordLists)
const parameters = createParameters()

let [errorCount, tokenCount] = [0, 0]
for (let step = 1; step <= exampleCount; step++) {
  const { source, tokens, tagIndexes } = createExample(context)
  const sequence = getFeatures(annotateTokens(tokens, lexicon), source).map((features, index) => ({
    features: features.filter(() => !context.random.boolean(FEATURE_DROPOUT)),
    boundary: tokens[index].boundary,
    tagIndex: tagIndexes[index],
  }))
  errorCount += trainOnSequence(
    parameters,
    sequence,
    LEARNING_RATE * Math.min(1, 2 * (1 - step / exampleCount)),
  )
  tokenCount += tokens.length
  if (step % REPORT_INTERVAL === 0) {
    console.log(
      `${step} examples: ${((100 * errorCount) / tokenCount).toFixed(2)}% of tokens mistagged`,
    )
    errorCount = tokenCount = 0
  }
}

const stored: StoredTagger = {
  wordLists,
  transitions: BOUNDARIES.map((boundary, index) => [
    boundary,
    quantizeWeights(parameters.transitions[index]),
  ]),
  features: [...parameters.features].flatMap(serializeFeature),
}
writeFileSync(TAGGER_PATH, gzipSync(JSON.stringify(stored)))
console.log(`Wrote ${stored.features.length} features to ${TAGGER_PATH}`)
