export const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
}

export type FileType = keyof typeof FILE_TYPES

export interface PickedFile {
  /** In bytes. */
  size: number
  text: () => Promise<string>
  /** Deletes the app's own copy, where the phone made one. */
  release?: () => Promise<void>
}
