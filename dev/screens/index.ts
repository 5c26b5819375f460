import '../emulators/environment';
import { spawnSync } from 'node:child_process';
import { chromium, type Browser } from 'playwright-core';
import { runCommand } from '../../scripts/runCommand';
import { modulesIn } from '../modulesIn';
import { buildPreview, servePreview } from '../preview/serve';
import { openDriver, PICTURES } from './driver';

// Runs each tour in tours/ through the preview. `npm run screens -- map` runs one.
runCommand(async () => {
  const tours = modulesIn('dev/screens/tours');
  const executablePath = findChromium();
  await buildPreview();
  const url = await servePreview(0);
  const browser = await chromium.launch({ executablePath });

  let failures = 0;
  for (const { name, path } of tours) {
    const problems = await runTour(browser, url, name, path);
    console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
    problems.forEach(problem => console.error(problem));
    failures += problems.length;
  }
  await browser.close();
  console.log(`The pictures are in ${PICTURES}.`);
  process.exit(failures === 0 ? 0 : 1);
});

async function runTour(
  browser: Browser,
  url: string,
  name: string,
  path: string,
): Promise<string[]> {
  const { tour } = await import(path);
  const driver = await openDriver(browser, url);
  try {
    await tour(driver);
    return driver.consoleErrors;
  } catch (error) {
    await driver.page.screenshot({ path: `${PICTURES}/${name}-failed.png` });
    return [...driver.consoleErrors, String(error)];
  } finally {
    await driver.page.close();
  }
}

function findChromium(): string {
  const path =
    process.env.CHROMIUM ??
    spawnSync('which', ['chromium'], { encoding: 'utf8' }).stdout.trim();
  if (!path) {
    throw new Error(
      '"chromium" was not found. Install it, or set CHROMIUM to its path.',
    );
  }
  return path;
}
