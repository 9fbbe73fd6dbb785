import type { LifecyclePort } from 'src/types/platform';
import { createStore } from 'zustand/vanilla';

export const createLifecycleStandIn = () => {
  const state = createStore(() => ({ foreground: true }));
  const port: LifecyclePort = {
    isForeground: () => state.getState().foreground,
    onChange: listener =>
      state.subscribe(({ foreground }) => listener(foreground)),
  };
  const setForeground = (foreground: boolean): void => {
    if (foreground !== port.isForeground()) state.setState({ foreground });
  };
  return { port, state, setForeground };
};

export type LifecycleStandIn = ReturnType<typeof createLifecycleStandIn>;
