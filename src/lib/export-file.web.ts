import type { FileType, PickedFile } from './file-types'
import { FILE_TYPES } from './file-types'

// Kept after the click, since the browser may still be reading them.
const downloadUrls: string[] = []
// Kept as well, since Safari drops an input that nothing refers to while its dialog is open.
let input: HTMLInputElement

export async function shareFile(name: string, type: FileType, parts: string[]): Promise<void> {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob(parts, { type: `${FILE_TYPES[type].mimeType};charset=utf-8` }))
  link.download = `${name}.${type}`
  downloadUrls.push(link.href)
  link.click()
}

export function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    input = document.createElement('input')
    input.type = 'file'
    input.onchange = () => resolve(input.files?.[0] ?? null)
    input.oncancel = () => resolve(null)
    input.click()
  })
}

/** Frees the page's copies. A finished download belongs to the user and is out of reach. */
export function deleteExportedFiles(): void {
  downloadUrls.splice(0).forEach(url => URL.revokeObjectURL(url))
}
