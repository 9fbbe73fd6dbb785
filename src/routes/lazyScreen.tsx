import {
  useEffect,
  useState,
  type ComponentType,
  type FunctionComponent,
} from 'react';

/**
 * Keeps a screen's code from running until it is first opened. React.lazy would
 * do the same, but holds its fallback on screen for at least 300 ms.
 */
export const lazyScreen = <Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): FunctionComponent<Props> => {
  let loaded: ComponentType<Props> | null = null;
  return function LazyScreen(props: Props) {
    const [Screen, setScreen] = useState(() => loaded);
    useEffect(() => {
      load().then(
        module => setScreen(() => (loaded = module.default)),
        // Throwing from the updater hands the failure to the screen's guard.
        error =>
          setScreen(() => {
            throw error;
          }),
      );
    }, []);
    return Screen && <Screen {...props} />;
  };
};
