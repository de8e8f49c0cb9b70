import { getDashboard } from '@ivf/contract/status';
import { type Level, LEVELS } from '@ivf/domain/status/concern';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useRoute } from '../../data/queries';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { COLUMN, radius, space, TARGET, useColours } from '../../ui/theme';
import { LEVEL_WORDS } from '../status/LevelBadge';

interface Props {
  only: Level | undefined;
  onChange: (only: Level | undefined) => void;
}

/** How many patients are at each level. Pressing one lists only those; pressing it again, everyone. */
export function LevelCounts({ only, onChange }: Props): ReactNode {
  const colours = useColours();
  const counts = useRoute(getDashboard, { query: { limit: 1 } }).data?.counts;
  return (
    <Row wrap style={{ maxWidth: COLUMN }}>
      {LEVELS.map((level) => (
        <Pressable
          key={level}
          role="button"
          aria-label={`${counts?.[level] ?? ''} ${LEVEL_WORDS[level]}, show ${only === level ? 'everyone' : 'only these'}`}
          onPress={() => onChange(only === level ? undefined : level)}
          style={({ pressed }) => ({
            flexGrow: 1,
            flexBasis: 2 * TARGET,
            paddingHorizontal: space.m,
            paddingVertical: space.s,
            borderRadius: radius.surface,
            borderWidth: 2,
            borderColor: colours[only === level ? level : 'surface'],
            backgroundColor:
              colours[only === level || pressed ? (`${level}Wash` as const) : 'surface'],
          })}
        >
          <Text size="title">{counts?.[level] ?? '—'}</Text>
          <Row gap="xs">
            <Icon name={level} colour={level} size={16} />
            <Text size="small" strong colour={level}>
              {LEVEL_WORDS[level]}
            </Text>
          </Row>
        </Pressable>
      ))}
    </Row>
  );
}
