import type { CalendarPreview, CalendarSource, SheetReading } from '@carpool/contract'
import {
  type DateOrder,
  type GroupState,
  type SheetChoices,
  type SheetColumn,
  sheetColumn,
} from '@carpool/domain'
import { type ReactElement, useState } from 'react'
import { Button } from '@/ui/button'
import { OneOf } from '@/ui/choices'
import { choose } from '@/ui/dialogs'
import { List, ListRow, Section } from '@/ui/list'
import { Notice } from '@/ui/notice'

/** A link or a file as the server read it. `correct` has it read again another way. */
export interface Reading {
  source: CalendarSource
  choices: SheetChoices
  preview: CalendarPreview
  correct(choices: SheetChoices): Promise<void>
}

export interface StepProps {
  group: GroupState
  reading: Reading
  onBack(): void
}

const COLUMN_LABELS: Record<SheetColumn, string> = {
  date: 'Date',
  time: 'Start time',
  endDate: 'End date',
  endTime: 'End time',
  arrival: 'Arrival',
  title: 'Name',
  type: 'Kind of event',
  home: 'Home team',
  away: 'Away team',
  opponent: 'Opponent',
  location: 'Place',
  address: 'Address',
  description: 'Notes',
  allDay: 'All day',
  status: 'Status',
}

function SheetFields({ sheet, reading }: { sheet: SheetReading; reading: Reading }): ReactElement {
  const hasDates = typeof sheet.columns.date === 'number'
  const [showColumns, setShowColumns] = useState(!hasDates)
  const nameOf = (index: number | null = null): string =>
    index === null ? 'Not in this sheet' : sheet.headers[index] || `Column ${index + 1}`

  async function pick(column: SheetColumn): Promise<void> {
    const choices = [...sheet.headers.keys(), null].map((value) => ({
      value,
      label: nameOf(value),
    }))
    const index = await choose(COLUMN_LABELS[column], choices, 'Which column holds this?')
    if (index !== undefined)
      await reading.correct({ columns: { ...reading.choices.columns, [column]: index } })
  }

  return (
    <>
      {!hasDates && <Notice title="Which column holds the dates?" body="Tap Date to choose it." />}
      {sheet.ambiguousDate !== null && (
        <OneOf<DateOrder | undefined>
          label={`How is ${sheet.ambiguousDate} written?`}
          options={[
            { value: 'day-first', label: 'Day first' },
            { value: 'month-first', label: 'Month first' },
          ]}
          value={sheet.dateOrder ?? undefined}
          onChange={(dateOrder) => reading.correct({ dateOrder })}
        />
      )}
      {showColumns && (
        <Section title="Columns">
          <List>
            {sheetColumn.options.map((column) => (
              <ListRow
                key={column}
                title={COLUMN_LABELS[column]}
                detail={nameOf(sheet.columns[column])}
                onPress={() => pick(column)}
              />
            ))}
          </List>
        </Section>
      )}
      <Button
        kind="quiet"
        label={showColumns ? 'Hide the columns' : 'Check the columns'}
        onPress={() => setShowColumns(!showColumns)}
      />
    </>
  )
}

/** What could not be read, and the questions that a spreadsheet raises. */
export function ReadingNotes({ reading }: { reading: Reading }): ReactElement {
  const { sheet, problems, events } = reading.preview
  const isAnswered = !sheet || (sheet.dateOrder !== null && typeof sheet.columns.date === 'number')
  return (
    <>
      {sheet && <SheetFields sheet={sheet} reading={reading} />}
      {problems.length > 0 && <Notice title="Not all of it was read" body={problems.join('\n')} />}
      {isAnswered && events.length === 0 && (
        <Notice
          title="No events in the coming year"
          body="This may be last season's calendar. Go back to try another."
        />
      )}
    </>
  )
}
