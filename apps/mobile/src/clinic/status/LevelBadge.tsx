import type { Level } from '@ivf/domain/status/concern';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/notices';

export const LEVEL_WORDS: Record<Level, string> = { red: 'Red', amber: 'Amber', green: 'Green' };

export function LevelBadge({ level }: { level: Level }): ReactNode {
  return <Badge tone={level} word={LEVEL_WORDS[level]} />;
}
