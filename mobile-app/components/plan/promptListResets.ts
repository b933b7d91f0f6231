import { InteractionManager, Platform } from 'react-native';

const FRAME_MS = 16;

// When its rows change, the draggable list schedules a reset, which drops any
// row that is being dragged. Phones run it at once. A browser would hold it
// until every animation had ended and the page was idle, by which time the next
// drag may have begun. This gives the browser the phones' behaviour.
if (Platform.OS === 'web') {
    InteractionManager.createInteractionHandle = () => -1;
    // With a deadline, tasks wait for a timeout and not for an idle moment.
    InteractionManager.setDeadline(FRAME_MS);
}
