import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createPreviewDependencies } from './preview/createPreviewDependencies';

const dependencies = createPreviewDependencies(new URLSearchParams(location.search));

// A phone's scroll view does not adjust its offset when content above the viewport changes size.
document.head.insertAdjacentHTML('beforeend', '<style>* { overflow-anchor: none; }</style>');

registerRootComponent(() => <App dependencies={dependencies} />);
