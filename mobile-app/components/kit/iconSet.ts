import createIconSet from '@expo/vector-icons/createIconSet';

import glyphs from '@/assets/generated/icons.json';
import font from '@/assets/generated/icons.ttf';
import { logFault } from '@/log';

/** To use another, run `npm run generate:icons -- its-name`. */
export type IconName = keyof typeof glyphs;

const IconSet = createIconSet(glyphs, 'icons', font);

// Asked for now, so that the first screen's icons need not render twice.
IconSet.loadFont().catch((error) => logFault('Loading the icons', error));

// By default, since Metro hands this file to Paper in place of the whole set.
export default IconSet;
