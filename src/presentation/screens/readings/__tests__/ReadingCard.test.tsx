import { screen, userEvent } from '@testing-library/react-native';
import { useMemo } from 'react';

import { createReadingFixture } from '../../../../../test/fixtures/createReadingFixture';
import type { Reading } from '../../../../core/day/dayEntry';
import { renderWithProviders } from '../../../document/__tests__/renderWithProviders';
import { usePassages } from '../../../hooks/usePassages';
import { ReadingCard } from '../ReadingCard';

const FILE_TEXT = '#4\n7 Ѻ҆́ч҃е на́шъ\n';

function LoadedReadingCard({ reading }: { reading: Reading }) {
  const passages = usePassages(useMemo(() => [reading], [reading]));
  return <ReadingCard reading={reading} passages={passages} isExpanded onToggle={jest.fn()} />;
}

function renderCard(readScriptureFile: () => Promise<string>) {
  return renderWithProviders(<LoadedReadingCard reading={createReadingFixture('EPH 4:7')} />, {
    assetReader: { readScriptureFile, readBase64: jest.fn() },
  });
}

describe('ReadingCard', () => {
  it('gives a verse number no line height, which on a phone would replace that of the verse', async () => {
    await renderCard(() => Promise.resolve(FILE_TEXT));

    expect(await screen.findByTestId('verse')).toHaveStyle({ fontSize: 22, lineHeight: 36 });
    expect(screen.getByText('7').props.style).toHaveProperty('fontSize', 13);
    expect(screen.getByText('7').props.style).not.toHaveProperty('lineHeight');
  });

  it('shows the verses when a failed read is retried', async () => {
    const readScriptureFile = jest.fn().mockRejectedValue(new Error('I/O error'));
    await renderCard(readScriptureFile);
    const retryButton = await screen.findByRole('button', { name: 'Повторить' });

    readScriptureFile.mockResolvedValue(FILE_TEXT);
    await userEvent.press(retryButton);

    expect(await screen.findByTestId('verse')).toHaveTextContent(/Ѻ҆́ч҃е на́шъ/);
  });
});
