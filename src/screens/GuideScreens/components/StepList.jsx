import { FactList } from './FactList'

/** A FactList whose rows are numbered in the order of `names`. */
export function StepList({ keyPrefix, names }) {
  const icons = names.map((name, index) => [name, `numeric-${index + 1}-circle`])
  return <FactList keyPrefix={keyPrefix} icons={Object.fromEntries(icons)} />
}
