/** What typed text means, or a message that says how to put it right. */
export type Reading<Value> = { value: Value } | { problem: string };
