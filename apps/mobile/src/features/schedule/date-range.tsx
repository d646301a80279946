import { field } from '@carpool/domain'
import type { ReactElement } from 'react'
import { z } from 'zod'
import type { Bound } from '@/ui/field'
import { Row, Stack } from '@/ui/layout'
import { MomentField } from '@/ui/moment-field'

export const dateRange = z.object({ firstDate: field.day, lastDate: field.day })

/** The last day follows the first along, so that one day off is one choice. */
export function DateRangeFields({
  first,
  last,
}: {
  first: Bound<string>
  last: Bound<string>
}): ReactElement {
  function moveFirst(day: string): void {
    first.onChange(day)
    if (last.value < day || last.value === first.value) last.onChange(day)
  }
  const half = { flexGrow: 1, flexBasis: 140 }
  return (
    <Row wrap gap={12} style={{ alignItems: 'flex-start' }}>
      <Stack style={half}>
        <MomentField mode="date" label="First day" {...first} onChange={moveFirst} />
      </Stack>
      <Stack style={half}>
        <MomentField mode="date" label="Last day" {...last} />
      </Stack>
    </Row>
  )
}
