import type { OpeningHours } from '@ivf/domain/people';
import type { ReactNode } from 'react';
import { CheckField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import type { Bound } from '../../ui/forms/useForm';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { TARGET } from '../../ui/theme';

const DAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const USUAL = { opens: '08:00', closes: '17:00' };

export const ALWAYS_CLOSED: OpeningHours = DAYS.map(() => null);

export function HoursField({ value: hours, onChange, error }: Bound<OpeningHours>): ReactNode {
  const lines = DAYS.map((name, weekday) => {
    const day = hours[weekday];
    const set = (to: OpeningHours[number]): void =>
      onChange(hours.map((other, at) => (at === weekday ? to : other)));
    // A day that is opened starts like the last open one before it.
    const like = hours.slice(0, weekday).findLast(Boolean) ?? USUAL;
    return (
      <Line key={name}>
        <Row grow wrap gap="m">
          <Stack style={{ width: 3 * TARGET }}>
            <CheckField label={name} value={!!day} onChange={(open) => set(open ? like : null)} />
          </Stack>
          {day ? (
            <Row gap="m" style={{ flexGrow: 1 }}>
              <PickerField
                grow
                mode="time"
                label={`${name.slice(0, 3)} opens`}
                value={day.opens}
                onChange={(opens) => set({ ...day, opens })}
              />
              <PickerField
                grow
                mode="time"
                label={`${name.slice(0, 3)} closes`}
                value={day.closes}
                error={error && day.closes <= day.opens ? error : undefined}
                onChange={(closes) => set({ ...day, closes })}
              />
            </Row>
          ) : (
            <Hint>Closed</Hint>
          )}
        </Row>
      </Line>
    );
  });
  return (
    <Stack gap="xs">
      <Section title="Opening hours">{[...lines.slice(1), lines[0]]}</Section>
      <Hint colour={error ? 'red' : 'muted'}>
        {error ??
          'Patients see them in the chat. A change that she has not confirmed is raised before you close.'}
      </Hint>
    </Stack>
  );
}
