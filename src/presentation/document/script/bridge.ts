import type { DocumentMessage, HostMessage } from '../../../core/document/protocol';

declare const ReactNativeWebView: { postMessage: (data: string) => void };

export function sendMessage(message: DocumentMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Messages are handled in order: each waits until the promise of the previous one has settled. */
export function subscribeToMessages(handleMessage: (message: HostMessage) => Promise<void>): void {
  let queue = Promise.resolve();
  const enqueueMessage = (event: Event) => {
    const message = JSON.parse((event as MessageEvent<string>).data) as HostMessage;
    queue = queue.then(() => handleMessage(message)).catch(reportError);
  };
  // Android dispatches the event on `document`, iOS on `window`.
  document.addEventListener('message', enqueueMessage);
  window.addEventListener('message', enqueueMessage);
}
