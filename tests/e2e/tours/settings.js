export async function settings({ app, texts, peek, visit }) {
  await app.launchSample()
  await visit('settings')
  const rows = {
    'baseline': texts.settings.baseline,
    'goal': texts.settings.goal,
    'pace': texts.pace.label,
    'hold': texts.settings.hold,
    'costs': texts.settings.costs,
    'day-end': texts.dayEnd.title,
    'contact': texts.contact.title,
    'reminder': texts.reminder.channel,
    'language': texts.settings.language,
    'delete': texts.data.delete,
  }
  for (const [name, label] of Object.entries(rows)) await peek(`set-${name}`, app.button(new RegExp(`^${label}`)))
}

export async function premium({ app, texts, look }) {
  await app.launchSample({ premium: false })
  await app.page.goto('/triggers')
  await look('triggers-locked')
  await app.button(texts.insights.unlock).click()
  await look('paywall')
}
