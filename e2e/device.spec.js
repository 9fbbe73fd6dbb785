const os = require('node:os');
const { test, expect } = require('./fixtures');

test('acceptance 2: unplugging shows discharging within 4 s', async ({
  app,
  panel,
  launch,
}) => {
  await launch();
  await expect(app.getByText('Charging', { exact: true })).toBeVisible();
  await panel.getByLabel('Charger plugged in').uncheck();
  await expect(app.getByText('Discharging')).toBeVisible({ timeout: 4000 });
});

test('polling stops on another tab and in the background', async ({
  app,
  page,
  panel,
  launch,
}) => {
  await launch();
  const reads = panel.getByLabel('Battery reads');
  const expectPauseUntil = async resume => {
    await page.waitForTimeout(1000);
    const before = await reads.innerText();
    await page.waitForTimeout(4500);
    expect(await reads.innerText()).toBe(before);
    await resume();
    await expect(reads).not.toHaveText(before);
  };
  await app.getByRole('tab', { name: 'Sensors' }).click();
  await expectPauseUntil(() =>
    app.getByRole('tab', { name: 'Device' }).click(),
  );
  await panel.getByLabel('App in background').check();
  await expectPauseUntil(() => panel.getByLabel('App in background').uncheck());
});

test('this computer shows its own memory', async ({ app, launch }) => {
  await launch({ phone: 'computer' });
  const total = (os.totalmem() / 2 ** 30).toFixed(1);
  await expect(app.getByRole('button', { name: /^RAM/ })).toContainText(
    `of ${total} GB`,
  );
});

test('a dump opens, and another file is refused by name', async ({
  app,
  panel,
  launch,
}) => {
  await launch();
  const open = (name, text) =>
    panel.getByLabel('Open a dump').setInputFiles({
      name,
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
  await open('notes.json', 'hello');
  await expect(panel.getByRole('alert')).toContainText(
    'notes.json is not a phone dump',
  );
  await open('phone.json', '{"build":{"MODEL":"Second Hand 9"}}');
  await expect(app.getByText('Second Hand 9')).toBeVisible();
});

test('the Korean interface shares a short report in English', async ({
  app,
  page,
  launch,
}) => {
  await launch({ prefs: { language: 'ko' } });
  await app.getByRole('button', { name: '공유' }).click({ delay: 900 });
  await app.getByRole('radio', { name: '간단 요약' }).click();
  await app.getByRole('radio', { name: 'English' }).click();
  await app.getByRole('button', { name: '공유' }).last().click();
  await expect(page.locator('dialog pre')).toContainText(
    'Phone: Sample Flagship Pro',
  );
});
