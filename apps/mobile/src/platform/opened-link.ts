/** A ride link is for someone with no app, and opens in a browser. */
export const openedLinkToken: string | undefined = undefined
