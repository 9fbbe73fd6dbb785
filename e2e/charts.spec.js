const { test, expect } = require('./fixtures');

const DRAG_STEPS = 10;

const secondsOf = clock =>
  clock.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);

const spanOf = async plot => {
  const label = await plot.getAttribute('aria-label');
  const [from, to] = label.match(/[\d:]+:\d\d\.\d/g).map(secondsOf);
  return { from, length: to - from };
};

/** Each finger goes from one offset from the plot's centre to another. */
const drag = async (plot, ...fingers) => {
  const page = plot.page();
  const box = await plot.boundingBox();
  const browser = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (let step = 0; step <= DRAG_STEPS; step++) {
    const along = (start = 0, end = 0) =>
      start + ((end - start) * step) / DRAG_STEPS;
    await touch(
      step === 0 ? 'touchStart' : 'touchMove',
      fingers.map(([start, end], id) => ({
        id,
        x: box.x + box.width / 2 + along(start.x, end.x),
        y: box.y + box.height / 2 + along(start.y, end.y),
      })),
    );
    // A busy page merges the moves of one frame, and a gesture needs several.
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await touch('touchEnd', []);
};

test('a graph of the largest record pinches and pans, and lets the page scroll', async ({
  page,
  app,
  panel,
  launch,
}) => {
  await launch();
  const add = panel.getByRole('button', { name: /200,000-sample/ });
  await add.click();
  await expect(add).toBeEnabled({ timeout: 90_000 });
  await app.getByRole('tab', { name: 'Records' }).click();
  await app.getByRole('button', { name: /200,000/ }).click();

  const plots = app.getByRole('img', { name: /graph from/ });
  const plot = plots.first();
  await plot.waitFor();
  // A trial click waits until the plot is laid out and has stopped moving.
  await plot.click({ trial: true });
  await plot.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await page.evaluate(() => scrollTo(0, 0));
  const whole = await spanOf(plot);
  const length = async () => (await spanOf(plot)).length;
  const from = async () => (await spanOf(plot)).from;

  await drag(plot, [{ x: -10 }, { x: -130 }], [{ x: 10 }, { x: 130 }]);
  await expect.poll(length).toBeLessThan(whole.length / 2);

  const zoomed = await spanOf(plot);
  await drag(plot, [{ x: 100 }, { x: -60 }]);
  await expect.poll(from).toBeGreaterThan(zoomed.from + zoomed.length / 4);

  const panned = await spanOf(plot);
  const top = async () => (await plot.boundingBox()).y;
  const topBefore = await top();
  await drag(plot, [{ y: 60 }, { x: 8, y: -60 }]);
  await expect.poll(top).toBeLessThan(topBefore - 50);
  expect(await length()).toBeCloseTo(panned.length, 0);

  await app.getByRole('button', { name: 'Reset zoom' }).first().click();
  await expect.poll(() => spanOf(plot)).toEqual(whole);
});
