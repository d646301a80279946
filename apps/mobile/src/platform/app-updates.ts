/** Phones get new releases from their stores. */
export function keepAppCurrent(): void {}
