import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { deleteExportedFiles, shareCsv } from '@/lib/export-file'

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
  await shareCsv('puffs.csv', ['date,trigger\r\n', '2027-01-05,posiłek\r\n', '2027-01-06,커피\r\n'])
  expect(shared.text).toBe('date,trigger\r\n2027-01-05,posiłek\r\n2027-01-06,커피\r\n')
  expect(shared.file.name).toBe('puffs.csv')
  expect(shared.mimeType).toBe('text/csv')
})

it('replaces an earlier export of the same name', async () => {
  await shareCsv('puffs.csv', ['a long first export'])
  await shareCsv('puffs.csv', ['second'])
  expect(shared.text).toBe('second')
})

it('keeps the file for the receiving app, then deletes exports and nothing else', async () => {
  const other = new File(Paths.cache, 'font.ttf')
  other.create()
  await shareCsv('puffs.csv', ['date'])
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
  await expect(shareCsv('puffs.csv', ['date'])).rejects.toThrow('Failed to share')
})
