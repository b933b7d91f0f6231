import type { Components, Paths } from './generated/client';

export type Me = Components.Schemas.Me;
export type UserSubject = Components.Schemas.UserSubject;
export type Session = Components.Schemas.Session;
export type Task = Components.Schemas.Task;
export type Squad = Components.Schemas.Squad;
export type CatalogueSubject = Components.Schemas.CatalogueSubject;
export type OnboardingAnswers = Paths.CompleteOnboarding.RequestBody;
export type ProfileChanges = Paths.UpdateMe.RequestBody;
export type ServerTimer = Components.Schemas.ActiveTimer;
export type Exam = Components.Schemas.Exam;
/** A timed one has no date until the server has listed it. */
export type PracticePaper = Omit<Components.Schemas.PracticePaper, 'date'> & {
    date: string | null;
};
export type StudyYear = Components.Schemas.StudyYear;

export type ServerTakeOver = NonNullable<
    Paths.GetTimer.Responses.$200['takeOvers']
>[number];
