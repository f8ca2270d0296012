import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createPreviewDependencies } from './preview/createPreviewDependencies';

const dependencies = createPreviewDependencies(new URLSearchParams(location.search));

registerRootComponent(() => <App dependencies={dependencies} />);
