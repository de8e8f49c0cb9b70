import { useEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import { steadyRows } from './steadyRows';

/** A pointer that was left lying on the list must not keep a new red out of sight. */
const AT_REST_MS = 10_000;

type Pointing = Pick<ViewProps, 'onPointerMove' | 'onPointerLeave'>;

/** The rows to draw, and the handlers that tell when she is pointing at them. */
export function useSteadyRows<Row extends { patientId: string }>(
  fetched: Row[] | undefined,
): [Row[], Pointing] {
  const [pointing, setPointing] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const [drawn, setDrawn] = useState({ fetched, pointing, rows: fetched ?? [] });
  if (drawn.fetched !== fetched || drawn.pointing !== pointing) {
    setDrawn({ fetched, pointing, rows: steadyRows(drawn.rows, fetched ?? [], pointing) });
  }

  return [
    drawn.rows,
    {
      onPointerMove() {
        setPointing(true);
        clearTimeout(timer.current);
        timer.current = setTimeout(() => setPointing(false), AT_REST_MS);
      },
      onPointerLeave: () => setPointing(false),
    },
  ];
}
