import { simulatorOf } from './simulator';
import { expect, openApp } from './test';

/** Opens the app, with short ways to drive it. */
export async function openHome(page, server) {
  await openApp(page, server);
  const app = page.getByRole('main');
  const button = name => app.getByRole('button', { name, exact: typeof name === 'string' });
  return {
    app,
    button,
    simulator: simulatorOf(page),
    tap: name => button(name).click(),
    expectHeading: name => expect(app.getByRole('heading', { name, exact: true })).toBeVisible(),
  };
}
