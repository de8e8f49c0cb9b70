import { create } from 'zustand';

/** Starts a newer version that is ready. A phone gets its versions from its store, so there it is never set. */
export const useNewVersion = create<{ start?: () => void }>(() => ({}));
