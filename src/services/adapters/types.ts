import type { Accounts } from "../accounts"
import type { Billing } from "../billing"
import type { Extractor } from "../extractor"

export interface SecureStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

export interface KeyValueStorage extends SecureStorage {
  getAllKeys(): Promise<string[]>
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void
}

export interface SharedFile {
  fileName: string
  mimeType: string
  /** The Uniform Type Identifier that iOS uses to choose the receiving apps. */
  uti: string
  bytes: Uint8Array<ArrayBuffer>
}

export interface Sharing {
  shareFile(file: SharedFile): Promise<void>
  shareText(text: string): Promise<void>
}

export interface Links {
  openUrl(url: string): Promise<void>
  openSettings(): Promise<void>
}

export type PhotoSource = "camera" | "library"

export interface PickedImage {
  uri: string
  mimeType?: string
}

export interface PhotoPicker {
  requestPermission(source: PhotoSource): Promise<boolean>
  /** Returns no image when the seller cancels. */
  pickImages(source: PhotoSource, maxCount: number): Promise<PickedImage[]>
  /** Returns the images that the picker produced after Android killed the app. */
  getPendingImages(): Promise<PickedImage[]>
}

/** Image files that outlive the system's cache. They go by name, since iOS moves the app's directory. */
export interface ImageFiles {
  store(uri: string, fileName: string): Promise<void>
  remove(fileName: string): Promise<void>
  getUri(fileName: string): Promise<string>
  getByteCount(uri: string): Promise<number>
  appendToForm(form: FormData, fieldName: string, uri: string): Promise<void>
}

/** Everything that an entry point hands to the app. */
export interface Adapters {
  apiUrl: string
  accounts: Accounts
  billing: Billing
  connectivity: Connectivity
  extractor: Extractor
  imageFiles: ImageFiles
  links: Links
  photoPicker: PhotoPicker
  secureStorage: SecureStorage
  sharing: Sharing
  storage: KeyValueStorage
}
