import type { Dose } from '@ivf/domain/doses/records';
import { type Site, sitesFor, siteUses, suggestedSite } from '@ivf/domain/injections/sites';
import type { Plan } from '@ivf/domain/plans/records';
import type { ReactNode } from 'react';
import { useConnection } from '../../data/session';
import { useFormats } from '../../ui/formats';
import { useWording } from '../../ui/language';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { useWrite } from '../useWrite';
import { BodyPicture, VIEWS } from './BodyPicture';
import { injectingWording } from './wording';

/** Where her latest injections went, and where this one goes. */
export function SitePicker({ plan, dose }: { plan: Plan; dose: Dose }): ReactNode {
  const words = useWording(injectingWording);
  const formats = useFormats('own');
  const { device } = useConnection();
  const [save, failure] = useWrite();
  const sites = sitesFor(dose);
  const uses = siteUses(plan).filter((use) => use.dose.id !== dose.id && sites.includes(use.site));
  const chosen = plan.sites.find(({ doseId }) => doseId === dose.id)?.site;
  const suggested = chosen ? undefined : suggestedSite(uses, dose);
  const last = uses.at(-1);
  const recent = [...new Set(uses.map(({ site }) => site).reverse())];
  const onChoose = (site: Site): void =>
    save('site', { params: { id: dose.id }, body: { site, chosenAt: device.now() } });
  return (
    <Section title={words.where}>
      <Line>
        <Stack grow>
          {chosen && <Text strong>{words.chosen(words.sites[chosen])}</Text>}
          {suggested && <Text strong>{words.suggested(words.sites[suggested])}</Text>}
          <Row wrap gap="xl" style={{ justifyContent: 'center' }}>
            {(['front', 'back'] as const)
              .filter((view) => sites.some((site) => site in VIEWS[view].spots))
              .map((view) => (
                <BodyPicture key={view} {...{ view, chosen, suggested, recent, onChoose }} />
              ))}
          </Row>
          {failure}
          {last && (
            <Text size="small">
              {words.last(words.sites[last.site], formats.moment(last.usedAt))}
            </Text>
          )}
          <Hint>{words.howTo}</Hint>
        </Stack>
      </Line>
    </Section>
  );
}
