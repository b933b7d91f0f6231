// In a browser a module runs when it is first used. These run at launch, so
// that Start and Finish do not wait for them.
import '@/components/AfterFirstFrame';
import '@/components/Cover';
import '@/components/focus/Digits';
import '@/components/screens/RunningTimer';
import '@/components/screens/SessionSummary';
import '@/components/sessions/Outcome';
import '@/screenData/runningTimer';
import '@/screenData/sessionSummary';
import '@/screenData/startTimer';
import './summary';
