import { fold } from '../fold';
import { FORMULARY } from './search';

export interface Ingredient {
  /** Matches its names, brands and RxNorm names. */
  pattern: RegExp;
  /** The least and the most of one dose in fertility treatment. It only ever raises a question. */
  usual?: { low: number; high: number; unit: 'IU' | 'mg' };
}

const mg = (low: number, high: number): Ingredient['usual'] => ({ low, high, unit: 'mg' });
const iu = (low: number, high: number): Ingredient['usual'] => ({ low, high, unit: 'IU' });

export const DEPOT =
  /(lupron|leuprol|leuprorel).*(depot|long-acting|monthly)|depot.*(lupron|leuprol|leuprorel)|eligard/;

/** The first match counts, so a special form comes before the plain one. */
const INGREDIENTS: Ingredient[] = [
  { pattern: DEPOT, usual: mg(3.75, 11.25) },
  { pattern: /(leuprol|lupron).*micro|micro.*(leuprol|lupron)/, usual: mg(0.02, 0.05) },
  { pattern: /leuprol|lupron/, usual: mg(0.25, 4) },
  { pattern: /menopur|menotropin/, usual: iu(75, 450) },
  { pattern: /follitropin|gonal|follistim/, usual: iu(37.5, 450) },
  { pattern: /ganirelix|cetrorelix|cetrotide|orgalutran/, usual: mg(0.25, 0.25) },
  { pattern: /choriogonadotropin|ovidrel|ovitrelle/, usual: mg(0.25, 0.5) },
  { pattern: /low.dose.hcg/, usual: iu(10, 200) },
  { pattern: /chorionic|\bhcg\b/, usual: iu(1500, 10_000) },
  { pattern: /progesterone in oil|\bpio\b/, usual: mg(25, 100) },
  { pattern: /\bprogesterone/, usual: mg(45, 400) },
  { pattern: /estradiol/, usual: mg(1, 6) },
  { pattern: /letrozole/, usual: mg(2.5, 7.5) },
  { pattern: /clomi(ph|f)ene/, usual: mg(25, 150) },
  { pattern: /cabergoline/, usual: mg(0.25, 0.5) },
  { pattern: /enoxaparin/, usual: mg(20, 80) },
  { pattern: /dexamethasone/, usual: mg(0.5, 1) },
  { pattern: /predniso/, usual: mg(4, 20) },
  { pattern: /doxycycline/, usual: mg(100, 200) },
  { pattern: /aspirin/, usual: mg(75, 162) },
  { pattern: /metformin/, usual: mg(500, 2000) },
  { pattern: /levothyroxine/, usual: mg(0.025, 0.2) },
];

/** Known by its code or, where staff typed a name, by that. */
export function ingredientOf({
  name,
  rxcui,
}: {
  name: string;
  rxcui: string | null;
}): Ingredient | undefined {
  const listed = FORMULARY.find((drug) =>
    rxcui === null ? fold(drug.plainName) === fold(name) : drug.rxcui === rxcui,
  );
  const names = fold([name, listed?.plainName, listed?.name].join(' '));
  return INGREDIENTS.find(({ pattern }) => pattern.test(names));
}
