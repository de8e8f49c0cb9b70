import type { PatientStatus } from '@ivf/domain/status/status';
import type { ReactNode } from 'react';
import { Hint, Text } from '../../ui/Text';

/** Why she has her level: an override and what has arisen since, her own reasons and her skips. */
export function Reasons({ status, lines }: { status: PatientStatus; lines?: number }): ReactNode {
  const { override, reasons, newReasons, skips } = status;
  const others = reasons.filter((reason) => !newReasons.includes(reason));
  return (
    <>
      {override && <Text size="small">{`Override by ${override.setBy}: ${override.reason}`}</Text>}
      {newReasons.map((reason) => (
        <Text key={reason} size="small" strong colour="red">{`Since the override: ${reason}`}</Text>
      ))}
      {others.length > 0 && (
        <Text size="small" numberOfLines={lines} colour={override ? 'muted' : 'ink'}>
          {others.join(' · ')}
        </Text>
      )}
      {skips.map(({ name, reason }, index) => (
        <Hint key={index}>{`Skipped ${name}: ${reason}`}</Hint>
      ))}
    </>
  );
}

export function adherenceText({ adherence }: PatientStatus): string {
  return adherence === null ? '—' : `${adherence}%`;
}
