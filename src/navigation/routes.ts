import type { CellSource } from "@domain/tables"
import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { ScanMode } from "@/services/extractor"
import type { FormDraft } from "@/store/formDraftStore"

export type TabParams = {
  Scan: undefined
  Forms: undefined
  History: undefined
  Account: undefined
}

export type StackParams = {
  Home: NavigatorScreenParams<TabParams> | undefined
  Welcome: undefined
  CodeEntry: { email: string }
  /** With `targetTableId`, the result is appended to that table's draft. */
  Capture: { mode: ScanMode; targetTableId?: string }
  PasteOrder: { targetTableId?: string }
  Crop: { mode: ScanMode; imageIndex: number }
  Preview: { tableId: string; unclearHeaders: string[] }
  Editor: { tableId: string; rowId?: string }
  PhotoViewer: { source: CellSource }
  Customer: { customerKey: string }
  Password: undefined
  /** A stored draft of the same form takes precedence over `initialDraft`. */
  FormBuilder: { initialDraft: FormDraft }
  FormDetail: { formId: string }
  Submissions: { formId: string }
}

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>
