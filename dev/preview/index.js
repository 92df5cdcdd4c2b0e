import { createEmulatorBackend } from '@podmoga/dev-fakes/device/createEmulatorBackend.js';
import { deviceState } from '@podmoga/dev-fakes/device/deviceState.js';
import { browserAdapters } from '@podmoga/dev-fakes/device/index.js';
import { App } from '@podmoga/mobile/App.js';
import { registerRootComponent } from 'expo';
import { signInWithCustomToken } from 'firebase/auth';

import { applyFontScale } from './applyFontScale.js';
import './phoneFrame.css';

const { host = window.location.hostname, authPort, firestorePort, functionsPort } = deviceState;

const backend = createEmulatorBackend({
  host,
  authPort,
  firestorePort,
  functionsPort,
  authPersistence: browserAdapters.authPersistence,
});

deviceState.signInWithCustomToken = async (token) => {
  await signInWithCustomToken(backend.firebase.auth, token);
};

if (deviceState.fontScale !== 1) applyFontScale(deviceState.fontScale);

registerRootComponent(() => <App adapters={browserAdapters} {...backend} />);
