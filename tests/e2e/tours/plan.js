export async function progress({ app, visit }) {
  await app.launchSample()
  await visit('progress')
  await visit('milestones')
}

export async function plan({ app, texts, look, peek, visit }) {
  await app.launchSample()
  await visit('plan')
  await peek('level', app.button(texts.level.title))
  await visit('review')
  await app.id('review-day').nth(2).click()
  await look('review-preview')
}
