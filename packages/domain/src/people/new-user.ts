import type { User } from '../model'

export function newUser(
  details: Pick<User, 'id' | 'email' | 'displayName' | 'locale' | 'createdAt'>,
): User {
  return {
    ...details,
    phone: null,
    seats: null,
    silencedTopics: [],
    emailAlerts: false,
    mutedUserIds: [],
  }
}
