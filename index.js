// First, because nanoid needs crypto.getRandomValues and Hermes has none.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { androidPlatform } from 'src/platform';
import App from './App';
import { name } from './app.json';

const Root = () => <App platform={androidPlatform} />;

AppRegistry.registerComponent(name, () => Root);
