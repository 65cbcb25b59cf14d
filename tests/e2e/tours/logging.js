export async function logging({ app, texts, peek }) {
  await app.launchSample()
  await peek('bulk', app.id('open-bulk'))
  await peek('run', app.id('run'))
  await peek('day', app.button(texts.today.wholeDay))
}

export async function history({ app, texts, peek, visit }) {
  await app.launchSample()
  await visit('history')
  await peek('entry', app.id('history-entry'))
  await peek('jump', app.button(texts.history.jump))
}
