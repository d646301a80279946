import { LINK_PATH } from '@carpool/domain'

/** The token of the ride link that this page was loaded by, if it was. */
export const openedLinkToken: string | undefined =
  window.location.pathname === LINK_PATH ? window.location.hash.slice(1) : undefined

// A second link differs only in its fragment, for which a browser loads nothing.
if (openedLinkToken !== undefined)
  window.addEventListener('hashchange', () => window.location.reload())
