import { APP_SOURCES, execute } from './project.mjs';

export const checkStyle = () => {
  try {
    execute('ktlint', ['--relative', `${APP_SOURCES}/**/*.kt`]);
    return [];
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    return ['ktlint is not on PATH. docs/android.md says how to install it.'];
  }
};
