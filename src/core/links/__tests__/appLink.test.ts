import { resolveLink } from '../appLink';
import { listShortcuts } from '../shortcuts';

const TODAY = '2026-12-31';

describe('resolveLink', () => {
  it.each([
    'canonarch://day/2026-12-04',
    'canonarch:///day/2026-12-04/',
    'Canonarch://DAY/2026-12-04?source=mail#top',
  ])('resolves %s to its date', (url) => {
    expect(resolveLink(url, TODAY)).toEqual({ tab: 'Day', date: '2026-12-04' });
  });

  it.each([
    '',
    'canonarch://',
    'canonarch://settings',
    'canonarch://day/2026-02-30',
    'canonarch://day/2008-12-31',
    'canonarch://day/9999-12-31',
    'canonarch://day/2026-12-04/matins',
    'canonarch://day/%E0%A4%A',
    'https://other.example/calendar',
  ])('resolves the invalid link "%s" to today', (url) => {
    expect(resolveLink(url, TODAY)).toEqual({ tab: 'Day', date: TODAY });
  });
});

describe('listShortcuts', () => {
  it('links to today, tomorrow, Calendar and Readings', () => {
    expect(listShortcuts('ru').map(({ url }) => resolveLink(url, TODAY))).toEqual([
      { tab: 'Day', date: '2026-12-31' },
      { tab: 'Day', date: '2027-01-01' },
      { tab: 'Calendar', date: '2026-12-31' },
      { tab: 'Readings', date: '2026-12-31' },
    ]);
  });
});
