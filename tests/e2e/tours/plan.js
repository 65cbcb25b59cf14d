export async function progress({ app, visit }) {
  await app.launchSample()
  await visit('progress')
  await visit('milestones')
}

export async function plan({ app, peek, visit }) {
  await app.launchSample()
  await visit('plan')
  await peek('level', app.id('change-budget'))
  await visit('review')
  await peek('review-day', app.id('review-day'))
}

export async function lightDays({ app, look, visit }) {
  await app.onboard()
  await app.liveDays(6, [30, null])
  await app.openOnDay(8)
  await look('question')
  await visit('review')
}
