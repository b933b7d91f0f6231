import { registerRootComponent } from 'expo';

import { startUp } from './account/startUp';
import { App } from './App';
import { fetchSignedInApp } from './routes/signedInApp';

void startUp();
registerRootComponent(App);
// Last, since the chunk loader arrives with the first use of `expo`.
void fetchSignedInApp();
