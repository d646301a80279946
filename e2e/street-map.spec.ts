import { expect, ridePath, schoolWeek, test } from './fixtures'

const STYLE = {
  version: 8,
  sources: {
    park: {
      type: 'geojson',
      attribution: 'Test streets',
      data: { type: 'Point', coordinates: [-73.7, 40.725] },
    },
  },
  layers: [
    { id: 'ground', type: 'background', paint: { 'background-color': '#e8efe0' } },
    {
      id: 'park',
      type: 'circle',
      source: 'park',
      paint: { 'circle-radius': 60, 'circle-color': '#9c9' },
    },
  ],
}

test.use({ serverOptions: { settings: { MAP_STYLE_URL: 'http://127.0.0.1:9/style.json' } } })

test("the web map draws the operator's style, with its credit, under the stops", async ({
  server,
  phone,
}, testInfo) => {
  const {
    parents: [sam],
    on,
  } = await schoolWeek(server)
  const page = await phone(sam)
  await page.route('**/style.json', (route) =>
    route.fulfill({ json: STYLE, headers: { 'access-control-allow-origin': '*' } }),
  )
  await page.goto(ridePath(on('11'), '/drive'))
  await expect(page.locator('canvas.maplibregl-canvas')).toBeVisible()
  await expect(page.getByText('Test streets')).toBeAttached()
  const drawing = page.getByRole('img', { name: 'A map of 3 stops.' })
  for (const mark of [1, 2, 'flag']) await expect(drawing.getByTestId(`stop-${mark}`)).toBeVisible()
  await page.screenshot({ path: testInfo.outputPath('map.png') })
})
