/** Something that the person at the shell can fix. It is printed as one line, with no stack. */
export class StartError extends Error {}
