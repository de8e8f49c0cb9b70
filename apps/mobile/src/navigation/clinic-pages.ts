import { type Role, STAFF } from '@ivf/domain/people';
import type { ComponentType } from 'react';
import { OnCallScreen } from '../clinic/alerts/OnCallScreen';
import { ThreadScreen } from '../clinic/inbox/PatientThread';
import { InviteScreen } from '../clinic/patients/InviteScreen';
import type { RootParams } from './routes';

interface Page {
  name: keyof RootParams;
  path: string;
  screen: ComponentType<never>;
  /** For any other role the page does not exist. */
  who: readonly Role[];
  /** Its row on the Clinic tab. A page that is reached from another has none. */
  link?: { group: (typeof GROUPS)[number]; title: string; about: string };
}

export const GROUPS = ['Care', 'People', 'Records', 'Settings'] as const;

/** The hub's pages beyond its tabs. */
const PAGES: Page[] = [
  { name: 'Thread', path: 'threads/:id', screen: ThreadScreen, who: STAFF },
  {
    name: 'OnCall',
    path: 'on-call',
    screen: OnCallScreen,
    who: STAFF,
    link: { group: 'People', title: 'On call', about: 'Who is paged, and in what order' },
  },
  {
    name: 'Invite',
    path: 'invites',
    screen: InviteScreen,
    who: ['manager'],
    link: { group: 'People', title: 'Invite', about: 'Bring in a patient or a colleague' },
  },
];

export function pagesFor(role: Role): Page[] {
  return PAGES.filter(({ who }) => who.includes(role));
}
