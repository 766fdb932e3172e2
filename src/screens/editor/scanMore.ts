import type { Table } from "@domain/tables"
import { navigationRef } from "@/navigation/navigationRef"

export function openScanMore({ id, source }: Table): void {
  navigationRef.navigate("Capture", {
    mode: source === "free" ? "free" : "orders",
    targetTableId: id,
  })
}

export function openPasteOrder({ id }: Table): void {
  navigationRef.navigate("PasteOrder", { targetTableId: id })
}
