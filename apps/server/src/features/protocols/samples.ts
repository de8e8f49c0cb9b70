import type { Template } from '@ivf/domain/protocols/records';
import { sampleId } from '@ivf/domain/samples';
import type { Work } from '../../platform/work';
import {
  ESTRADIOL,
  estimate,
  exactly,
  FSH,
  GANIRELIX,
  give,
  LETROZOLE,
  LEUPROLIDE,
  MENOPUR,
  MICRODOSE,
  on,
  OVIDREL,
  procedure,
  PROGESTERONE,
  scan,
} from './sample-parts';

type IdOf = (sample: string) => string;
type Parts = Pick<Template, 'anchors' | 'drugs' | 'visits'>;

const STIMULATION = on('stimulation');
/** The day before the trigger, and the trigger's own. */
const EVE = on('trigger', -1);
const TRIGGER = on('trigger');
const TRANSFER = procedure('Embryo transfer', 'transfer', 'Come with a full bladder');
const SUPPORT = give(PROGESTERONE, on('progesterone'), null);
const pregnancyTest = (days = on('transfer', 10)): Template['visits'][number] =>
  scan(days, 'Pregnancy blood test');

/** From the first injection to the retrieval. */
function stimulated(idOf: IdOf, { anchors, drugs, visits }: Parts): Template {
  return {
    anchors: [
      ...anchors,
      estimate('trigger', on('stimulation', 10)),
      estimate('retrieval', on('trigger', 2)),
    ],
    drugs,
    visits: [
      ...visits,
      ...[4, 6, 8].map((days) => scan(on('stimulation', days))),
      procedure(
        'Egg retrieval',
        'retrieval',
        'Nothing to eat or drink from midnight on the night before it. Bring someone to take you home',
      ),
    ],
    questionnaires: [
      { questionnaireId: idOf('ohss-check-in'), on: on('retrieval', 1), until: on('retrieval', 7) },
    ],
    articles: [
      { articleId: idOf('injections'), on: on('start') },
      { articleId: idOf('trigger'), on: on('trigger', -2) },
      { articleId: idOf('retrieval'), on: on('retrieval', -2) },
      { articleId: idOf('ohss'), on: on('retrieval') },
    ],
    trigger: { hoursBefore: 36, medications: [OVIDREL] },
  };
}

/** Progesterone waits until staff set its day, since the embryos may all be frozen instead. */
function withFreshTransfer(idOf: IdOf, template: Template): Template {
  return {
    ...template,
    anchors: [
      ...template.anchors,
      estimate('progesterone', on('retrieval', 1)),
      estimate('transfer', on('retrieval', 5)),
    ],
    drugs: [...template.drugs, SUPPORT],
    visits: [...template.visits, TRANSFER, pregnancyTest()],
    articles: [...template.articles, { articleId: idOf('transfer'), on: on('transfer', -2) }],
  };
}

function frozen(idOf: IdOf, { anchors, drugs, visits }: Parts): Template {
  return {
    anchors,
    drugs: [...drugs, SUPPORT],
    visits: [...visits, TRANSFER, pregnancyTest()],
    questionnaires: [{ questionnaireId: idOf('wellbeing'), on: on('transfer', 5), until: null }],
    articles: [{ articleId: idOf('transfer'), on: on('transfer', -2) }],
    trigger: null,
  };
}

/** The protocols that every clinic starts with, by name. `idOf` finds its other samples. */
function sampleProtocols(idOf: IdOf): Record<string, Template> {
  const gonadotropins = [give(FSH, STIMULATION, EVE), give(MENOPUR, STIMULATION, EVE)];
  const antagonist = stimulated(idOf, {
    anchors: [exactly('stimulation', on('start', 1))],
    drugs: [...gonadotropins, give(GANIRELIX, on('stimulation', 5), TRIGGER)],
    visits: [scan(STIMULATION, 'Baseline scan and blood test')],
  });
  const longAgonist = stimulated(idOf, {
    anchors: [estimate('stimulation', on('start', 32))],
    drugs: [
      give(LEUPROLIDE, on('start', 20), on('stimulation', -1)),
      give({ ...LEUPROLIDE, dose: 0.5 }, STIMULATION, EVE),
      ...gonadotropins,
    ],
    visits: [scan(on('start', 31), 'Suppression scan and blood test')],
  });
  const flare = stimulated(idOf, {
    anchors: [exactly('stimulation', on('start', 3))],
    drugs: [
      give(MICRODOSE, on('stimulation', -2), EVE),
      give({ ...FSH, dose: 300 }, STIMULATION, EVE),
      give({ ...MENOPUR, dose: 150 }, STIMULATION, EVE),
    ],
    visits: [scan(on('stimulation', -2), 'Baseline scan and blood test')],
  });
  return {
    Antagonist: withFreshTransfer(idOf, antagonist),
    'Egg freezing': antagonist,
    'Long agonist': withFreshTransfer(idOf, longAgonist),
    'Microdose flare': withFreshTransfer(idOf, flare),
    'Frozen transfer, programmed': frozen(idOf, {
      anchors: [
        estimate('progesterone', on('start', 14)),
        exactly('transfer', on('progesterone', 5)),
      ],
      drugs: [give(ESTRADIOL, on('start', 1), null)],
      visits: [
        scan(on('start', 1), 'Baseline scan and blood test'),
        scan(on('start', 12), 'Lining scan'),
      ],
    }),
    'Frozen transfer, natural': frozen(idOf, {
      anchors: [
        estimate('surge', on('start', 12)),
        exactly('progesterone', on('surge', 2)),
        exactly('transfer', on('surge', 6)),
      ],
      drugs: [],
      visits: [scan(on('start', 9)), scan(on('start', 11))],
    }),
    'Letrozole IUI': {
      anchors: [estimate('trigger', on('start', 11)), estimate('insemination', on('trigger', 2))],
      drugs: [give(LETROZOLE, on('start', 2), on('start', 6))],
      visits: [
        scan(on('start', 10)),
        procedure('Insemination', 'insemination'),
        pregnancyTest(on('insemination', 14)),
      ],
      questionnaires: [],
      articles: [{ articleId: idOf('trigger'), on: on('trigger', -2) }],
      trigger: { hoursBefore: 36, medications: [OVIDREL] },
    },
  };
}

export async function addSampleProtocols({ db }: Work, clinicId: string): Promise<void> {
  const idOf: IdOf = (key) => sampleId(clinicId, key);
  const rows = Object.entries(sampleProtocols(idOf)).map(([name, template]) => ({
    id: idOf(name),
    clinicId,
    name,
    version: 1,
    isSample: true,
    template: JSON.stringify(template),
  }));
  await db.insertInto('protocols').values(rows).execute();
}
