import { getVersionIds } from "@domain/tableVersions"
import { apiClient, REQUEST_TIMEOUT_MS, type ApiSchemas } from "../apiClient"
import type { TableApi } from "./syncEngine"

/** About 1 kB a row at 250 kbit/s. A fixed timeout would let one large table block the queue. */
const TIMEOUT_PER_ROW_MS = 30

function getTransferTimeout(rowCount: number): number {
  return REQUEST_TIMEOUT_MS + rowCount * TIMEOUT_PER_ROW_MS
}

/** Aborting `signal` cancels the requests in flight and refuses later ones. */
export function createTableApi(signal: AbortSignal): TableApi {
  return {
    async listChanges(cursor) {
      const config = { params: { cursor }, signal }
      return (await apiClient.get<ApiSchemas["TableChanges"]>("/tables", config)).data
    },
    async getContents(versions) {
      const params = { versionIds: getVersionIds(versions).join(",") }
      const timeout = getTransferTimeout(versions.reduce((sum, { rowCount }) => sum + rowCount, 0))
      const config = { params, signal, timeout }
      const { data } = await apiClient.get<ApiSchemas["VersionContents"]>("/table-versions", config)
      return data.contents
    },
    async putTable({ id, baseVersionIds, ...content }, versionId, replacedVersionIds) {
      const body: ApiSchemas["SaveTableRequest"] = { ...content, versionId, replacedVersionIds }
      const config = { signal, timeout: getTransferTimeout(content.rows.length) }
      return (await apiClient.put<ApiSchemas["TableVersions"]>(`/tables/${id}`, body, config)).data
    },
    async deleteVersions(tableId, versionIds) {
      const config = { params: { versionIds: versionIds.join(",") }, signal }
      return (await apiClient.delete<ApiSchemas["TableVersions"]>(`/tables/${tableId}`, config))
        .data
    },
  }
}
