import AxeBuilder from '@axe-core/playwright';
import { createEvent, createNote } from '@ivf/contract/cycles';
import { at } from '../apps/server/test/harness';
import { expect, openTab, press, shown, test } from './support';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on the patient's screens, ${colorScheme}`, async ({
    server,
    desk,
  }) => {
    const clinic = await server.newClinic('2027-05-04 07:00');
    await clinic.order({
      name: 'Progesterone in oil (sesame), 50 mg/mL',
      dose: 1.5,
      unit: 'mL',
      times: ['08:00', '20:00'],
    });
    const params = { id: clinic.cycle.id };
    await server.call(clinic.nurse, createEvent, {
      params,
      body: { kind: 'test', title: 'Blood test', at: at('2027-05-11 07:45') },
    });
    await server.call(clinic.nurse, createNote, {
      params,
      body: { date: '2027-05-10', text: 'Call us', visibleToPatient: true },
    });
    await server.travel('2027-05-10 19:30');
    const page = await desk.signIn(clinic.patient);
    await page.emulateMedia({ colorScheme });
    const ink = colorScheme === 'dark' ? 'rgb(242, 238, 243)' : 'rgb(34, 30, 38)';
    await expect(page.getByRole('heading', { name: 'Today' })).toHaveCSS('color', ink);

    async function check(landmark: string) {
      await expect(shown(page, landmark)).toBeInViewport();
      await page.screenshot({ path: test.info().outputPath(`${landmark}.png`) });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      expect.soft(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
    }

    await check('Mark as taken');
    await press(page, 'Skip, snooze or details');
    await check('Snooze 15 min');
    await press(page, 'I took it earlier');
    await check('Save');
    await press(page, 'Close');
    await press(page, 'Back');
    await openTab(page, 'timeline');
    await check('Today · Day 7');
  });
}
