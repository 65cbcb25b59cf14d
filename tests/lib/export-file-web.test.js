import { Blob, resolveObjectURL } from 'node:buffer'
import { URL } from 'node:url'
import { deleteExportedFiles, shareFile } from '@/lib/export-file.web'

it('downloads the parts as one named file, and frees it on request', async () => {
  const link = { click: jest.fn() }
  Object.assign(globalThis, { Blob, URL, document: { createElement: () => link } })

  await shareFile('puffs', 'csv', ['trigger\r\n', '커피\r\n'])
  expect(link.click).toHaveBeenCalledTimes(1)
  expect(link.download).toBe('puffs.csv')
  expect(await resolveObjectURL(link.href).text()).toBe('trigger\r\n커피\r\n')

  deleteExportedFiles()
  expect(resolveObjectURL(link.href)).toBeUndefined()
})
