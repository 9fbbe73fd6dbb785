import './web/phoneViewport';
import { createRoot } from 'react-dom/client';
import App from '../App';
import Panel from './panel';
import { createStandIns } from './platform';
import { browserHost } from './web/browserHost';
import { chosenPhone } from './web/chosenPhone';

const standIns = createStandIns(chosenPhone(), browserHost);

document.addEventListener('visibilitychange', () =>
  standIns.lifecycle.setForeground(!document.hidden),
);

const rootAt = (id: string) =>
  createRoot(document.getElementById(id) as HTMLElement);

rootAt('phone').render(<App platform={standIns.platform} />);
rootAt('panel').render(<Panel standIns={standIns} />);
