import type { InputOf } from '@ivf/contract/route';
import type { getDashboard } from '@ivf/contract/status';
import { create } from 'zustand';

export type Filters = Omit<InputOf<typeof getDashboard>['query'], 'limit' | 'cursor'>;

/** What the dashboard is narrowed to. "Next patient" keeps to the same nurse and phase. */
export const useFilters = create<Filters>(() => ({}));
