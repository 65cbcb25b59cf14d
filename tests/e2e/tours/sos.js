export async function sos({ app, look, visit }) {
  await app.launchSample()
  await visit('sos')
  await app.page.getByRole('radio', { name: '7' }).click()
  for (const step of ['breathe', 'distract', 'wave', 'act']) {
    await app.id('sos-next').click()
    await look(`sos-${step}`)
  }
}
