/** A browser runs nothing of a closed page. Its reminders come from the server. */
export const syncInBackground: (sync: () => Promise<void>) => void = () => undefined;
