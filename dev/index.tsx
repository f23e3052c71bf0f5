import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createServerAdapter } from '../src/adapters/server.adapter';
import { App } from '../src/App';
import { createFakeGateways } from './gateways/createFakeGateways';
import { DevPanel } from './panel/DevPanel';

const apiUrl = window.outdoOptions?.apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';
const gateways = createFakeGateways(createServerAdapter(apiUrl), { storage: AsyncStorage, isBrowser: true });
window.outdoGateways = gateways;

window.addEventListener('online', () => gateways.network.isOnline$.next(true));
window.addEventListener('offline', () => gateways.network.isOnline$.next(false));
gateways.network.isOnline$.next(navigator.onLine);

// A multiline field grows with its text on a phone, while a browser's keeps two rows.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content; }</style>');

// The page's path stands in for the deep link that started the app.
if (location.pathname !== '/') {
  gateways.links.openLink(location.pathname + location.search);
  history.replaceState(null, '', '/');
}

registerRootComponent(() => (
  <>
    <App gateways={gateways} />
    {!window.outdoOptions?.isPanelHidden && <DevPanel gateways={gateways} />}
  </>
));
