export async function today({ app, look }) {
  await app.launchSample()
  await look('today')
  await app.tapSlowly(3)
  await app.id('trigger-coffee').click()
  await look('tagging')
}

export async function firstWeek({ app, texts, look }) {
  await app.onboard({ baseline: 1500 })
  await look('first-day')
  await app.button(texts.prompt.setUpDay.action).click()
  await app.id('total-input').fill('1500')
  await look('day-total')
  await app.save()
  await app.page.reload()
  await app.expectRing(1500, 1500)
  await look('full-ring')
  await app.openOnDay(9)
  await look('review-prompt')
}
