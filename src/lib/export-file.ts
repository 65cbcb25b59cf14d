import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

function exportFolder(): Directory {
  return new Directory(Paths.cache, 'exports')
}

/** The file outlives the share sheet, since the receiving app may read it after the sheet has closed. */
export async function shareCsv(fileName: string, parts: string[]): Promise<void> {
  const file = new File(exportFolder(), fileName)
  file.create({ intermediates: true, overwrite: true })
  for (const part of parts) {
    file.write(part, { append: true })
    // A write blocks, so let the screen draw between parts.
    await new Promise(resolve => setTimeout(resolve))
  }
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' })
}

export function deleteExportedFiles(): void {
  const folder = exportFolder()
  if (folder.exists)
    folder.delete()
}
