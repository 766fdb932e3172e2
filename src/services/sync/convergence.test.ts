import type { Table } from "@domain/tables"
import { getVersionIds } from "@domain/tableVersions"
import fc from "fast-check"
import { FakeTableServer } from "@/test/fakeTableServer"
import { SimulatedDevice, StorageFailure, type NetworkState } from "@/test/simulatedDevice"

const SEED = Number(process.env.SYNC_SEED ?? 20260312)
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 500)
const TIMEOUT_PER_RUN_MS = 500
const TABLE_IDS = ["first", "second", "third"]
const YEAR_MS = 365 * 24 * 60 * 60 * 1000
const NETWORK_STATES: NetworkState[] = [
  "online",
  "online",
  "online",
  "offline",
  "losingReplies",
  "delayingRequests",
]

const createStep = <Type extends string, Fields>(
  weight: number,
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) => ({
  weight,
  arbitrary: fc.record<Fields>(fields).map((values) => ({ type, ...values })),
})

const sellerAction = fc.record({
  name: fc.constantFrom(
    "save",
    "save",
    "save",
    "save",
    "edit",
    "edit",
    "restore",
    "discard",
    "delete",
  ),
  tableId: fc.constantFrom(TABLE_IDS[0], ...TABLE_IDS),
})
const step = fc.oneof(
  createStep(8, "act", { action: sellerAction }),
  createStep(6, "synchronize", { concurrentAction: fc.option(sellerAction, { freq: 2 }) }),
  createStep(3, "setNetwork", { network: fc.constantFrom(...NETWORK_STATES) }),
  createStep(1, "setClock", { offsetMs: fc.constantFrom(0, YEAR_MS, -YEAR_MS) }),
  createStep(1, "crash", { writeCount: fc.nat(4), action: sellerAction }),
  createStep(1, "deliverDelayedRequests", {}),
)

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never

/** Each save has a unique title, which identifies it independently of the engine's version ids. */
interface Ledger {
  saveCount: number
  /** The saves that the seller has not knowingly edited, discarded or deleted. */
  expectedTitles: Set<string | undefined>
}

/** Operates one device as the editor and History do. */
class Seller {
  private readonly drafts = new Map<string, { table: Table; seenTitles: string[] }>()

  constructor(
    readonly device: SimulatedDevice,
    private readonly ledger: Ledger,
  ) {}

  async act({ name, tableId }: Generated<typeof sellerAction>) {
    await this[name](tableId).catch((error) => {
      if (!(error instanceof StorageFailure)) throw error
    })
  }

  private async edit(tableId: string) {
    const table = await this.device.openTable(tableId)
    const draft = this.drafts.get(tableId) ?? { table, seenTitles: [table.title] }
    this.drafts.set(tableId, draft)
    return draft
  }

  private async save(tableId: string) {
    const { table, seenTitles } = await this.edit(tableId)
    const title = `save ${++this.ledger.saveCount}`
    await this.device.repository.saveTable({ ...table, title })
    this.drafts.delete(tableId)
    this.releaseTitles(seenTitles)
    this.ledger.expectedTitles.add(title)
  }

  private async restore(tableId: string) {
    const versions = this.device.getVersions(tableId).slice(0, 2)
    const table =
      versions[1] && (await this.device.repository.loadTable(tableId, versions[1].versionId))
    if (!table) return
    this.drafts.set(tableId, {
      table: { ...table, baseVersionIds: getVersionIds(versions) },
      seenTitles: versions.map(({ title }) => title),
    })
  }

  private async discard(tableId: string) {
    const [, losingVersion] = this.device.getVersions(tableId)
    if (!losingVersion) return
    await this.device.repository.discardVersion(tableId, losingVersion.versionId)
    this.releaseTitles([losingVersion.title])
  }

  private async delete(tableId: string) {
    const seenTitles = this.device.getVersions(tableId).map(({ title }) => title)
    await this.device.repository.deleteTable(tableId)
    this.drafts.delete(tableId)
    this.releaseTitles(seenTitles)
  }

  private releaseTitles(titles: string[]) {
    titles.forEach((title) => this.ledger.expectedTitles.delete(title))
  }
}

async function runStep(seller: Seller, input: Generated<typeof step>) {
  const { device } = seller
  switch (input.type) {
    case "act":
      return seller.act(input.action)
    case "synchronize":
      device.onRequestInFlight = async () =>
        input.concurrentAction && seller.act(input.concurrentAction)
      await device.synchronize()
      device.onRequestInFlight = undefined
      return
    case "setNetwork":
      device.network = input.network
      return
    case "setClock":
      device.clockOffsetMs = input.offsetMs
      return
    case "crash":
      device.remainingWriteCount = input.writeCount
      await seller.act(input.action)
      await device.synchronize()
      return device.start()
    case "deliverDelayedRequests":
      return device.deliverDelayedRequests()
  }
}

async function reconnectDevices(devices: SimulatedDevice[]) {
  for (const device of [...devices, ...devices]) {
    device.network = "online"
    expect(await device.synchronize()).toBe(true)
    await device.deliverDelayedRequests()
  }
}

/** The only difference allowed is a save of a deleted table, which stays on its phone, marked. */
function expectConvergence(server: FakeTableServer, device: SimulatedDevice) {
  expect(device.repository.manifest.queue.filter(({ refusal }) => refusal !== "deleted")).toEqual(
    [],
  )
  for (const tableId of TABLE_IDS) {
    const versions = device.getRefusal(tableId) ? [] : device.getVersions(tableId)
    expect(versions).toEqual(server.getVersions(tableId))
  }
}

it(
  "converges on two devices and neither loses nor revives a save, whatever the sequence of actions and faults",
  async () => {
    const steps = fc.array(fc.tuple(fc.nat(1), step), { maxLength: 80, size: "max" })
    const property = fc.asyncProperty(
      steps,
      fc.constantFrom(1, 2, Infinity),
      async (inputs, tableLimit) => {
        const server = new FakeTableServer()
        const ledger: Ledger = { saveCount: 0, expectedTitles: new Set() }
        const devices = [
          await new SimulatedDevice(server).start(),
          await new SimulatedDevice(server).start(),
        ]
        const sellers = devices.map((device) => new Seller(device, ledger))

        server.tableLimit = tableLimit
        for (const [deviceIndex, input] of inputs) await runStep(sellers[deviceIndex], input)
        server.tableLimit = Infinity
        await reconnectDevices(devices)

        devices.forEach((device) => expectConvergence(server, device))
        const storedTitles = await Promise.all(
          devices.flatMap((device) => TABLE_IDS.map((id) => device.loadTitles(id))),
        )
        expect(new Set(storedTitles.flat())).toEqual(ledger.expectedTitles)
      },
    )
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT })
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
)
