import { createTableFromLines } from "@/test/editorTables"

export const SAMPLE_NAMES = ["Ana Soto", "Juan Fuentes", "María Carrera"]

export function createSampleTable() {
  return createTableFromLines([
    "Ana Soto|+56961187131|Los Aromos 120|Ñuñoa|vela de soya|2",
    "Juan Fuentes|+56944092483|Av. Grecia 4410|Peñalolén|gorro de lana|1",
    "María Carrera|+56976968145|San Martín 88|Maipú|kuchen de nuez|3",
  ])
}
