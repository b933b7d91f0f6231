import type { JSXElementConstructor } from 'react';

/** A screen's props, but for those that its route supplies. */
export type ScreenData<
    Screen extends JSXElementConstructor<never>,
    FromRoute extends keyof PropsOf<Screen> = never,
> = Omit<PropsOf<Screen>, FromRoute>;

type PropsOf<Screen> =
    Screen extends JSXElementConstructor<infer Props> ? Props : never;
