import { getDashboard } from '@ivf/contract/status';
import { type Level, LEVELS } from '@ivf/domain/status/concern';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useRoute } from '../../data/queries';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, TARGET, useColours } from '../../ui/theme';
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
    <Row wrap gap="xs">
      {LEVELS.map((level) => (
        <Pressable
          key={level}
          role="button"
          aria-label={`${counts?.[level] ?? ''} ${LEVEL_WORDS[level]}, show ${only === level ? 'everyone' : 'only these'}`}
          onPress={() => onChange(only === level ? undefined : level)}
          style={({ pressed }) => ({
            flexGrow: 1,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: space.xs,
            minHeight: TARGET,
            paddingHorizontal: space.s,
            borderRadius: radius.control,
            borderWidth: 2,
            borderColor: colours[only === level ? level : 'surface'],
            backgroundColor:
              colours[only === level || pressed ? (`${level}Wash` as const) : 'surface'],
          })}
        >
          <Icon name={level} colour={level} size={16} />
          <Text size="heading">{counts?.[level] ?? '—'}</Text>
          <Text size="small" strong colour={level}>
            {LEVEL_WORDS[level]}
          </Text>
        </Pressable>
      ))}
    </Row>
  );
}
