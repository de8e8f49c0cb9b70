import { expect, test } from 'vitest';
import { byVisit } from './visits';

const entry = (time, description, fields = {}) => ({
  ...{ at: `2027-05-10T${time}:00.000Z`, actorId: 'nora', patientId: 'pat', kind: 'view' },
  description,
  ...fields,
});

test('one look at a patient is one line, and each change has its own', () => {
  const entries = [
    entry('14:30', 'Plan'),
    entry('14:30', 'Plan', { actorId: 'dan' }),
    entry('14:29', 'Status'),
    entry('14:26', 'Plan'),
    entry('14:25', 'Answers'),
    entry('14:24', 'Edit', { kind: 'change' }),
    entry('14:24', 'Edit', { kind: 'change' }),
    entry('14:23', 'Plan'),
    entry('14:23', 'Plan', { patientId: 'ada' }),
  ];
  expect(byVisit(entries).map(({ what }) => what.join())).toEqual([
    ...['Plan,Status', 'Plan', 'Answers', 'Edit', 'Edit', 'Plan', 'Plan'],
  ]);
});
