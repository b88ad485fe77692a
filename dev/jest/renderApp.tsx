import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import { Dimensions } from 'react-native';

import { App } from '../../App';
import { SessionStore } from '../../src/store/sessionStore';
import type { Member, Records } from '../../src/types/api';
import { MANAGER, OPERATOR, ORGANISATION, SITE } from '../factories/organisation';
import { FakeServer } from '../fakes/FakeServer';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';

type Options = {
  /** The signed-in member, or null to start signed out. */
  member?: Member | null;
  records?: Partial<Records>;
  /** The link that launches the app, such as "work-orders/1". */
  path?: string;
  width?: number;
  /** The device's key-value storage at launch. */
  storedValues?: Map<string, string>;
  /** Adds request handlers before the first render. */
  configureServer?(server: FakeServer): void;
};

export type RenderedApp = { server: FakeServer; services: FakeServices };

/** Renders the whole app with its real store and a fake network, and waits for the first sync. */
export async function renderApp({
  member = MANAGER,
  records,
  path,
  width = 390,
  storedValues,
  configureServer,
}: Options = {}): Promise<RenderedApp> {
  const server = new FakeServer(member ?? MANAGER);
  server.setRecords({
    organisations: [ORGANISATION],
    sites: [SITE],
    members: [MANAGER, OPERATOR, ...(member ? [member] : [])],
    ...records,
  });
  configureServer?.(server);
  const services = createFakeServices(server);
  storedValues?.forEach((value, key) => services.storage.values.set(key, value));
  if (member)
    await new SessionStore(services).saveSession({ token: 'token', email: 'member@example.com', member });

  jest.mocked(useLinkingURL).mockReturnValue(path ? `tappet://${path}` : null);
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
  render(<App services={services} />);
  if (member) await waitFor(() => expect(server.requests.length).toBeGreaterThan(0));
  await flushPromises();
  return { server, services };
}

export function flushPromises(): Promise<void> {
  return act(async () => {});
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}
