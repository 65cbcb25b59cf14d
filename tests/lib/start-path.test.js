import { redirectSystemPath } from '@/app/+native-intent'

it.each(['vape-reduction-tracker:///', 'vape-reduction-tracker-dev://', '/'])('starts a launch from %s at Today', (path) => {
  expect(redirectSystemPath({ path, initial: true })).toBe('/today')
})

it.each(['vape-reduction-tracker://sos', 'vape-reduction-tracker:///plan', 'exp+app://expo-development-client/?url=x'])('follows the link %s', (path) => {
  expect(redirectSystemPath({ path, initial: true })).toBe(path)
})
