import { create } from 'zustand'

const USUAL_REM_PX = 16

export const useTextScale = create(() => 1)

// A browser has no event for a change in its font setting, but a box that is sized by it does.
const gauge = document.body.appendChild(document.createElement('div'))
gauge.style.cssText = 'position: absolute; width: 1rem'
new ResizeObserver(([entry]) => {
  if (entry) useTextScale.setState(entry.contentRect.width / USUAL_REM_PX)
}).observe(gauge)
