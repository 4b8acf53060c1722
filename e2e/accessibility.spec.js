import accounts from '../dev/accounts.json';
import { MIN_TOUCH_SIZE } from '../src/theme/tokens';
import { logInAsMember } from './support/api';
import { expect, test } from './support/fixtures';
import { SEEDED_SCREENS, visitSeededScreen } from './support/seededScreens';

const EXEMPT_SELECTOR = [
  '[aria-hidden=true], [aria-hidden=true] *',
  // A message is text with a long-press action, not a button.
  '[data-testid=message-list] :not([role])',
  // The calendar grid, whose sessions are also full-size rows under the day's heading.
  '[data-testid^=slot-], [data-testid^=slot-] ~ *',
  // On a phone the month arrows have a hitSlop, and belong to one adjustable element.
  '[data-testid$=Arrow]',
].join();

/** Runs in the page. Every Pressable has a tabindex. */
function measureControls(exemptSelector) {
  const root = document.querySelector('[role=dialog]') ?? document;
  return [...root.querySelectorAll('[tabindex], input, textarea')]
    .filter((element) => element.checkVisibility() && !element.matches(exemptSelector))
    .map((element) => ({
      role: element.role ?? (element.matches('input, textarea') ? 'textbox' : null),
      name: element.ariaLabel ?? element.textContent,
      width: element.offsetWidth,
      height: element.offsetHeight,
    }));
}

const isDefective = ({ role, name, width, height }) => !role || !name || Math.min(width, height) < MIN_TOUCH_SIZE;

// Every sheet must also open and close without its animation.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [screenName, { path }] of Object.entries(SEEDED_SCREENS)) {
  test(`every control of ${screenName} has a role, a name and a full-size target`, async ({ openApp }) => {
    const page = await openApp(await logInAsMember(accounts.owner), path);

    await visitSeededScreen(page, screenName, async (viewName) => {
      const controls = await page.evaluate(measureControls, EXEMPT_SELECTOR);
      expect.soft(controls.filter(isDefective), viewName).toEqual([]);
    });
  });
}
