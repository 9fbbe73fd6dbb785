const { existsSync } = require('node:fs');
const path = require('node:path');

const findChromium = () => {
  const found =
    process.env.CHROMIUM ??
    process.env.PATH.split(path.delimiter)
      .flatMap(folder =>
        ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
          path.join(folder, name),
        ),
      )
      .find(existsSync);
  if (!found)
    throw new Error('Put chromium on PATH, or set CHROMIUM to its path.');
  return found;
};

exports.launchOptions = {
  executablePath: findChromium(),
  args: ['--disable-quic'],
};

exports.PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
};
