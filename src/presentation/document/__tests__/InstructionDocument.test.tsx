import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createDayFixture } from '../../../../test/fixtures/createDayFixture';
import { applyOrder } from '../../../core/day/orders';
import type { DocumentViewProps } from '../../../core/dependencies/documentView';
import type { DocumentMessage, HostMessage } from '../../../core/document/protocol';
import { updateSettings } from '../../store/settingsThunks';
import { InstructionDocument } from '../InstructionDocument';
import { renderWithProviders } from './renderWithProviders';

const onLayoutChange = jest.fn();
let hostMessages: HostMessage[];

function RecordingDocumentView({ ref }: DocumentViewProps) {
  useImperativeHandle(ref, () => ({
    postMessage: (data) => hostMessages.push(JSON.parse(data) as HostMessage),
  }));
  return <View testID="document" />;
}

function createDocument(date: string) {
  const day = applyOrder(createDayFixture({ date }), null);
  return (
    <InstructionDocument
      day={day}
      hasMarginFootnotes={false}
      onLayoutChange={onLayoutChange}
      onFootnotePress={jest.fn()}
      onDayLinkPress={jest.fn()}
    />
  );
}

async function sendDocumentMessage(message: DocumentMessage): Promise<void> {
  await fireEvent(screen.getByTestId('document'), 'message', JSON.stringify(message));
}

/** The report for the content that was sent last. */
function createLayoutReport(height: number): DocumentMessage {
  const contentId = hostMessages.findLast((message) => message.type === 'content')?.contentId ?? NaN;
  return { type: 'layout', contentId, pageHeight: 0, layout: { height, sections: [], paragraphs: [] } };
}

async function loadDocument(readBase64 = () => Promise.resolve('AA==')) {
  const store = await renderWithProviders(createDocument('2026-11-22'), {
    DocumentView: RecordingDocumentView,
    assetReader: { readBase64, readScriptureFile: jest.fn() },
  });
  await sendDocumentMessage({ type: 'ready' });
  return store;
}

function takeMessageTypes(): string[] {
  return hostMessages.splice(0).map(({ type }) => type);
}

beforeEach(() => {
  hostMessages = [];
  onLayoutChange.mockClear();
});

it('sends the text even when the fonts cannot be read', async () => {
  await loadDocument(() => Promise.reject(new Error('I/O error')));
  expect(hostMessages).toMatchObject([{ fonts: [] }, { type: 'appearance' }, { type: 'content' }]);
});

it('sends only the appearance when the theme and text size change', async () => {
  const store = await loadDocument();
  takeMessageTypes();

  await act(() => store.dispatch(updateSettings({ theme: 'church', textScale: 200 })));

  expect(hostMessages).toMatchObject([
    { appearance: { fontSize: 36, palette: { pageBackground: '#0D0906' } } },
  ]);
});

it('ignores a layout report for the previous day', async () => {
  await loadDocument();
  const staleReport = createLayoutReport(111);
  await screen.rerender(createDocument('2026-11-23'));

  await sendDocumentMessage(staleReport);
  await sendDocumentMessage(createLayoutReport(222));

  expect(onLayoutChange.mock.calls).toMatchObject([[{ height: 222 }]]);
});

it('sends everything again to the WebView that replaces a killed one', async () => {
  await loadDocument();
  takeMessageTypes();

  await fireEvent(screen.getByTestId('document'), 'processTerminated');
  await sendDocumentMessage({ type: 'ready' });

  expect(takeMessageTypes()).toEqual(['fonts', 'appearance', 'content']);
});

it('keeps its height, and so the scroll position, while a killed WebView is replaced', async () => {
  await loadDocument();
  await sendDocumentMessage(createLayoutReport(5000));

  await fireEvent(screen.getByTestId('document'), 'processTerminated');

  expect(screen.getByTestId('document').parent).toHaveStyle({ height: 5000 });
});
