export async function atZero({ app, look }) {
  await app.onboard({ baseline: 1 })
  await app.tapSlowly(1)
  await app.liveDays(8, [null, null, null])
  await look('today-at-zero')
}

export async function allWeeks({ app, look }) {
  await app.launchSample()
  await app.openOnDay(400, '/progress')
  await look('progress-after-a-year')
}
