import type { Draw } from '@ivf/domain/orders/draw';
import { orderWording } from '@ivf/domain/orders/wording';
import { useFormats } from './formats';
import { useWording } from './language';

/** "Draw 10 marks on the syringe", or null where the order does not say. */
export function useDrawText(): (of: Draw) => string | null {
  const words = useWording(orderWording);
  const formats = useFormats();
  return ({ draw, drawUnit }) =>
    draw && drawUnit
      ? words.draw[drawUnit](formats.amount({ dose: draw, unit: '' }).trim(), draw === 1)
      : null;
}
