import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { deleteExportedFiles, pickFile, shareFile } from '@/lib/export-file'

// The files live in expo-file-system's own in-memory double.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

let shared

beforeEach(() => {
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri)
    shared = { file, mimeType, text: file.textSync() }
  })
})

afterEach(deleteExportedFiles)

it('shares the whole file, with its parts in order', async () => {
  await shareFile('puffs', 'csv', ['date,trigger\r\n', '2027-01-05,posiłek\r\n', '2027-01-06,커피\r\n'])
  expect(shared.text).toBe('date,trigger\r\n2027-01-05,posiłek\r\n2027-01-06,커피\r\n')
  expect(shared.file.name).toBe('puffs.csv')
  expect(shared.mimeType).toBe('text/csv')
})

it('replaces an earlier export of the same name', async () => {
  await shareFile('puffs', 'csv', ['a long first export'])
  await shareFile('puffs', 'csv', ['second'])
  expect(shared.text).toBe('second')
})

it('keeps the file for the receiving app, then deletes exports and nothing else', async () => {
  const other = new File(Paths.cache, 'font.ttf')
  other.create()
  await shareFile('puffs', 'csv', ['date'])
  expect(shared.file.exists).toBe(true)
  deleteExportedFiles()
  expect(shared.file.exists).toBe(false)
  expect(other.exists).toBe(true)
})

it('has nothing to delete before the first export', () => {
  expect(deleteExportedFiles).not.toThrow()
})

it('passes on a failure to share', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Failed to share'))
  await expect(shareFile('puffs', 'csv', ['date'])).rejects.toThrow('Failed to share')
})

it('shares a backup as JSON, and reports how much of it is written', async () => {
  const shares = []
  await shareFile('backup', 'json', ['a'.repeat(100_000), 'b'.repeat(300_000)], share => shares.push(share))
  expect([shared.file.name, shared.mimeType, shared.text.length, shares]).toEqual(['backup.json', 'application/json', 400_000, [0.25, 1]])
})

it('reads a picked file of any type, and deletes it only where it is the app’s own copy', async () => {
  const file = new File(Paths.document, 'renamed.txt')
  file.write('커피')
  const pick = jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ canceled: false, result: file })
  const picked = await pickFile()
  expect(pick).toHaveBeenCalledWith({ mimeTypes: '*/*' })
  expect([picked.size, await picked.text()]).toEqual([6, '커피'])
  await picked.release?.()
  expect(file.exists).toBe(Platform.OS === 'android')

  pick.mockResolvedValueOnce({ canceled: true, result: null })
  expect(await pickFile()).toBeNull()
})
