import { createDayFixture, createOrderFixture } from '../../../../test/fixtures/createDayFixture';
import { applyOrder } from '../../day/orders';
import { listOrderFootnotes } from '../listOrderFootnotes';

function createMarkerHtml(id: string): string {
  return `<p><a data-footnote="${id}">${id}</a></p>`;
}

function createOrder(footnoteId: string) {
  return createOrderFixture({
    sections: [{ kinds: ['vespers'], servedOn: 'eve', html: createMarkerHtml(footnoteId) }],
  });
}

function listOrderBFootnoteIds(footnoteIds: string[]): string[] {
  const day = createDayFixture({
    preambleHtml: createMarkerHtml('1'),
    orders: { A: createOrder('2'), B: createOrder('3') },
    footnotes: footnoteIds.map((id) => ({ id, html: '<p>Текст.</p>' })),
  });
  return listOrderFootnotes(applyOrder(day, 'B')).map(({ id }) => id);
}

it('omits the footnotes of other orders', () => {
  expect(listOrderBFootnoteIds(['1', '2', '3'])).toEqual(['1', '3']);
});

it('keeps a footnote that has no marker, so that it stays reachable', () => {
  expect(listOrderBFootnoteIds(['3', '4'])).toEqual(['3', '4']);
});
