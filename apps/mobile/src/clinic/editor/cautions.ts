import type { Confirm } from '../../ui/useConfirm';

/** True if there is nothing to ask, or staff have read the cautions and go ahead. */
export async function clearedBy(confirm: Confirm, cautions: string[]): Promise<boolean> {
  if (cautions.length === 0) return true;
  return confirm({
    title: 'Check this order',
    warnings: [...new Set(cautions)],
    yes: 'It is right, go ahead',
  });
}
