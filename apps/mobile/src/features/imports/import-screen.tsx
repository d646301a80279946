import type { Failure } from '@carpool/client'
import { type CalendarSource, calendarLink, IMPORTS } from '@carpool/contract'
import { LIMITS, type SheetChoices } from '@carpool/domain'
import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useNow } from '@/data/state'
import { pickFile } from '@/platform/pick-file'
import { Button } from '@/ui/button'
import { OneOf } from '@/ui/choices'
import { List, ListRow, Section } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { TextField } from '@/ui/text-field'
import { toast } from '@/ui/toast'
import { inGroup } from '../shell/subjects'
import { ClosuresStep } from './closures-step'
import { feedPath, feedState } from './feed-words'
import type { Reading } from './reading-notes'
import { TripsStep } from './trips-step'

const HINTS = {
  trips:
    'In TeamSnap, SportsEngine, GameChanger, Google, Outlook or Apple Calendar, look for "Subscribe" or "iCal". It is checked every hour, and no other family sees it.',
  closures: 'Most schools offer one on their calendar page. You choose which events are closures.',
}

export const ImportScreen = inGroup(function Import({ group }): ReactElement {
  const now = useNow(60_000)
  const [kind, setKind] = useState<keyof typeof HINTS>('trips')
  const [link, setLink] = useState('')
  const [fault, setFault] = useState<{ link?: string; other?: string }>({})
  const [reading, setReading] = useState<Reading>()
  const feeds = Object.values(group.feeds)

  /** Answers with why it could not be read, if it could not. */
  async function read(
    source: CalendarSource,
    sheet: SheetChoices = {},
  ): Promise<Failure | undefined> {
    const result = await client.call(IMPORTS.preview, { groupId: group.id, source, sheet })
    if (!result.ok) return result.failure
    async function correct(choices: SheetChoices): Promise<void> {
      const failure = await read(source, { ...sheet, ...choices })
      if (failure) toast(failure.message, { failed: true })
    }
    setReading({ source, choices: sheet, preview: result.value, correct })
    return undefined
  }

  async function readLink(): Promise<void> {
    const { data: url, error } = calendarLink.safeParse(link)
    if (!url) return setFault({ link: error?.issues[0]?.message })
    const failure = await read({ url })
    setFault({ [failure?.kind === 'refused' ? 'link' : 'other']: failure?.message })
  }

  async function readFile(): Promise<string | undefined> {
    const file = await pickFile()
    if (!file) return undefined
    if (file.size > LIMITS.calendarMegabytes * 1024 * 1024)
      return `That file is larger than ${LIMITS.calendarMegabytes} MB.`
    return (await read({ name: file.name, text: await file.text() }))?.message
  }

  if (reading) {
    const Step = kind === 'trips' ? TripsStep : ClosuresStep
    return <Step group={group} reading={reading} onBack={() => setReading(undefined)} />
  }
  return (
    <Screen
      title="Import a calendar"
      subtitle={group.info.name}
      back={`/groups/${group.id}`}
      footer={
        <>
          {fault.other ? <Notice tone="danger" title={fault.other} /> : null}
          <Button label="Preview" onPress={readLink} />
        </>
      }
    >
      <OneOf
        label="What is in it?"
        options={[
          { value: 'trips', label: 'Games and events', icon: 'flag' },
          { value: 'closures', label: 'School days off', icon: 'dayOff' },
        ]}
        value={kind}
        onChange={setKind}
      />
      <TextField
        label="Calendar link"
        placeholder="webcal://…"
        hint={HINTS[kind]}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={link}
        onChange={(text) => {
          setLink(text)
          setFault({})
        }}
        onSubmitEditing={readLink}
        error={fault.link}
      />
      <Button
        kind="secondary"
        icon="note"
        label="Choose an ICS or CSV file"
        onPress={async () =>
          setFault({ other: await readFile().catch(() => "That file couldn't be opened.") })
        }
      />
      {feeds.length > 0 && (
        <Section title="Already imported">
          <List>
            {feeds.map((feed) => (
              <ListRow
                key={feed.id}
                icon={feed.isLink ? 'link' : 'note'}
                title={feed.name}
                detail={feedState(feed, now)}
                onPress={() => router.push(feedPath(feed))}
              />
            ))}
          </List>
        </Section>
      )}
    </Screen>
  )
})
