import type { ViewProps } from 'react-native';

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** On the web, the up and down arrows move the focus through the parts of a view that `stops` selects. */
export function arrowKeys(stops: string): ViewProps {
  // Captured, because a text field keeps its keys to itself.
  const onKeyDownCapture = (event: KeyboardEvent & { currentTarget: HTMLElement }): void => {
    const step = STEPS[event.key];
    if (!step) return;
    const all = [...event.currentTarget.querySelectorAll<HTMLElement>(stops)];
    const index = all.findIndex((stop) => stop === event.target);
    if (index < 0) return;
    event.preventDefault();
    all[index + step]?.focus();
  };
  return { onKeyDownCapture } as unknown as ViewProps;
}
