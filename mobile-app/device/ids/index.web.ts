// Browsers keep randomUUID for https and localhost, and the app is also opened
// over plain http on home wifi. getRandomValues works everywhere.
import { v4 } from 'uuid';

export const newId: () => string = v4;
