import './web/phoneViewport';
import { createRoot } from 'react-dom/client';
import App from '../App';
import Panel from './panel';
import { SAMPLE_PHONES } from './phones/samples';
import { createStandIns } from './platform';
import { browserHost } from './web/browserHost';

const standIns = createStandIns(SAMPLE_PHONES.flagship, browserHost);

document.addEventListener('visibilitychange', () =>
  standIns.lifecycle.setForeground(!document.hidden),
);

const rootAt = (id: string) =>
  createRoot(document.getElementById(id) as HTMLElement);

rootAt('phone').render(<App platform={standIns.platform} />);
rootAt('panel').render(<Panel standIns={standIns} />);
