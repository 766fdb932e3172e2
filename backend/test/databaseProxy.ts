import { once } from "node:events"
import { connect, createServer, type AddressInfo, type Socket } from "node:net"
import { pipeline } from "node:stream"

const DEFAULT_POSTGRES_PORT = 5432

/** Forwards loopback connections to PostgreSQL, and drops them all while it is offline. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl)
  const sockets = new Set<Socket>()
  let isOnline = true

  const server = createServer((socket) => {
    if (!isOnline) return void socket.resetAndDestroy()
    sockets.add(socket)
    const upstream = connect(Number(target.port) || DEFAULT_POSTGRES_PORT, target.hostname)
    pipeline(socket, upstream, socket, () => sockets.delete(socket))
  })
  await once(server.listen(0, "127.0.0.1").unref(), "listening")

  const url = new URL(databaseUrl)
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`
  return {
    url: url.toString(),
    goOffline() {
      isOnline = false
      for (const socket of sockets) socket.destroy()
    },
    goOnline() {
      isOnline = true
    },
  }
}
