import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * The rows to draw after a fetch. An unchanged row keeps its identity wherever it moves, so one
 * status change redraws one row. While she is pointing at the list, rows keep their places too:
 * they change where they stand, none leaves, and new ones join at the end.
 */
export function steadyRows<Row extends { patientId: string }>(
  shown: readonly Row[],
  fetched: readonly Row[],
  holdPlaces: boolean,
): Row[] {
  const before = new Map(shown.map((row) => [row.patientId, row]));
  // A patient whose level changed between two pages is in both.
  const after = new Map(
    fetched.map((row) => [row.patientId, replaceEqualDeep(before.get(row.patientId), row)]),
  );
  return [...(holdPlaces ? new Map([...before, ...after]) : after).values()];
}
