import { FINDING_NAMES } from '@ivf/domain/monitoring/records';
import { catalogue } from '@ivf/domain/wording';

export const resultWording = catalogue({
  en: {
    findings: { ...FINDING_NAMES },
    none: 'none',
    steps: {
      eggs: 'Eggs retrieved',
      mature: 'Mature',
      frozenEggs: 'Eggs frozen',
      fertilised: 'Fertilised',
      blastocysts: 'Blastocysts',
      tested: 'Tested',
      frozen: 'Frozen',
      transferred: 'Transferred',
    },
    embryo: (number: number) => `Embryo ${number}`,
    day: (day: number) => `Day ${day}`,
    fates: {
      growing: 'Growing',
      frozen: 'Frozen',
      transferred: 'Transferred',
      stopped: 'Stopped growing',
      not_used: 'Not used',
    },
    genetics: {
      waiting: 'Awaiting genetics',
      euploid: 'Euploid',
      mosaic: 'Mosaic',
      aneuploid: 'Aneuploid',
      no_result: 'No genetic result',
    },
  },
  es: {
    findings: {
      estradiol: 'Estradiol',
      lh: 'LH',
      fsh: 'FSH',
      progesterone: 'Progesterona',
      hcg: 'hCG',
      lining: 'Endometrio',
      follicles_right: 'Folículos, ovario derecho',
      follicles_left: 'Folículos, ovario izquierdo',
    },
    none: 'ninguno',
    steps: {
      eggs: 'Óvulos obtenidos',
      mature: 'Maduros',
      frozenEggs: 'Óvulos congelados',
      fertilised: 'Fecundados',
      blastocysts: 'Blastocistos',
      tested: 'Analizados',
      frozen: 'Congelados',
      transferred: 'Transferidos',
    },
    embryo: (number) => `Embrión ${number}`,
    day: (day) => `Día ${day}`,
    fates: {
      growing: 'En desarrollo',
      frozen: 'Congelado',
      transferred: 'Transferido',
      stopped: 'Dejó de desarrollarse',
      not_used: 'No utilizado',
    },
    genetics: {
      waiting: 'Genética pendiente',
      euploid: 'Euploide',
      mosaic: 'Mosaico',
      aneuploid: 'Aneuploide',
      no_result: 'Sin resultado genético',
    },
  },
});
