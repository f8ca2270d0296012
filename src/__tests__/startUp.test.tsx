import { render, screen, waitFor } from '@testing-library/react-native';

import { createFakeAppDependencies } from '../../test/fakes/createFakeAppDependencies';
import { createDayFixture } from '../../test/fixtures/createDayFixture';
import { createMySaintFixture, createMySaintsFiles } from '../../test/fixtures/createMySaintFixture';
import { App } from '../App';

function mockDeferredModule(name: string): never {
  throw new Error(`start-up must not evaluate ${name}`);
}

jest.mock('../data/bundled/scriptureRepository', () => mockDeferredModule('the Scripture repository'));
jest.mock('../core/saints/data/persons/01.json', () => mockDeferredModule('the person records'));
jest.mock('../core/saints/searchIndex', () => mockDeferredModule('the search index'));
jest.mock('../core/typikon/buildServicePlan', () => mockDeferredModule('the generator'));

const WIDGET_UPDATE_TIMEOUT_MS = 20_000;

it.each([
  { edition: 'ru', currentTime: '2026-11-22T10:00', expectedText: 'Память дня 2026-11-22' },
  { edition: 'ro', currentTime: '2027-01-09T10:00', expectedText: 'Предварительный порядок по Типикону' },
] as const)(
  'starts edition $edition without Scripture, person records, the search index or the generator',
  async ({ edition, currentTime, expectedText }) => {
    const settings = { welcomeDone: true, edition };
    const dependencies = createFakeAppDependencies({ days: [createDayFixture()], settings, currentTime });
    for (const [filePath, text] of Object.entries(createMySaintsFiles([createMySaintFixture(1)])))
      dependencies.fileStore.files.set(filePath, text);
    const readScriptureFile = jest.spyOn(dependencies.assetReader, 'readScriptureFile');

    await render(<App dependencies={dependencies} />);
    // The widget update is the last step of start-up.
    await waitFor(() => expect(dependencies.widgetHost.showTimeline).toHaveBeenCalled(), {
      timeout: WIDGET_UPDATE_TIMEOUT_MS,
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(readScriptureFile).not.toHaveBeenCalled();
  },
);
