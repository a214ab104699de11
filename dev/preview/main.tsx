import axios from 'axios';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/appNavigation';
import { openWebSocket } from '../../src/services/openWebSocket';
import { createFakePhone, type FakePhone } from '../fakes/createFakePhone';
import { addBrowserFiles } from './browserFiles';
import { DeviceControls } from './DeviceControls';
import './preview.css';

// The host name selects one of the proxies in vite.config.mts.
const apiPath = window.location.hostname === 'production.localhost' ? '/production-api' : '/api';

declare global {
  interface Window {
    /** Lets the end-to-end tests control the fake phone. */
    preview: { phone: FakePhone; navigationRef: typeof navigationRef };
  }
}

const phone = createFakePhone({
  apiUrl: `${location.origin}${apiPath}`,
  storage: localStorage,
  transport: { httpAdapter: axios.getAdapter('xhr'), openSocket: openWebSocket },
  initialUrl: new URLSearchParams(location.search).get('link'),
});
const services = addBrowserFiles(phone.services);
window.preview = { phone, navigationRef };

createRoot(document.getElementById('root')!).render(
  <>
    <main id="phone">
      <App services={services} />
    </main>
    {matchMedia('(min-width: 720px)').matches && <DeviceControls phone={phone} />}
  </>,
);
