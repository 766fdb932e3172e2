import { describe, expect, it } from "vitest"
import { MAX_TABLE_VERSIONS } from "./limits.ts"
import {
  addVersion,
  removeVersions,
  type TableVersion,
  type VersionHistory,
} from "./tableVersions.ts"

const getTime = (hour: number) => new Date(Date.UTC(2026, 2, 12, hour))
const NOW = getTime(12)

function createVersion(versionId: string, hour = 10): TableVersion {
  const updatedAt = getTime(hour).toISOString()
  return { versionId, title: "", source: "orders", rowCount: 0, flaggedCount: 0, updatedAt }
}

function createHistory(versions: TableVersion[], removedVersionIds: string[] = []): VersionHistory {
  return { versions, removedVersionIds }
}

const [earlier, current, later] = [
  createVersion("a", 9),
  createVersion("b", 10),
  createVersion("c", 11),
]

describe("addVersion", () => {
  it("lets the later of two diverged saves win and keeps the other", () => {
    expect(addVersion(createHistory([current]), later, [], NOW)).toEqual(
      createHistory([later, current]),
    )
    expect(addVersion(createHistory([later]), current, [], NOW)).toEqual(
      createHistory([later, current]),
    )
  })

  it("makes a successor current although its clock is behind", () => {
    const successor = createVersion("d", 1)
    expect(addVersion(createHistory([current, earlier]), successor, ["b"], NOW)).toEqual(
      createHistory([successor, earlier], ["b"]),
    )
  })

  it("clamps a future updatedAt to the server's time", () => {
    expect(addVersion(undefined, createVersion("d", 9000), [], NOW)).toEqual(
      createHistory([createVersion("d", 12)]),
    )
  })

  it.each([
    ["stored", createHistory([later, current])],
    ["replaced", createHistory([later], ["b"])],
    ["deleted", createHistory([], ["b"])],
  ])("ignores the replay of a %s version", (_state, history) => {
    expect(addVersion(history, current, [], NOW)).toEqual(history)
  })

  it("refuses a new version of a deleted table", () => {
    expect(addVersion(createHistory([], ["b"]), later, ["b"], NOW)).toBe("table_deleted")
  })

  it("refuses a version beyond the limit unless it replaces one", () => {
    const history = createHistory(
      Array.from({ length: MAX_TABLE_VERSIONS }, (_, index) => createVersion(String(index))),
    )
    expect(addVersion(history, later, [], NOW)).toBe("too_many_versions")
    expect(addVersion(history, later, ["3"], NOW)).toHaveProperty("versions.0", later)
  })
})

describe("removeVersions", () => {
  it("keeps a version that the caller did not name", () => {
    expect(removeVersions(createHistory([later, current]), ["c"])).toEqual(
      createHistory([current], ["c"]),
    )
  })
})
