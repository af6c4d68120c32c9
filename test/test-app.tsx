import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { io, type Socket } from 'socket.io-client';

import { createCredentialStorage } from '@/src/features/auth/lib/credential-storage';
import { AppProviders } from '@/src/providers/AppProviders';

import { FakeServer } from './fake-server';
import { FakeSocket } from './fake-socket';
import { createFakeServices } from './fakes/fake-services';
import { TEST_USER } from './fixtures';
import { setNetInfoConnected } from './mocks/net-info';

const TEST_TIME = new Date('2027-01-09T12:00:00');

/** The whole app, with its real routes and stores, on a fake phone, server and clock. */
export class TestApp {
  readonly services = createFakeServices();
  readonly server = new FakeServer();
  readonly socket = new FakeSocket();
  private readonly appStateListeners = new Set<(appState: AppStateStatus) => void>();

  constructor() {
    jest.useFakeTimers({ now: TEST_TIME });
    axios.defaults.adapter = this.server.adapter;
    jest.mocked(io).mockReturnValue(this.socket as unknown as Socket);
    AppState.currentState = 'active';
    jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
      this.appStateListeners.add(listener);
      return { remove: () => this.appStateListeners.delete(listener) };
    });
  }

  async launch(initialUrl = '/') {
    const { services } = this;
    const Providers = ({ children }: PropsWithChildren) => (
      <AppProviders services={services}>{children}</AppProviders>
    );
    renderRouter('./app', { initialUrl, wrapper: Providers });
    await advanceTime(0);
  }

  async storeCredentials() {
    await createCredentialStorage(AsyncStorage, this.services.secureStorage).writeCredentials({
      userId: TEST_USER.id,
      email: TEST_USER.email,
      token: 'stored-token',
    });
  }

  async launchSignedIn(initialUrl = '/') {
    await this.storeCredentials();
    await this.launch(initialUrl);
  }

  async restart(initialUrl = '/') {
    screen.unmount();
    await this.launch(initialUrl);
  }

  async setOnline(isOnline: boolean) {
    this.server.isReachable = isOnline;
    this.socket.isReachable = isOnline;
    await runAndFlush(() => {
      setNetInfoConnected(isOnline);
      if (isOnline) this.socket.connect();
      else this.socket.disconnect();
    });
  }

  async setAppState(appState: AppStateStatus) {
    AppState.currentState = appState;
    await runAndFlush(() => this.appStateListeners.forEach((listener) => listener(appState)));
  }

  async emitServerEvent(eventName: string, payload: object) {
    await runAndFlush(() => this.socket.emit(eventName, payload));
  }
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, and then the promises and renders that follow from it. */
export async function runAndFlush(action: () => unknown) {
  act(() => void action());
  await advanceTime(0);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await runAndFlush(() => fireEvent.press(control));
}

export async function enterText(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await runAndFlush(() => fireEvent.changeText(input, text));
}
