import { type FunctionComponent, memo, type NamedExoticComponent } from 'react'

/** `memo` for a component whose props are a little plain data, made afresh at each render. */
export function memoByValue<Props extends object>(
  Component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(Component, (before, after) => JSON.stringify(before) === JSON.stringify(after))
}
