/** An expected failure whose message says what to do. It is printed without a stack trace. */
export class ScriptError extends Error {}
