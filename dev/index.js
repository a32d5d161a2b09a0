import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {createFakeServices} from './fakes';
import {loadBrowserStores} from './phone/browserStores';
import {Phone} from './phone/Phone';

async function startPhone() {
  const {services, controls} = createFakeServices({
    apiUrl: window.location.origin,
    getStore: await loadBrowserStores(),
  });

  // The dev panel and end-to-end tests set controls before the app mounts.
  window.controls = controls;
  window.top.dispatchEvent(new CustomEvent('phonestart', {detail: controls}));

  const direction = services.locale.isRtlLayout() ? 'rtl' : 'ltr';
  document.dir = direction;
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));

  createRoot(document.getElementById('root')).render(
    <Phone controls={controls} network={services.network} direction={direction}>
      <App services={services} />
    </Phone>,
  );
}

startPhone();
