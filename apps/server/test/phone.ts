/** What a phone reports once it holds this plan and has set all of its reminders. */
export function phoneHolding({ epoch, clinicRevision, doses }) {
  const phone = {
    platform: 'ios',
    permission: 'granted',
    exact: true,
    zone: null,
    locale: 'en',
    armed: [],
    push: null,
  };
  return { ...phone, epoch, revision: clinicRevision, armedUntil: doses.at(-1).dueUntil };
}
