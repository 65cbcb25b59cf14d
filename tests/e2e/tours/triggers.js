export async function triggers({ app, texts, peek, visit }) {
  await app.launchSample()
  await visit('triggers')
  await visit('my-triggers')
  await peek('new-trigger', app.button(texts.myTriggers.add))
}
