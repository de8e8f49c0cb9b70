import type { Dose } from '@ivf/domain/doses/records';
import type { Plan } from '@ivf/domain/plans/records';
import { askedIfTwice, triggerStocks } from '@ivf/domain/quick-reports/questions';
import type { QuickReportKind } from '@ivf/domain/quick-reports/records';
import type { Instant } from '@ivf/domain/time/instants';
import { type ReactNode, useState } from 'react';
import { useConnection } from '../../data/session';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { useWording } from '../../ui/language';
import { Prompt } from '../../ui/Prompt';
import { PhoneClinic } from '../PhoneClinic';
import { useWrite } from '../useWrite';
import { reportWording } from './wording';

/** What only she or her partner can settle: a dose that both logged, and a trigger's drugs. */
export function DoseQuestions({ plan, now }: { plan: Plan; now: Instant }): ReactNode {
  const words = useWording(reportWording);
  const formats = useFormats('own');
  const { device } = useConnection();
  const [save, failure] = useWrite();
  const [saidTwice, setSaidTwice] = useState(false);

  const answer =
    (kind: QuickReportKind, { id: doseId }: Dose) =>
    (): void => {
      save('report', {
        body: { clientId: device.randomId(), kind, doseId, date: null, text: null },
      });
      if (kind === 'given_twice') setSaidTwice(true);
    };

  return (
    <>
      {failure}
      {saidTwice && <PhoneClinic text={words.phoneNow} />}
      {askedIfTwice(plan).map((dose) => (
        <Prompt
          key={dose.id}
          title={words.twiceTitle(dose.name)}
          text={words.twiceAbout(formats.moment(dose.scheduledAt))}
        >
          <Button label={words.once} onPress={answer('given_once', dose)} />
          <Button label={words.twice} onPress={answer('given_twice', dose)} />
        </Prompt>
      ))}
      {triggerStocks(plan, now).map(
        ({ dose, atHome }) =>
          !atHome && (
            <Prompt
              key={dose.id}
              title={words.atHomeTitle(dose.name)}
              text={atHome === null ? words.atHomeAbout : undefined}
              warning={atHome === false && <PhoneClinic text={words.phoneNow} />}
            >
              <Button label={words.atHome} onPress={answer('trigger_at_home', dose)} />
              {atHome === null && (
                <Button label={words.notAtHome} onPress={answer('trigger_not_at_home', dose)} />
              )}
            </Prompt>
          ),
      )}
    </>
  );
}
