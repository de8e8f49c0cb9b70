import { UNIT_SYSTEMS } from '@ivf/domain/monitoring/units';
import { zoneOfCity } from '@ivf/domain/time/zones';
import { z } from 'zod';
import { problem } from './problems';
import { route } from './route';
import { optionalText, text, wallTime, zone } from './values';

export const zoneInUse = problem(
  'zone_in_use',
  409,
  'The time zone cannot change once a patient has a cycle: her dose times are set by it.',
);

const LEAD = 'Give 0 to 120 minutes';

const day = z
  .object({ opens: wallTime, closes: wallTime })
  .refine(({ opens, closes }) => opens < closes, 'Closing time must be after opening time');

/** An abbreviation such as EST has no summer time, and would put each dose an hour out. */
export const clinicZone = z
  .string()
  .trim()
  .overwrite(zoneOfCity)
  .pipe(zone)
  .refine(
    (name) => name.includes('/') || name === 'UTC',
    'Give a region and city, such as America/New_York, so that summer time is followed',
  );

export const urgentPhone = optionalText(40).refine(
  (phone) => phone === null || /\d/.test(phone),
  'Give a phone number',
);

const settings = z.object({
  name: text(100),
  timezone: clinicZone,
  urgentPhone,
  /** From Sunday; null on a day when it is closed. */
  hours: z.array(day.nullable()).length(7, 'Give all seven days, from Sunday').nullable(),
  labUnits: z.enum(UNIT_SYSTEMS),
  defaultLeadMin: z.int(LEAD).min(0, LEAD).max(120, LEAD),
  defaultQuietStart: wallTime.nullable(),
  defaultQuietEnd: wallTime.nullable(),
});

const reply = settings.extend({ timezone: z.string(), urgentPhone: z.string().nullable() });
export type ClinicSettings = z.infer<typeof reply>;

export const getClinic = route({
  method: 'GET',
  path: '/clinic',
  summary: "The clinic's details, hours and default reminder settings",
  who: ['manager'],
  reply,
});

export const updateClinic = route({
  method: 'PUT',
  path: '/clinic',
  summary: "Set the clinic's details and hours, and the reminder settings that patients join with",
  who: ['manager'],
  body: settings.refine((all) => !all.defaultQuietStart === !all.defaultQuietEnd, {
    path: ['defaultQuietEnd'],
    error: 'Give both ends of quiet hours, or neither',
  }),
  reply,
  problems: [zoneInUse],
});
