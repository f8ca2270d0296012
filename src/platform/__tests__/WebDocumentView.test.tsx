import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { WebViewProps } from 'react-native-webview';

import type { DocumentViewHandle } from '../../core/dependencies/documentView';
import { WebDocumentView } from '../WebDocumentView';

const mockPostMessage = jest.fn();

// The library cannot be imported without its native module.
jest.mock('react-native-webview', () => {
  const React = jest.requireActual<typeof import('react')>('react');
  function WebView({ ref, ...props }: { ref: React.Ref<object> }) {
    React.useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return React.createElement('WebView', props);
  }
  return { WebView };
});

async function renderView() {
  const props = {
    ref: createRef<DocumentViewHandle>(),
    html: '<!doctype html>',
    backgroundColor: '#0D0906',
    accessibilityLabel: 'Указания',
    onMessage: jest.fn(),
    onProcessTerminated: jest.fn(),
  };
  await render(<WebDocumentView {...props} />);
  return props;
}

const getWebView = () => screen.getByLabelText('Указания');
const getWebViewProps = () => getWebView().props as WebViewProps;

it('sends a message to the document', async () => {
  const { ref } = await renderView();
  ref.current?.postMessage('{"type":"page"}');
  expect(mockPostMessage).toHaveBeenCalledWith('{"type":"page"}');
});

it("reports the data of the document's message", async () => {
  const { onMessage } = await renderView();
  await fireEvent(getWebView(), 'message', { nativeEvent: { data: '{"type":"ready"}' } });
  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'reports %s as a termination',
  async (eventName) => {
    const { onProcessTerminated } = await renderView();
    await fireEvent(getWebView(), eventName);
    expect(onProcessTerminated).toHaveBeenCalledTimes(1);
  },
);

it.each([
  ['about:blank', true],
  ['https://site.example/', false],
  ['tel:112', false],
])('allows navigation to %s: %s', async (url, isAllowed) => {
  await renderView();
  const shouldStartLoad = getWebView().props.onShouldStartLoadWithRequest as (request: object) => boolean;
  expect(shouldStartLoad({ url })).toBe(isAllowed);
});

it('shows the page colour through the WebView before its first paint', async () => {
  await renderView();
  expect(getWebViewProps()).toMatchObject({
    style: { backgroundColor: 'transparent' },
    containerStyle: { backgroundColor: '#0D0906' },
  });
});

it('does not reload the document when the page colour changes', async () => {
  const props = await renderView();
  const { source } = getWebViewProps();
  await screen.rerender(<WebDocumentView {...props} backgroundColor="#FAFAFA" />);
  expect(getWebViewProps().source).toBe(source);
});
