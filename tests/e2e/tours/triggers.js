const filled = (text, name) => text.replace('{{name}}', name)

export async function triggers({ app, look, visit }) {
  await app.launchSample()
  await visit('triggers')
  await app.id('share-row').first().click()
  await app.id('pattern-total').waitFor()
  await look('trigger')
}

export async function myTriggers({ app, texts, look, peek, visit }) {
  await app.launchSample()
  await visit('my-triggers')
  await peek('new-trigger', app.button(texts.myTriggers.add))
  await peek('trigger-note', app.button(filled(texts.myTriggers.editNote, texts.trigger.stress)))
  await app.button(texts.myTriggers.reorder).click()
  await look('trigger-order')
}
