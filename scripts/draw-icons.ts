// Draws the app's icons: a route past two stops to a destination. Run it with `npx tsx`.
import { chromium } from '@playwright/test'
import { executablePath } from './chromium.js'

const MARK = `
  <g fill="none" stroke="#fff" stroke-width="5.5" stroke-linecap="round">
    <circle cx="32" cy="67" r="6"/><path d="M38 67h4a8 8 0 0 0 8-8v-2"/>
    <circle cx="50" cy="51" r="6"/><path d="M50 45v-2a8 8 0 0 1 8-8h2"/>
  </g>
  <circle cx="67" cy="35" r="10" fill="#fff"/>`

const ICONS: [file: string, size: number, ground: string, box: string][] = [
  ['assets/icon.png', 1024, '#1D4ED8', '6 6 88 88'],
  ['assets/mark.png', 1024, 'none', '-5 -5 110 110'],
  ['assets/notification.png', 96, 'none', '20 20 60 60'],
  ['public/icons/192.png', 192, '#1D4ED8', '6 6 88 88'],
  ['public/icons/512.png', 512, '#1D4ED8', '6 6 88 88'],
]

const browser = await chromium.launch({ executablePath })
for (const [file, size, ground, box] of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } })
  await page.setContent(
    `<body style="margin:0"><svg viewBox="${box}" style="display:block;background:${ground}">${MARK}</svg>`,
  )
  await page.screenshot({ path: `apps/mobile/${file}`, omitBackground: true })
}
await browser.close()
