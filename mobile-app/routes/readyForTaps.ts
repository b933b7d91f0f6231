// In a browser a module runs when it is first used. These run at launch, so
// that Start and Finish do not wait for them.
import '@/components/AfterFirstFrame';
import '@/components/Button';
import '@/components/Cover';
import '@/components/focus/Digits';
import '@/components/screens/RunningTimer';
import '@/components/screens/SessionSummary';
import '@/components/sessions/Corrections';
import '@/components/sessions/DayCard';
import '@/components/sessions/NoteField';
import '@/components/sessions/Outcome';
import '@/device/haptics';

import { newId } from '@/device/ids';

import '@/hooks/secondTap';
import '@/hooks/useBackButton';
import '@/hooks/useFirstFrameDrawn';
import '@/screenData/note';
import '@/screenData/present/explainPoints';
import '@/screenData/present/timerWords';
import '@/screenData/runningTimer';
import '@/screenData/sessionSummary';
import '@/screenData/startTimer';
import '@/timer/commit';
import '@/timer/records';
import '@/timer/topics';
import './summary';

// Importing its library runs only part of it.
newId();
