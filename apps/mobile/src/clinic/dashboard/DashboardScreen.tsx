import type { Level } from '@ivf/domain/status/concern';
import { type ReactNode, useState } from 'react';
import { Screen } from '../../ui/Screen';
import { ConnectionWarning } from '../status/ConnectionWarning';
import { WithPatient } from '../WithPatient';
import { LevelCounts } from './LevelCounts';
import { StatusList } from './StatusList';

export function DashboardScreen(): ReactNode {
  const [level, setLevel] = useState<Level>();
  return (
    <WithPatient>
      {(open, openId) => (
        <Screen wide fixed title="Dashboard">
          <ConnectionWarning />
          <LevelCounts only={level} onChange={setLevel} />
          <StatusList key={level} level={level} openId={openId} onOpen={open} />
        </Screen>
      )}
    </WithPatient>
  );
}
