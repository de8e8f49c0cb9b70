import { catalogue } from '@ivf/domain/wording';

/** What the laboratory's terms mean. None of it says how an embryo will do. */
export const gradeWording = catalogue({
  en: {
    expansion: {
      1: 'An early blastocyst: its cavity has begun to form.',
      2: 'A blastocyst whose cavity fills more than half of it.',
      3: 'A full blastocyst: the cavity fills it.',
      4: 'An expanded blastocyst: it has grown, and its shell has thinned.',
      5: 'A blastocyst that is hatching from its shell.',
      6: 'A blastocyst that has hatched from its shell.',
    },
    inner: 'The inner cells, which can form the fetus:',
    innerCells: {
      A: 'many, tightly packed.',
      B: 'several, loosely grouped.',
      C: 'few.',
      D: 'very few.',
    },
    outer: 'The outer cells, which can form the placenta:',
    outerCells: {
      A: 'many, in an even layer.',
      B: 'fewer, in a looser layer.',
      C: 'few and large.',
      D: 'very few.',
    },
    otherScale: 'Your laboratory uses its own scale for this grade. Your team can explain it.',
    noPrediction: 'A grade describes how an embryo looked on one day. It is not a prediction.',
    genetics: {
      waiting: 'A few cells have been sent for genetic testing.',
      euploid: 'The cells tested had the usual number of chromosomes.',
      mosaic: 'The cells tested gave a mixed result for their number of chromosomes.',
      aneuploid: 'The cells tested had an extra or a missing chromosome.',
      no_result: 'The genetic test gave no result for the cells sent.',
    },
  },
  es: {
    expansion: {
      1: 'Un blastocisto temprano: su cavidad ha empezado a formarse.',
      2: 'Un blastocisto cuya cavidad ocupa más de la mitad.',
      3: 'Un blastocisto completo: la cavidad lo ocupa entero.',
      4: 'Un blastocisto expandido: ha crecido y su cubierta es más fina.',
      5: 'Un blastocisto que está saliendo de su cubierta.',
      6: 'Un blastocisto que ha salido de su cubierta.',
    },
    inner: 'Las células internas, que pueden formar el feto:',
    innerCells: {
      A: 'muchas y compactas.',
      B: 'varias, poco agrupadas.',
      C: 'pocas.',
      D: 'muy pocas.',
    },
    outer: 'Las células externas, que pueden formar la placenta:',
    outerCells: {
      A: 'muchas, en una capa uniforme.',
      B: 'menos, en una capa más suelta.',
      C: 'pocas y grandes.',
      D: 'muy pocas.',
    },
    otherScale:
      'Tu laboratorio usa su propia escala para esta clasificación. Tu equipo puede explicártela.',
    noPrediction:
      'La clasificación describe el aspecto de un embrión en un día. No es una predicción.',
    genetics: {
      waiting: 'Se han enviado unas pocas células para el análisis genético.',
      euploid: 'Las células analizadas tenían el número habitual de cromosomas.',
      mosaic: 'Las células analizadas dieron un resultado mixto en su número de cromosomas.',
      aneuploid: 'Las células analizadas tenían un cromosoma de más o de menos.',
      no_result: 'El análisis genético no dio resultado para las células enviadas.',
    },
  },
});
