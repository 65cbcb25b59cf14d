export async function logging({ app, texts, peek }) {
  await app.launchSample()
  await peek('bulk', app.id('open-bulk'))
  await peek('run', app.id('run'))
  await peek('day', app.button(texts.day.edit))
}

export async function counter({ app, texts, look }) {
  await app.onboard()
  await app.id('open-bulk').click()
  await app.id('open-counter').click()
  await app.id('counter-input').fill('1000')
  await app.save()
  await app.button(texts.counter.title).click()
  await app.id('counter-input').fill('450')
  await app.sheet.getByRole('radio', { name: texts.counter.newDevice }).click()
  await look('counter')
}

export async function history({ app, texts, look, peek, visit }) {
  await app.launchSample()
  await visit('history')
  await peek('jump', app.button(texts.history.jump))
  await app.id('history-run').first().click()
  await look('open-run')
  await peek('entry', app.id('history-entry'))
}
