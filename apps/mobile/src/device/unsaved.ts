/** Has the system ask before typed text is lost to a reload. A phone has no reload. */
export const useUnsaved: (unsaved: boolean) => void = () => undefined;
