import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import FactRow from 'src/components/screens/CategoryDetail/components/FactRow';
import { PlatformContext } from 'src/hooks/usePlatform';
import { translatorFor } from 'src/i18n';
import { I18nextProvider } from 'react-i18next';
import { FACTS } from 'src/services/device/catalogue';
import { deviceMonitorOf } from 'src/services/device/monitor';
import App from '../App';
import { phoneFromDump } from '../preview/phones/phone';
import { SAMPLE_PHONES } from '../preview/phones/samples';
import { press, renderApp } from './fixtures/renderApp';
import { createHost, startPhone } from './fixtures/standIns';

const steadyPhone = host => {
  const dump = SAMPLE_PHONES.flagship.read(null);
  return { dump, ...startPhone({ phone: phoneFromDump(dump), host }) };
};
const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('constant facts are read once, and a poll with nothing changed renders nothing', async () => {
  const { platform } = steadyPhone();
  const spy = name => jest.spyOn(platform.device, name);
  const constants = [
    'getBuild',
    'getSystem',
    'getGraphics',
    'getProcessor',
  ].map(spy);
  const battery = spy('getBattery');
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App platform={platform} />
    </Profiler>,
  );
  await wait(1000);
  onRender.mockClear();
  await wait(6000);
  expect(battery).toHaveBeenCalledTimes(4);
  constants.forEach(read => expect(read).toHaveBeenCalledTimes(1));
  expect(onRender).not.toHaveBeenCalled();
});

test('a change of battery level renders no other row', async () => {
  const { platform, dump } = steadyPhone();
  const { poll } = deviceMonitorOf(platform);
  await poll();
  const rendered = [];
  render(
    <PlatformContext value={platform}>
      <I18nextProvider i18n={translatorFor('en')}>
        {Object.values(FACTS).map(fact => (
          <Profiler
            key={fact.id}
            id={fact.id}
            onRender={id => rendered.push(id)}>
            <FactRow fact={fact} />
          </Profiler>
        ))}
      </I18nextProvider>
    </PlatformContext>,
  );
  rendered.length = 0;
  dump.battery.level = 77;
  await act(poll);
  expect(rendered).toEqual(['battery.level']);
});

test('a silent reading costs only its own rows, and recovers at the next poll', async () => {
  const phone = steadyPhone();
  jest
    .spyOn(phone.platform.device, 'getBattery')
    .mockReturnValueOnce(new Promise(() => {}));
  await renderApp(phone);
  expect(screen.getByLabelText('Battery, Loading')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Storage, 88.9 gigabytes, of 221.1 gigabytes'),
  ).toBeOnTheScreen();
  await wait(1600);
  expect(screen.getByLabelText('Battery, Unavailable')).toBeOnTheScreen();
  await wait(2000);
  expect(
    screen.getByLabelText('Battery, 78 percent, Charging'),
  ).toBeOnTheScreen();
});

test('proof of µA outlives a restart and outranks proof of mA', async () => {
  const host = createHost();
  await deviceMonitorOf(steadyPhone(host).platform).poll();
  const { platform, dump } = steadyPhone(host);
  Object.assign(dump.battery, { plugged: 0, currentNow: 15_000 });
  const { poll, store } = deviceMonitorOf(platform);
  await poll();
  expect(store.getState().snapshot.batteryCurrent).toEqual({
    amount: 15,
    unitKnown: true,
  });
});

test('a category shares its own section, and a long press copies a row', async () => {
  const host = createHost();
  await renderApp(steadyPhone(host));
  await press('button', /^Battery and power/);
  fireEvent(await screen.findByLabelText('Voltage, 4.21 volts'), 'longPress');
  expect(host.copied).toEqual(['Voltage: 4.21 V']);
  await press('button', 'Share');
  expect(host.shared[0].text.match(/^\[.*\]$/gm)).toEqual([
    '[Battery and power]',
  ]);
});
