import type { Anchor, AnchorRule, Point } from '@ivf/domain/protocols/anchors';
import type { ProtocolDrug, ProtocolVisit } from '@ivf/domain/protocols/records';
import type { TriggerDrug } from '@ivf/domain/triggers/records';

// A model wrote these from general descriptions of treatment. No clinician has checked them.

export const on = (anchor: Anchor, days = 0): Point => ({ anchor, days });
export const estimate = (anchor: Anchor, after: Point): AnchorRule => ({
  anchor,
  after,
  estimated: true,
});
export const exactly = (anchor: Anchor, after: Point): AnchorRule => ({
  anchor,
  after,
  estimated: false,
});

type Drug = Omit<ProtocolDrug, 'start' | 'end'>;
export const give = (drug: Drug, start: Point, end: Point | null): ProtocolDrug => ({
  ...drug,
  start,
  end,
});

const CALL = 'Phone the clinic the same day. Do not take two doses together.';
const UNDER_SKIN = {
  route: 'injection',
  method: 'subcutaneous',
  windowMin: 60,
  ifMissed: CALL,
} as const;
const BY_MOUTH = { route: 'oral', unit: 'mg', windowMin: 120, ifMissed: CALL } as const;

export const FSH: Drug = {
  ...UNDER_SKIN,
  name: 'Gonal-f',
  rxcui: '1594334',
  dose: 225,
  unit: 'IU',
  times: ['20:00'],
};
export const MENOPUR: Drug = {
  ...FSH,
  name: 'Menopur',
  rxcui: '753990',
  dose: 75,
  concentration: { dose: 75, draw: 1, drawUnit: 'vials' },
};
export const GANIRELIX: Drug = {
  ...UNDER_SKIN,
  name: 'Ganirelix',
  rxcui: '855200',
  dose: 250,
  unit: 'mcg',
  times: ['08:00'],
  callToday: true,
};
export const LEUPROLIDE: Drug = {
  ...UNDER_SKIN,
  name: 'Leuprolide',
  rxcui: '545835',
  dose: 1,
  unit: 'mg',
  times: ['20:00'],
  concentration: { dose: 1, draw: 20, drawUnit: 'marks' },
};
/** What to draw depends on the pharmacy's mix, so it is left for the clinic to fill in. */
export const MICRODOSE: Drug = {
  ...UNDER_SKIN,
  name: 'Leuprolide, microdose',
  dose: 40,
  unit: 'mcg',
  times: ['08:00', '20:00'],
};
export const LETROZOLE: Drug = {
  ...BY_MOUTH,
  name: 'Letrozole',
  rxcui: '200064',
  dose: 2.5,
  times: ['21:00'],
};
export const ESTRADIOL: Drug = {
  ...BY_MOUTH,
  name: 'Estradiol',
  rxcui: '197659',
  dose: 2,
  times: ['08:00', '20:00'],
  steps: [{ afterDays: 7, dose: 2, times: ['08:00', '14:00', '20:00'] }],
};
export const PROGESTERONE: Drug = {
  ...BY_MOUTH,
  name: 'Progesterone capsule',
  rxcui: '312641',
  dose: 200,
  route: 'vaginal',
  times: ['08:00', '14:00', '22:00'],
  windowMin: 60,
  callToday: true,
};

export const OVIDREL: TriggerDrug = {
  name: 'Ovidrel',
  rxcui: '727507',
  dose: 250,
  unit: 'mcg',
  method: 'subcutaneous',
  ifMissed: "Phone the clinic's urgent number at once, before you inject.",
};

export const scan = (when: Point, title = 'Scan and blood test'): ProtocolVisit => ({
  kind: 'test',
  title,
  on: when,
  time: '07:45',
});
export const procedure = (title: string, anchor: Anchor, preparation?: string): ProtocolVisit => ({
  kind: 'appointment',
  title,
  on: on(anchor),
  time: '09:30',
  preparation,
});
