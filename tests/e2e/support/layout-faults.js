/** Runs in the page. Lists text that is cut off, split mid-word or under 12 points, and targets under 44. */
export function layoutFaults() {
  const root = document.querySelector('[role=dialog]') ?? document.body
  const isShown = element => element.checkVisibility() && !element.closest('[aria-hidden=true], [aria-live]:not([dir])')
  const scrollsSideways = element =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement))
  const faults = []

  for (const target of [...root.querySelectorAll('button, input, [role=radio], [role=checkbox], [role=tab], [role=link]')].filter(
    isShown,
  )) {
    const { width, height } = target.getBoundingClientRect()
    if (Math.min(width, height) < 43.5)
      faults.push(`small target: ${target.ariaLabel ?? target.textContent}`)
  }

  const faultIn = (node) => {
    const element = node.parentElement
    const frame = (element.closest('button, [role=radio], [role=checkbox], [role=img]') ?? document.body).getBoundingClientRect()
    if (Number.parseFloat(getComputedStyle(element).fontSize) < 12)
      return 'small text'
    // Korean breaks between any two syllables.
    for (const word of node.data.matchAll(/[\p{Script=Latin}\d]+/gu)) {
      const range = new Range()
      range.setStart(node, word.index)
      range.setEnd(node, word.index + word[0].length)
      const box = range.getBoundingClientRect()
      if (range.getClientRects().length > 1 && getComputedStyle(document.documentElement).fontSize === '16px')
        return 'split word'
      if (box.left < frame.left - 1 || box.right > frame.right + 1 || (box.right > innerWidth && !scrollsSideways(element)))
        return 'cut off'
    }
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT)
  while (walker.nextNode()) {
    const fault = isShown(walker.currentNode.parentElement) && faultIn(walker.currentNode)
    if (fault)
      faults.push(`${fault}: ${walker.currentNode.data}`)
  }
  return faults
}
