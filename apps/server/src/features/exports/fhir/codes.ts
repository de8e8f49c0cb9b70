import type { Quantity as Level } from '@ivf/domain/monitoring/records';
import type { CodeableConcept, Quantity, Reference } from '@medplum/fhirtypes';

const UCUM: Record<string, string> = {
  iu: '[IU]',
  mg: 'mg',
  mcg: 'ug',
  g: 'g',
  ml: 'mL',
  mm: 'mm',
  cm: 'cm',
  tablet: '{tablet}',
  tablets: '{tablet}',
  'pg/ml': 'pg/mL',
  'ng/ml': 'ng/mL',
  'ng/l': 'ng/L',
  'mcg/l': 'ug/L',
  'pmol/l': 'pmol/L',
  'nmol/l': 'nmol/L',
  'miu/ml': 'm[IU]/mL',
  'mu/ml': 'm[IU]/mL',
  'iu/l': '[IU]/L',
  'u/l': '[IU]/L',
};
const UNIT_CODES = new Map(Object.entries(UCUM));

/** A unit that could mean two things, such as "units", keeps its words and gets no code. */
export function quantity(value: number, unit: string): Quantity {
  const code = UNIT_CODES.get(unit.toLowerCase());
  return { value, unit, ...(code && { system: 'http://unitsofmeasure.org', code }) };
}

/** LOINC has one code for a hormone by mass, and another for it by moles. */
export function loincOf({ kind, unit }: Level): string {
  const molar = unit.includes('mol');
  return {
    estradiol: molar ? '14715-7' : '2243-4',
    progesterone: molar ? '14890-8' : '2839-9',
    lh: '10501-5',
    fsh: '15067-2',
    hcg: '21198-7',
    lining: '12145-9',
  }[kind];
}

export function coded(
  system: string,
  code: string | null | undefined,
  text?: string,
): CodeableConcept {
  return { ...(code && { coding: [{ system, code }] }), text };
}

export const urlOf = (id: string): string => `urn:uuid:${id}`;

export function to(id: string): Pick<Reference, 'reference'> {
  return { reference: urlOf(id) };
}

/** FHIR allows no empty list. */
export function unlessEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}
