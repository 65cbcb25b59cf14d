/** Installs helpers in the page, for tests that go through every control. */
export function installControls() {
  const selector = 'button, a, input, [role=radio], [role=checkbox], [role=tab], [role=link]'
  const isLive = element => element.checkVisibility() && !element.closest('[aria-hidden=true], [inert]')
  const all = () => [...document.querySelectorAll(selector)].filter(isLive)
  const tappable = () => all().filter(element => !element.matches('input, [aria-disabled=true]'))
  // Rows that differ only in their figures are one kind.
  const kindOf = element => element.dataset.testid ?? (element.ariaLabel ?? element.textContent).replace(/\d+/g, '#')
  const find = kind => tappable().find(element => kindOf(element) === kind)

  const scrollTo = (kind) => {
    find(kind).scrollIntoView({ block: 'center', inline: 'center' })
    return find(kind).getBoundingClientRect()
  }

  const tapAt = (clientX, clientY) => {
    const target = document.elementFromPoint(clientX, clientY)
    for (const type of ['mousedown', 'mouseup', 'click'])
      target.dispatchEvent(new MouseEvent(type, { clientX, clientY, bubbles: true, cancelable: true, detail: 1 }))
    const control = target.closest(`${selector}, [data-testid=sheet-outside]`)
    return control && kindOf(control)
  }

  /** The part of an element that its scrolling ancestors leave in view. */
  const shownBox = (element) => {
    let { top, bottom, left, right } = element.getBoundingClientRect()
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowY === 'auto') {
        top = Math.max(top, parent.getBoundingClientRect().top)
        bottom = Math.min(bottom, parent.getBoundingClientRect().bottom)
      }
    }
    return { top, bottom, left, right }
  }

  window.controls = {
    kinds: () => [...new Set(tappable().map(kindOf))],
    has: kind => Boolean(find(kind)),
    place: () => ({
      path: location.pathname,
      step: document.querySelector('[role=progressbar][aria-valuenow]')?.ariaLabel,
      sheet: document.querySelector('[role=dialog]')?.ariaLabel,
    }),
    /** False while its sheet is still rising. */
    isOnScreen(kind) {
      const { y, height } = scrollTo(kind)
      return y + height / 2 < innerHeight
    },
    /** Gives the kind of control that each tap reached. The gap is a timer of the page, so a busy machine cannot stretch it. */
    async doubleTap(kind, gap) {
      const { x, y, width, height } = scrollTo(kind)
      const second = new Promise(resolve => setTimeout(() => resolve(tapAt(x + width / 2 + 6, y + height / 2 - 6)), gap))
      return [tapAt(x + width / 2, y + height / 2), await second]
    },
    underNotice() {
      const notices = [...document.querySelectorAll('[data-testid=notice]')].filter(element => element.checkVisibility())
      const overlaps = (a, b) => Math.min(a.bottom, b.bottom) > Math.max(a.top, b.top) && a.left < b.right && b.left < a.right
      const isCovered = element => notices.some(notice => !notice.contains(element) && overlaps(shownBox(element), notice.getBoundingClientRect()))
      return all().filter(isCovered).map(kindOf)
    },
  }
}

/** Stops the browser's animation clock, so that only `page.clock` can end a guard. */
export async function holdAnimations(page) {
  const session = await page.context().newCDPSession(page)
  await session.send('Animation.enable')
  await session.send('Animation.setPlaybackRate', { playbackRate: 0 })
}
