import { catalogue } from '@ivf/domain/wording';

export const supplyWording = catalogue({
  en: {
    supplies: 'Supplies',

    intro:
      'Enter what you have at home. The app counts it down as you take your doses. Count again after a delivery.',
    none: 'There is no medication in your plan to count.',
    notCounted: 'Not counted',
    left: (amount: string) => `${amount} left`,
    runsOut: (date: string) => `runs out on ${date}`,
    enough: 'enough for your present plan',
    low: 'Low',
    warning: (name: string, date: string) => `Your ${name} runs out on ${date}.`,
    packs: 'Full pens, vials or boxes',
    each: (unit: string) => `Amount in each (${unit})`,
    opened: (unit: string) => `Amount left in opened ones (${unit})`,
    total: (amount: string) => `That makes ${amount}.`,
    stopCounting: 'Stop counting this one',
  },
  es: {
    supplies: 'Existencias',

    intro:
      'Anota lo que tienes en casa. La app lo descuenta con cada dosis. Vuelve a contar después de una entrega.',
    none: 'No hay medicamentos que contar en tu plan.',
    notCounted: 'Sin contar',
    left: (amount) => `Quedan ${amount}`,
    runsOut: (date) => `se acaba el ${date}`,
    enough: 'suficiente para tu plan actual',
    low: 'Poco',
    warning: (name, date) => `${name} se acaba el ${date}.`,
    packs: 'Plumas, viales o cajas sin empezar',
    each: (unit) => `Cantidad en cada envase (${unit})`,
    opened: (unit) => `Cantidad que queda en los empezados (${unit})`,
    total: (amount) => `En total, ${amount}.`,
    stopCounting: 'Dejar de contarlo',
  },
});
