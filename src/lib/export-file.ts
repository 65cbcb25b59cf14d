import type { FileType, PickedFile } from './file-types'
import type { OnProgress } from './pacer'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { FILE_TYPES } from './file-types'
import { lengthOf, pacer } from './pacer'

function exportFolder(): Directory {
  return new Directory(Paths.cache, 'exports')
}

/** The file outlives the share sheet, since the receiving app may read it after the sheet has closed. */
export async function shareFile(name: string, type: FileType, parts: string[], onProgress?: OnProgress): Promise<void> {
  const file = new File(exportFolder(), `${name}.${type}`)
  file.create({ intermediates: true, overwrite: true })
  const pace = pacer(lengthOf(parts), onProgress)
  for (const part of parts) {
    file.write(part, { append: true })
    await pace(part.length)
  }
  await shareAsync(file.uri, FILE_TYPES[type])
}

/** Null if the user picks nothing. Any type is offered, since a file's type is lost when it is renamed or sent on. */
export async function pickFile(): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' })
  // iOS hands over a copy. On Android it is the user's own file.
  return file && { size: file.size, text: () => file.text(), release: Platform.OS === 'ios' ? async () => file.delete() : undefined }
}

export function deleteExportedFiles(): void {
  const folder = exportFolder()
  if (folder.exists)
    folder.delete()
}
