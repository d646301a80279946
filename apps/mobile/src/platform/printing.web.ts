let frame: HTMLIFrameElement | undefined

/** Expo's web version prints the app's own page whatever it is given, so this uses a frame. */
export async function printPage(html: string): Promise<void> {
  frame?.remove()
  const page = Object.assign(document.createElement('iframe'), { srcdoc: html, title: 'To print' })
  page.setAttribute('aria-hidden', 'true')
  page.tabIndex = -1
  page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0'
  page.addEventListener('load', () => page.contentWindow?.print())
  frame = document.body.appendChild(page)
}
