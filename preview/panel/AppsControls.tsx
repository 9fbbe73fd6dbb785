import { useStore } from 'zustand';
import type { StandIns } from '../platform';
import Choice from './Choice';
import Toggle from './Toggle';

const SETS = {
  sample: 'Sample apps',
  many: '5,000 apps',
  withheld: 'Hidden by the maker',
};

const PAGES = {
  app: 'App',
  appInfo: 'System app-info page',
  usageAccess: 'System usage-access page',
};

const MOST_TO_UNINSTALL = 50;

const AppsControls = ({ standIns }: { standIns: StandIns }) => {
  const { apps, platform } = standIns;
  const { set, installed, usageAccess, hasSettingsPages, opened } = useStore(
    apps.state,
  );
  const removable = installed
    .filter(app => app.packageName !== platform.app.packageName)
    .slice(0, MOST_TO_UNINSTALL)
    .map(app => [app.packageName, (app.label ?? app.packageName).slice(0, 24)]);
  const lastOpened = opened ? [PAGES[opened.page], opened.packageName] : [];
  return (
    <fieldset>
      <legend>Apps</legend>
      <Toggle
        label="Usage access"
        checked={usageAccess}
        onChange={apps.setUsageAccess}
      />
      <Toggle
        label="Phone lacks settings pages"
        checked={!hasSettingsPages}
        onChange={lacks => apps.state.setState({ hasSettingsPages: !lacks })}
      />
      <Choice
        label="Installed apps"
        choices={SETS}
        value={set}
        onChange={apps.loadSet}
      />
      <Choice<string>
        label="Uninstall"
        choices={{ '': 'Choose an app', ...Object.fromEntries(removable) }}
        value=""
        onChange={apps.uninstall}
      />
      <p>
        Last opened:{' '}
        <output aria-label="Last opened">
          {lastOpened.filter(Boolean).join(': ') || 'nothing'}
        </output>
      </p>
    </fieldset>
  );
};

export default AppsControls;
