import { catalogue } from '../wording';
import type { DrawUnit, Method } from './records';

/** `amount` is the number as its reader writes it. */
type DrawText = (amount: string, one: boolean) => string;

export const orderWording = catalogue<{
  methods: Record<Method, string>;
  draw: Record<DrawUnit, DrawText>;
  ifMissed: string;
}>({
  en: {
    methods: {
      subcutaneous: 'Under the skin',
      intramuscular: 'Into muscle',
      patch: 'Patch',
      nasal: 'Nasal spray',
    },
    draw: {
      mL: (amount) => `Draw ${amount} mL`,
      marks: (amount) => `Draw ${amount} marks on the syringe`,
      dial: (amount) => `Dial ${amount} on the pen`,
      vials: (amount, one) => `Use ${amount} ${one ? 'vial' : 'vials'}`,
      tablets: (amount, one) => `Take ${amount} ${one ? 'tablet' : 'tablets'}`,
      sprays: (amount, one) => `Use ${amount} ${one ? 'spray' : 'sprays'}`,
    },
    ifMissed: 'If you miss it',
  },
  es: {
    methods: {
      subcutaneous: 'Bajo la piel',
      intramuscular: 'En el músculo',
      patch: 'Parche',
      nasal: 'Aerosol nasal',
    },
    draw: {
      mL: (amount) => `Carga ${amount} mL`,
      marks: (amount) => `Carga ${amount} marcas de la jeringa`,
      dial: (amount) => `Marca ${amount} en la pluma`,
      vials: (amount, one) => `Usa ${amount} ${one ? 'vial' : 'viales'}`,
      tablets: (amount, one) => `Toma ${amount} ${one ? 'comprimido' : 'comprimidos'}`,
      sprays: (amount, one) => `Usa ${amount} ${one ? 'pulverización' : 'pulverizaciones'}`,
    },
    ifMissed: 'Si la olvidas',
  },
});
