import { registerRootComponent } from 'expo';

import { startUp } from './account/startUp';
import { App } from './App';
import { fetchSignedInApp } from './routes/signedInApp';

void fetchSignedInApp();
void startUp();
registerRootComponent(App);
