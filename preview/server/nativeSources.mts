import { transformAsync } from '@babel/core';
import { transformWithOxc, type Plugin } from 'vite';

const JSX_IN_JS =
  /node_modules\/react-native-(actions-sheet|toast-message|reanimated)\/.*\.js$/;
const LIBRARY_WITH_WORKLETS =
  /node_modules\/react-native-(actions-sheet|gesture-handler|reanimated|worklets)\/.*\.js$/;
const MAY_HOLD_WORKLETS =
  /['"]worklet['"]|useAnimated|useDerivedValue|with(Timing|Spring|Repeat|Decay)|Gesture\b|runOnUI|scheduleOnUI/;

/** Does what Metro does for React Native code: JSX in .js files, and worklets. */
export const nativeSources = (appFolder: string): Plugin => ({
  name: 'native-sources',
  enforce: 'pre',
  async transform(source, id) {
    const [filename = id] = id.split('?');
    const ours = filename.startsWith(appFolder) && /\.tsx?$/.test(filename);
    const hasWorklets =
      (ours || LIBRARY_WITH_WORKLETS.test(filename)) &&
      MAY_HOLD_WORKLETS.test(source);
    if (!hasWorklets && !JSX_IN_JS.test(filename)) return null;

    const { code } = await transformWithOxc(
      source,
      filename,
      ours ? {} : { lang: 'jsx' },
    );
    if (!hasWorklets) return { code, map: null };
    // Without this plugin, gestures and animated styles silently do nothing.
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
    });
    return { code: result?.code ?? code, map: null };
  },
});
