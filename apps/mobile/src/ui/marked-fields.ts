import { createContext, createRef } from 'react'
import type { ScrollView, View } from 'react-native'
import { MARGIN } from './theme'

/** A screen's fields that show an error, so that its form can bring the first into view. */
export class MarkedFields {
  readonly scroller = createRef<ScrollView>()
  readonly content = createRef<View>()
  readonly fields = new Set<View>()

  showFirst(): void {
    const content = this.content.current
    if (!content) return
    let highest = Number.POSITIVE_INFINITY
    for (const field of this.fields) {
      field.measureLayout(content, (_, top) => {
        highest = Math.min(highest, top)
        this.scroller.current?.scrollTo({ y: highest - MARGIN })
      })
    }
  }
}

export const ScreenFields = createContext(new MarkedFields())
