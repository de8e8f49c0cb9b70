import type { Patient } from '@ivf/contract/patients';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { ReactNode } from 'react';
import { TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import type { Form } from '../../ui/forms/useForm';
import { Row } from '../../ui/layout';

// With the month as a word, no reader takes it for the day.
const birthdays = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

export const bornOn = (date: PlainDate): string => `Born ${birthdays.format(new Date(date))}`;

/** What tells two patients of the same name apart. */
export function identityOf(
  patient: Omit<Patient, 'id' | 'displayName' | 'joinedAt' | 'accountClosedAt'> & Partial<Patient>,
): string {
  const { dateOfBirth, recordNumber, phone, email, joinedAt, accountClosedAt } = patient;
  const parts = [
    dateOfBirth && bornOn(dateOfBirth),
    recordNumber && `No. ${recordNumber}`,
    phone,
    email,
    accountClosedAt ? 'Account closed at her request' : joinedAt === null && 'Not joined yet',
  ];
  return parts.filter(Boolean).join(' · ');
}

type Identity = Record<'displayName' | 'dateOfBirth' | 'recordNumber' | 'phone', string>;

export function IdentityFields({ field }: Pick<Form<Identity>, 'field'>): ReactNode {
  return (
    <>
      <TextField label="Name" {...field('displayName')} />
      <Row wrap gap="m">
        <PickerField grow mode="date" label="Date of birth" {...field('dateOfBirth')} />
        <TextField grow label="Record number" {...field('recordNumber')} />
        <TextField grow label="Phone" inputMode="tel" {...field('phone')} />
      </Row>
    </>
  );
}
