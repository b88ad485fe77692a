import type { ComponentType } from 'react';

import type { AccessLevel } from '../domain/permissions';
import type { IconName } from '../theme/appearance';
import type { ScreenPropsOf, StackRoutes } from '../types/navigation';

/** A list that wide screens show beside a record, and the prompt in its place while none is selected. */
export type ListPane = {
  component: ComponentType;
  prompt: { icon: IconName; title: string; message: string };
};

export type ScreenDefinition<Props> = {
  component: ComponentType<Props>;
  /** The browser tab's title. */
  title: string;
  /** The URL pattern, for the web and for tappet:// links. */
  path: string;
  /** Defaults to "member". */
  access?: AccessLevel | 'signedOut';
  listPane?: ListPane;
};

export type ScreenDefinitions<Routes> = {
  [Name in keyof Routes]: ScreenDefinition<Name extends keyof StackRoutes ? ScreenPropsOf<Name> : object>;
};
