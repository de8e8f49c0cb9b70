import { expect, test } from 'vitest';
import { byCategory, searchArticles, suggestedArticles } from './browse';
import { isSafeLink } from './links';

const articles = [
  { id: 'b', category: 'medicación', title: 'Óvulos', bodyMarkdown: 'Guardar en frío' },
  { id: 'a', category: 'Medicación', title: 'Inyección', bodyMarkdown: 'Cambia de **zona**' },
  { id: 'c', category: 'Apoyo', title: 'Psicología', bodyMarkdown: 'Habla con el equipo' },
];
const ids = (found) => found.map(({ id }) => id).join('');

test('a search needs every word, anywhere, whatever its case and accents', () => {
  const found = ['', ' ZONA  inyeccion ', 'frio zona', '.*'].map((q) =>
    searchArticles(articles, q),
  );
  expect(found.map(ids)).toEqual(['bac', 'a', '', '']);
});

test('categories that differ only in case share a shelf', () => {
  expect(byCategory(articles).map(([name, held]) => `${name} ${ids(held)}`)).toEqual([
    'Apoyo c',
    'Medicación ab',
  ]);
});

test('a suggestion shows from its date, while its cycle is open and its article is there', () => {
  const cycles = [{ id: 'open' }, { id: 'closed', closedAs: 'completed' }];
  const suggestions = [
    { cycleId: 'closed', articleId: 'c', date: '2027-05-01' },
    { cycleId: 'open', articleId: 'deleted', date: '2027-05-01' },
    { cycleId: 'open', articleId: 'a', date: '2027-05-09' },
    { cycleId: 'open', articleId: 'b', date: '2027-05-10' },
  ];
  const on = (date) =>
    ids(suggestedArticles(articles, { cycles, suggestions, outcomes: [] }, date));
  expect([on('2027-05-09'), on('2027-05-10')]).toEqual(['a', 'ba']);
});

test('only a page, a call or a mail is a safe link', () => {
  const safe = [
    'https://example.org/a?b=c',
    'HTTP://example.org',
    'tel:+15550100',
    'mailto:a@b.org',
  ];
  const unsafe = [
    'javascript:alert(1)',
    ' https://a.org',
    'data:text/html,x',
    '//a.org',
    '/profile',
  ];
  expect([...unsafe, ...safe, 'ivfcompanion://today', 'intent://x'].filter(isSafeLink)).toEqual(
    safe,
  );
});
