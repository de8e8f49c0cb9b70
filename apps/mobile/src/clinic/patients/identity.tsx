import type { Patient } from '@ivf/contract/patients';
import type { ReactNode } from 'react';
import { TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import type { Form } from '../../ui/forms/useForm';
import { Row } from '../../ui/layout';

/** What tells two patients of the same name apart. */
export function identityOf(
  patient: Omit<Patient, 'id' | 'displayName' | 'joinedAt' | 'accountClosedAt'> & Partial<Patient>,
): string {
  const { dateOfBirth, recordNumber, phone, email, joinedAt, accountClosedAt } = patient;
  const parts = [
    dateOfBirth && `Born ${dateOfBirth}`,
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
