// Kept after the click, since the browser may still be reading them.
const downloadUrls: string[] = []

export async function shareCsv(fileName: string, parts: string[]): Promise<void> {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob(parts, { type: 'text/csv;charset=utf-8' }))
  link.download = fileName
  downloadUrls.push(link.href)
  link.click()
}

/** Frees the page's copies. A finished download belongs to the user and is out of reach. */
export function deleteExportedFiles(): void {
  downloadUrls.splice(0).forEach(url => URL.revokeObjectURL(url))
}
