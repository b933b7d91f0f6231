import { registerRootComponent } from 'expo';

import { startUp } from './account/startUp';
import { App } from './App';

void startUp();
registerRootComponent(App);
