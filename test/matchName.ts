/** Matches an accessible name that is `name`, alone or followed by details: "White tee, Blue". */
export function matchName(name: string | RegExp): RegExp {
  return typeof name === 'string'
    ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(, |$)`)
    : name;
}
