import { pickFile } from '@/lib/export-file'
import { openSheet } from '@/stores/sheet-store'

export async function startRestore(): Promise<void> {
  const file = await pickFile()
  if (!file)
    return
  // eslint-disable-next-line ts/no-require-imports -- an import would build the file's schemas at launch
  const { RestoreSheet } = require('./restore-sheet') as typeof import('./restore-sheet')
  openSheet(<RestoreSheet file={file} onPickAgain={startRestore} />)
}
