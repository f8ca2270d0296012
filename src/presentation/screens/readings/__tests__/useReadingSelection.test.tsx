import { act, renderHook } from '@testing-library/react-native';

import { createReadingFixture } from '../../../../../test/fixtures/createReadingFixture';
import { useReadingSelection } from '../useReadingSelection';
import type { ReadingRequest } from '../useReadingSelection';

const EPISTLE = createReadingFixture('EPH 4:1');
const GOSPEL = createReadingFixture('LUK 8:41');

function renderSelection(initialProps: ReadingRequest) {
  return renderHook((request: ReadingRequest) => useReadingSelection([EPISTLE, GOSPEL], request), {
    initialProps,
  });
}

describe('useReadingSelection', () => {
  it('opens the group of the requested reading', async () => {
    const { result } = await renderSelection({ reading: GOSPEL });

    expect(result.current.readings).toEqual([GOSPEL]);
  });

  it('lets the user select another group after a request', async () => {
    const { result } = await renderSelection({ reading: GOSPEL });

    await act(() => result.current.selectGroup(0));

    expect(result.current.readings).toEqual([EPISTLE]);
  });

  it('shows a collapsed reading of another group when it is requested again', async () => {
    const { result, rerender } = await renderSelection({ reading: GOSPEL });
    await act(() => result.current.toggleReading(0));
    await act(() => result.current.selectGroup(0));

    await rerender({ reading: GOSPEL });

    expect(result.current).toMatchObject({ readings: [GOSPEL], expandedIndexes: [0] });
  });
});
