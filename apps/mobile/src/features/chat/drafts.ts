/** What was typed and not sent, by user and group. It is kept while the app is open. */
export const drafts = new Map<string, string>()

export const hasDraft = (): boolean => [...drafts.values()].some((text) => text.trim() !== '')
