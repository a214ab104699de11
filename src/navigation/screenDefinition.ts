import type { ComponentType } from 'react';

/** The props of a screen with route parameters. */
export interface ScreenProps<Params> {
  route: { params: Params };
}

export interface ScreenDefinition<Params> {
  component: ComponentType<ScreenProps<Params>>;
  /** For creation screens, whose header has a close button. */
  slidesUp?: boolean;
  /** The deep link path after `brewerycheck://`, such as `events/:eventId`. */
  path?: string;
}

export type ScreenDefinitions<Routes> = { [Name in keyof Routes]?: ScreenDefinition<Routes[Name]> };
