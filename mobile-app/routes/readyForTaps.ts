// In a browser a module runs when it is first used. These run at launch, so
// that Start and Finish do not wait for them.
import '@/components/kit/AfterFirstFrame';
import '@/components/kit/Button';
import '@/components/kit/Cover';
import '@/components/timer/Digits';
import '@/components/timer/RunningTimerScreen';
import '@/components/sessions/SessionSummaryScreen';
import '@/components/sessions/Corrections';
import '@/components/sessions/DayCard';
import '@/components/sessions/NoteField';
import '@/components/sessions/Outcome';
import '@/device/haptics';

import { newId } from '@/device/ids';

import '@/hooks/secondTap';
import '@/hooks/useBackButton';
import '@/hooks/useFirstFrameDrawn';
import '@/screenData/sessions/note';
import '@/screenData/sessions/explainPoints';
import '@/screenData/timer/timerWords';
import '@/screenData/timer/runningTimer';
import '@/screenData/sessions/sessionSummary';
import '@/screenData/timer/startTimer';
import '@/timer/commit';
import '@/timer/records';
import '@/timer/topics';
import './summary';

// Importing its library runs only part of it.
newId();
