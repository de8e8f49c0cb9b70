import type { Article } from './records';

/** Written by a model and checked by no clinician. Each clinic gets a draft to correct and approve. */
export const SAMPLE_ARTICLES = {
  injections: {
    category: 'Medications',
    title: 'Giving yourself an injection',
    bodyMarkdown: `Your nurse will show you how. This page is a reminder, and the leaflet in the box comes first.

## Before

1. Check the **name and the amount** on Today. They can change after each visit.
2. Check the name and the expiry date on the pen or vial.
3. Wash your hands, and clean the skin where you were shown.

## After

- Put the needle straight into your sharps bin.
- Mark the dose as taken, so that your team knows.
- Use a different spot next time.

> If you missed a dose, or are unsure how much went in, phone your clinic before you take any more.`,
  },
  pen: {
    category: 'Medications',
    title: 'Using an injection pen, step by step',
    guideFor: ['Gonal-f', 'Follistim', 'Puregon'],
    bodyMarkdown: `Your nurse will show you how, and the leaflet in the box comes first.

1. Check the **name and the amount** on this dose, and the name and expiry date on the pen.
2. Wash your hands, and fit a new needle.
3. Turn the dial to your amount. The number printed on the box is the size of the pen, not your dose.
4. Clean the skin where you were shown, and let it dry.
5. Put the needle in, press the button all the way, and hold it for as long as the leaflet says.
6. Check that the dial is back at zero. If it is not, the pen ran out: note the number, and phone your clinic if you are unsure what to do.
7. Put the needle in your sharps bin, and mark the dose as taken.`,
  },
  oil: {
    category: 'Medications',
    title: 'Progesterone in oil, step by step',
    guideFor: ['Progesterone in oil'],
    bodyMarkdown: `Your nurse will show you and your helper how, and the leaflet in the box comes first.

1. Check the **amount to draw** on this dose, and the name and expiry date on the vial.
2. Wash your hands, and clean the top of the vial.
3. Draw up the amount with the drawing needle, then change to the injecting needle.
4. Clean the spot that your nurse marked, and let it dry.
5. Inject slowly, as you were shown.
6. Put the needles in your sharps bin, and mark the dose as taken.`,
  },
  trigger: {
    category: 'Medications',
    title: 'The trigger injection',
    bodyMarkdown: `The trigger ripens the eggs, and your retrieval is timed from it. It is the one dose for which **the exact time matters**.

## That day

- Check in the morning that you have every medication listed for the trigger.
- Set a second alarm, or ask someone to remind you.
- Read the date as well as the time. Half past midnight comes at the *start* of the day named.

## If anything goes wrong

Phone your clinic's urgent number straight away, at any hour, and tell them the true time. Do not inject again unless they say so.`,
  },
  retrieval: {
    category: 'Procedures',
    title: 'The day of your egg retrieval',
    bodyMarkdown: `## Before

- Your visit in the Timeline says when to arrive, and when to stop eating and drinking.
- Arrange for an adult to take you home.

## After

Plan a quiet day. Your team will tell you which medications to take next, and when to expect news from the laboratory.

**Phone your clinic at once** if you have heavy bleeding, a fever, sudden or strong pain, or pain at the tip of your shoulder, or if you faint.`,
  },
  transfer: {
    category: 'Procedures',
    title: 'Embryo transfer and the wait after it',
    bodyMarkdown: `Your visit in the Timeline says how to prepare for the transfer.

## Until your blood test

- **Keep taking every medication on Today**, even if you bleed or a home test is negative. Only your clinic stops them.
- A home test can mislead this early, and some trigger injections turn it positive for up to two weeks.

Many people find this wait the hardest part. Tell your team if you would like to talk to someone.`,
  },
  ohss: {
    category: 'When to call',
    title: 'Warning signs of hyperstimulation (OHSS)',
    bodyMarkdown: `Mild bloating and nausea are common. Sometimes the ovaries overreact, usually in the ten days after the trigger or early in a pregnancy.

## Phone your clinic today if you

- gain more than 1 kg (2 lb) in a day, or your belly keeps growing
- are vomiting
- pass dark urine, or much less than usual

## Phone the urgent number or get emergency care now if you

- are short of breath
- have pain in your chest or calf, or sudden pain on one side
- pass no urine, or faint

> Do not wait for a reply in the chat.`,
  },
  pregnancy: {
    category: 'Pregnancy',
    title: 'The first weeks',
    topic: 'pregnancy',
    bodyMarkdown: `- **Keep taking every medication on Today.** Your clinic will tell you when each one ends.
- Your next blood test and first scan appear in the Timeline once they are booked.

**Phone your clinic at once** if you have bleeding, strong or one-sided pain, or pain at the tip of your shoulder, or if you faint.`,
  },
  support: {
    category: 'Support',
    title: 'When the news is not what you hoped for',
    topic: 'support',
    bodyMarkdown: `There is no right way to feel, and nothing that you have to decide today.

- Your team will go through this cycle with you at a follow-up visit. It can help to write down questions as they come.
- Ask us if you would like to talk to a counsellor, alone or with someone close to you.
- You can write to us in the chat at any time.

**Phone your clinic at once** if you have heavy bleeding, a fever or strong pain.`,
  },
} satisfies Record<string, Pick<Article, 'category' | 'title' | 'bodyMarkdown'> & Partial<Article>>;
