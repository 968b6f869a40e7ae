import { systemClock } from '@sensor-companion/core/time';
import { createRoot } from 'react-dom/client';
import { App } from '../App/App';
import { device } from '../App/Services/Device';
import { previewPhone } from '../App/Services/Device/Pretend/previewPhone';
import { createWorld } from '../App/Services/Simulator';
import { createRuntime } from '../App/Stores/runtime';
import { PreviewFrame } from './PreviewFrame';

const { link } = createWorld(systemClock).createPhone({ pretend: previewPhone });
const runtime = createRuntime({
  device,
  link,
  defaultServerUrl: location.origin,
  allowsPlainHttp: true,
});

function takeLinkFromAddressBar() {
  void runtime.openLink(location.href);
  history.replaceState(null, '', location.pathname + location.search);
}
takeLinkFromAddressBar();
addEventListener('hashchange', takeLinkFromAddressBar);

createRoot(document.getElementById('root') as HTMLElement).render(
  <PreviewFrame simulator={null}>
    <App runtime={runtime} />
  </PreviewFrame>,
);
