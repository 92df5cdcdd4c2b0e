import { createEmulatorBackend } from '@podmoga/dev-fakes/device/createEmulatorBackend.js';
import { fakePushGateway } from '@podmoga/dev-fakes/device/fakePushGateway.js';
import { deviceAdapters } from '@podmoga/mobile/adapters/index.js';
import { App } from '@podmoga/mobile/App.js';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

preventAutoHideAsync();

const adapters = { ...deviceAdapters, pushGateway: fakePushGateway };

// In Expo, import.meta.url is the bundle's URL; the emulators run on the host that serves it.
const backend = createEmulatorBackend({
  host: new URL(import.meta.url).hostname,
  authPersistence: adapters.authPersistence,
});

registerRootComponent(() => <App adapters={adapters} {...backend} />);
