import { MAX_REMOVED_VERSION_IDS } from "@domain/limits"
import { FakeTableServer } from "@/test/fakeTableServer"
import { SimulatedDevice } from "@/test/simulatedDevice"
import { ApiError } from "../apiError"

let server: FakeTableServer
let phone: SimulatedDevice
let tablet: SimulatedDevice

async function synchronizeInOrder(...devices: SimulatedDevice[]) {
  for (const device of devices) {
    device.network = "online"
    await device.synchronize()
  }
}

beforeEach(async () => {
  server = new FakeTableServer()
  phone = await new SimulatedDevice(server).start()
  tablet = await new SimulatedDevice(server).start()
  await phone.saveTitle("shared", "original")
  await synchronizeInOrder(phone, tablet)
})

describe("queue", () => {
  it("replays saves and deletions in order after a restart", async () => {
    await phone.saveTitle("second", "b")
    await phone.repository.deleteTable("shared")
    await phone.saveTitle("first", "a")
    const putTable = jest.spyOn(server, "putTable")
    const deleteVersions = jest.spyOn(server, "deleteVersions")
    await synchronizeInOrder(await phone.start())
    const [deletionOrder] = deleteVersions.mock.invocationCallOrder
    expect(putTable.mock.calls.map(([{ id }]) => id)).toEqual(["second", "first"])
    expect(putTable.mock.invocationCallOrder).toEqual([deletionOrder - 1, deletionOrder + 1])
  })

  it("keeps a change whose reply was lost", async () => {
    await phone.saveTitle("shared", "edited")
    phone.network = "losingReplies"
    await phone.synchronize()
    expect(phone.repository.manifest.queue).toHaveLength(1)
  })

  it("does not turn a lost reply into a conflict with the next save", async () => {
    await phone.saveTitle("shared", "edited")
    phone.network = "losingReplies"
    await phone.synchronize()
    await phone.saveTitle("shared", "edited again")
    await synchronizeInOrder(phone, tablet)
    expect(await tablet.loadTitles("shared")).toEqual(["edited again"])
  })

  it("sends a save made while the previous one is in flight", async () => {
    await phone.saveTitle("shared", "edited")
    phone.onRequestInFlight = () => phone.saveTitle("shared", "edited again")
    await synchronizeInOrder(phone, tablet)
    expect(await tablet.loadTitles("shared")).toEqual(["edited again"])
  })

  it("sends any number of offline saves of a table as one request within the limits", async () => {
    for (let index = 1; index <= 150; index++) await phone.saveTitle("shared", `save ${index}`)
    const putTable = jest.spyOn(server, "putTable")
    await synchronizeInOrder(phone, tablet)
    expect(putTable.mock.calls.map(([, , ids]) => ids.length)).toEqual([MAX_REMOVED_VERSION_IDS])
    expect(await tablet.loadTitles("shared")).toEqual(["save 150"])
  })

  it("downloads only the versions that the device lacks", async () => {
    await phone.saveTitle("new", "new")
    const getContents = jest.spyOn(server, "getContents")
    await synchronizeInOrder(phone, tablet, phone, tablet)
    expect(getContents.mock.calls.flat(2)).toMatchObject([{ title: "new" }])
  })
})

describe("refusals", () => {
  beforeEach(async () => {
    server.tableLimit = 1
    await phone.saveTitle("extra", "extra")
  })

  it("keeps a refused save on the phone and sends the changes behind it", async () => {
    await phone.saveTitle("shared", "edited")
    await synchronizeInOrder(phone, tablet)
    expect(phone.getRefusal("extra")).toBe("limitReached")
    expect(await phone.loadTitles("extra")).toEqual(["extra"])
    expect(await tablet.loadTitles("shared")).toEqual(["edited"])
  })

  it("does not send a refused save again while the plan is full", async () => {
    await synchronizeInOrder(phone, phone)
    expect(phone.listeners.onRefused.mock.calls).toEqual([["limitReached", "extra"]])
  })

  it("sends the oldest refused save when another device makes room", async () => {
    await phone.saveTitle("later", "later")
    await tablet.repository.deleteTable("shared")
    await synchronizeInOrder(phone, tablet, phone)
    expect(server.getVersions("extra")).toHaveLength(1)
    expect(phone.getRefusal("later")).toBe("limitReached")
  })

  it("treats a proxy's size limit as permanent", async () => {
    jest.spyOn(server, "putTable").mockRejectedValue(new ApiError("service_unavailable", "", 413))
    await phone.synchronize()
    expect(phone.getRefusal("extra")).toBe("tooLarge")
  })

  it.each(["unauthorized", "internal_error", "too_many_requests"] as const)(
    "keeps a change pending after %s",
    async (code) => {
      jest.spyOn(server, "putTable").mockRejectedValue(new ApiError(code))
      expect(await phone.synchronize()).toBe(false)
      expect(phone.repository.manifest.queue.map(({ refusal }) => refusal)).toEqual([undefined])
    },
  )
})

describe("divergence", () => {
  it("gives both devices the later save and the losing one", async () => {
    await phone.saveTitle("shared", "earlier")
    await tablet.saveTitle("shared", "later")
    await synchronizeInOrder(tablet, phone, tablet)
    expect(await phone.loadTitles("shared")).toEqual(["later", "earlier"])
    expect(await tablet.loadTitles("shared")).toEqual(["later", "earlier"])
  })

  it("keeps a version that arrived while a draft was open", async () => {
    const draft = await phone.openTable("shared")
    await tablet.saveTitle("shared", "incoming")
    await synchronizeInOrder(tablet, phone)
    await phone.repository.saveTable({ ...draft, title: "draft" })
    await synchronizeInOrder(phone, tablet)
    expect(await tablet.loadTitles("shared")).toEqual(["draft", "incoming"])
  })

  it("does not resurrect a deleted table, and keeps the stale save on its phone", async () => {
    await tablet.repository.deleteTable("shared")
    await phone.saveTitle("shared", "stale")
    await synchronizeInOrder(tablet, phone, tablet)
    expect(await tablet.loadTitles("shared")).toEqual([])
    expect(await phone.loadTitles("shared")).toEqual(["stale"])
    expect(phone.getRefusal("shared")).toBe("deleted")
  })

  it("does not delete a save that the deleting device never received, and reports it", async () => {
    await tablet.saveTitle("shared", "unseen")
    await phone.repository.deleteTable("shared")
    await synchronizeInOrder(tablet, phone)
    expect(await phone.loadTitles("shared")).toEqual(["unseen"])
    expect(phone.listeners.onDeletionOverridden).toHaveBeenCalledWith("unseen")
  })
})
