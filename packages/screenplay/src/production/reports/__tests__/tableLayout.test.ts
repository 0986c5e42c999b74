import fc from 'fast-check';
import { expect, it } from 'vitest';

import { paginateRows, sumRowHeights, wrapRows } from '../tableLayout';

const TABLE_WIDTH = 100;
const ROW_HEIGHT = 18;
const BODY_HEIGHT = 500;

const rowsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom('section', 'subsection', 'data'),
    cells: fc.lorem({ maxCount: 200 }).map(text => [{ text }]),
  }),
  { maxLength: 30 },
);

function paginateTexts(rows, rowsPerPage) {
  const tableRows = rows.map(([kind, text]) => ({ kind, cells: [{ text }] }));
  return paginateRows(wrapRows(tableRows, TABLE_WIDTH), rowsPerPage * ROW_HEIGHT).map(page =>
    page.map(row => row.cells[0].text),
  );
}

it('never fills a page beyond its height', () => {
  fc.assert(
    fc.property(rowsArbitrary, rows => {
      const pages = paginateRows(wrapRows(rows, TABLE_WIDTH), BODY_HEIGHT);

      expect(Math.max(...pages.map(sumRowHeights))).toBeLessThanOrEqual(BODY_HEIGHT);
    }),
    { seed: 1 },
  );
});

it('keeps every row, in order', () => {
  fc.assert(
    fc.property(rowsArbitrary, rows => {
      const wrappedRows = wrapRows(rows, TABLE_WIDTH);

      const printedRows = paginateRows(wrappedRows, BODY_HEIGHT).flat();

      expect(printedRows.filter(row => wrappedRows.includes(row))).toEqual(wrappedRows);
    }),
    { seed: 1 },
  );
});

it('repeats the headings of the rows that continue on a page', () => {
  const rows = [
    ['section', 'Scene'],
    ['subsection', 'Shot'],
    ['data', '1'],
    ['data', '2'],
  ];

  expect(paginateTexts(rows, 3)[1]).toEqual(['Scene', 'Shot', '2']);
});

it('moves a heading to the page of its first row', () => {
  const rows = [
    ['section', 'A'],
    ['data', '1'],
    ['section', 'B'],
    ['data', '2'],
  ];

  expect(paginateTexts(rows, 3)).toEqual([
    ['A', '1'],
    ['B', '2'],
  ]);
});
