// Phones get new releases from their stores.

export function keepAppCurrent(): void {}

export function takeReleaseWhenIdle(_isSafe: () => boolean): () => void {
  return () => {}
}
