import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createPreviewDependencies } from './preview/createPreviewDependencies';

const parameters = new URLSearchParams(location.search);
const dependencies = createPreviewDependencies(parameters);

// A phone's scroll view does not adjust its offset when content above the viewport changes size.
document.head.insertAdjacentHTML('beforeend', '<style>* { overflow-anchor: none; }</style>');

function Preview() {
  if (parameters.get('gallery') !== 'widgets') return <App dependencies={dependencies} />;
  const { WidgetGallery } = require('./gallery/WidgetGallery') as typeof import('./gallery/WidgetGallery');
  return (
    <WidgetGallery
      currentTime={dependencies.getCurrentTime()}
      deviceLocale={dependencies.deviceLocale}
      parameters={parameters}
    />
  );
}

registerRootComponent(Preview);
