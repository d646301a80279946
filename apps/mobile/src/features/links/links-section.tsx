import { type AgendaItem, idsOf, isCrew, isOpen, type RideLink, wordsFor } from '@carpool/domain'
import { type ReactElement, useState } from 'react'
import { act, can } from '@/data/commands'
import { useFamilies } from '@/data/state'
import { Button } from '@/ui/button'
import { choose, confirm, offer } from '@/ui/dialogs'
import { List, ListRow } from '@/ui/list'
import { LINK_COMMANDS, type LinkRequest, SendLinkSheet } from './send-link-sheet'

async function revoke({ group, ride }: AgendaItem, link: RideLink): Promise<void> {
  const words = wordsFor(group)
  const then =
    ride.status === 'scheduled'
      ? ` The ${words.ride} then needs a new ${words.driver}.`
      : ' They can then mark no more stops, and nobody sees where they are.'
  const body = `It stops working at once.${link.kind === 'driver' ? then : ''}`
  if (
    await confirm({
      title: `Revoke ${link.guestName}'s link?`,
      body,
      yes: 'Revoke link',
      danger: true,
    })
  )
    await act('revokeLink', { familyId: link.familyId, tokenHash: link.id })
}

/** My families' links to a ride, and the way to send one. */
export function LinksSection({
  item,
  now,
}: {
  item: AgendaItem
  now: number
}): ReactElement | null {
  const { group, occurrence, ride } = item
  const families = useFamilies()
  const [request, setRequest] = useState<LinkRequest>()
  const words = wordsFor(group)
  const sendersOf = (kind: RideLink['kind']): { value: string; label: string }[] =>
    families
      .filter(({ id }) => can(LINK_COMMANDS[kind], { ...idsOf(occurrence, ride), familyId: id }))
      .map(({ id, info }) => ({ value: id, label: `${info.name} family` }))
  const senders = { driver: sendersOf('driver'), follow: sendersOf('follow') }
  const links = families
    .flatMap((family) => Object.values(family.rideLinks))
    .filter(({ kind, occurrenceId, guestId }) =>
      kind === 'driver' ? isCrew(ride, guestId) : occurrenceId === occurrence.id,
    )
  if (
    !isOpen(occurrence, now) ||
    links.length + senders.driver.length + senders.follow.length === 0
  )
    return null

  async function begin(kind: RideLink['kind']): Promise<void> {
    const choices = senders[kind]
    const familyId =
      choices.length > 1 ? await choose('For which family?', choices) : choices[0]?.value
    if (familyId) setRequest({ kind, familyId })
  }

  const chooseKind = (): Promise<void> =>
    offer('Someone without the app', [
      senders.driver.length > 0 && {
        label: `Send a ${words.driver} link`,
        detail: `They ${words.drive} this ${words.ride} for your family`,
        icon: 'car',
        value: () => begin('driver'),
      },
      senders.follow.length > 0 && {
        label: 'Send a follow link',
        detail: 'They watch your children get there',
        icon: 'live',
        value: () => begin('follow'),
      },
    ])

  return (
    <>
      <List>
        {links.map((link) => (
          <ListRow
            key={link.id}
            icon="link"
            title={link.guestName}
            detail={link.kind === 'driver' ? `${words.Driver} link` : 'Follow link'}
            trailing={
              can('revokeLink', link) && (
                <Button
                  kind="quiet"
                  label="Revoke"
                  spoken={`Revoke ${link.guestName}'s link`}
                  onPress={() => revoke(item, link)}
                />
              )
            }
          />
        ))}
        {senders.driver.length + senders.follow.length > 0 && (
          <ListRow icon="share" title="Send to someone without the app" onPress={chooseKind} />
        )}
      </List>
      {request && <SendLinkSheet item={item} {...request} onClose={() => setRequest(undefined)} />}
    </>
  )
}
