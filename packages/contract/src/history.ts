import { field, historyEntry, messageRow, onGroup } from '@carpool/domain'
import { z } from 'zod'
import { endpoint } from './endpoint'

export const HISTORY = {
  messages: endpoint({
    method: 'POST',
    path: '/api/history/messages',
    summary: 'A page of older chat messages, newest first',
    input: z.object({ ...onGroup.ids, before: field.instant }),
    output: z.array(messageRow),
  }),
  drives: endpoint({
    method: 'POST',
    path: '/api/history/drives',
    summary: 'A page of completed trips, newest first',
    input: z.object({
      ...onGroup.ids,
      before: z.object({ at: field.instant, id: field.id }).nullable(),
    }),
    output: z.object({ entries: z.array(historyEntry), more: z.boolean() }),
  }),
  familyData: endpoint({
    method: 'POST',
    path: '/api/history/family',
    summary: "Everything stored about a family and the caller's own account",
    input: z.object({ familyId: field.id }),
    output: z.record(z.string(), z.unknown()),
  }),
  csv: endpoint({
    method: 'POST',
    path: '/api/history/csv',
    summary: "A group's whole driving history, as CSV",
    input: z.object(onGroup.ids),
    output: z.object({ csv: z.string() }),
  }),
}
