/** A callback for story props whose calls have no effect. */
export function noop(): void {}
