import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createDayFixture } from '../../../../test/fixtures/createDayFixture';
import { applyOrder } from '../../../core/day/orders';
import { FootnoteSheet } from '../FootnoteSheet';
import { renderWithProviders } from './renderWithProviders';

const footnotes = [
  {
    id: '1',
    html: '<p>См. <a data-date="2026-06-08">26 мая</a> и <a href="https://source.example/a">сайт</a>.</p>',
  },
  { id: '2', html: '<p>Издание<sup>3</sup></p>' },
];

async function openSheet(footnoteId: string) {
  const handlers = { onFootnoteChange: jest.fn(), onDayLinkPress: jest.fn() };
  const day = applyOrder(createDayFixture({ footnotes }), null);
  await renderWithProviders(<FootnoteSheet day={day} footnoteId={footnoteId} {...handlers} />);
  await screen.findByText('Сноска');
  return handlers;
}

beforeAll(() => {
  // The sheet warns that its scroll view has no native handle, which no view has in Jest.
  jest.spyOn(console, 'warn').mockImplementation();
});

it('steps to the next footnote', async () => {
  const { onFootnoteChange } = await openSheet('1');
  await userEvent.press(screen.getByRole('button', { name: 'Следующая сноска' }));
  expect(onFootnoteChange).toHaveBeenCalledWith('2');
});

it('has no step after the last footnote', async () => {
  await openSheet('2');
  expect(screen.getByRole('button', { name: 'Следующая сноска' })).toBeDisabled();
});

it('closes and opens the day that a link names', async () => {
  const { onFootnoteChange, onDayLinkPress } = await openSheet('1');
  await userEvent.press(screen.getByRole('link', { name: '26 мая' }));
  expect(onFootnoteChange).toHaveBeenCalledWith(null);
  expect(onDayLinkPress).toHaveBeenCalledWith('2026-06-08');
});

it('opens an external link outside the app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openSheet('1');
  await userEvent.press(screen.getByRole('link', { name: 'сайт' }));
  expect(openUrl).toHaveBeenCalledWith('https://source.example/a');
});

it("gives a superscript no line height, which on a phone would replace the paragraph's", async () => {
  await openSheet('2');
  expect(screen.getByText('3').props.style).not.toHaveProperty('lineHeight');
});

it('says so when a marker has no footnote', async () => {
  await openSheet('9');
  expect(screen.getByText('В источнике нет текста этой сноски.')).toBeOnTheScreen();
});
