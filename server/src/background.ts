import { sweepAccounts } from './features/accounts/sweep';
import { notificationMailTask } from './features/notifications/email';
import { pushTasks } from './features/notifications/push-tasks';
import { HOUR_MS } from './platform/clock';
import { mailSender, mailTasks } from './platform/mail/tasks';
import { startTaskRunner } from './platform/tasks/runner';
import type { Services } from './services';

/** The work that no request waits for. */
export async function startBackground(services: Services, print: (text: string) => void) {
  const sendMail = mailSender(services.config, print);
  const tasks = startTaskRunner(services, {
    ...mailTasks(services, sendMail),
    ...notificationMailTask(services, sendMail),
    ...pushTasks(services),
  });
  const sweep = () =>
    sweepAccounts(services).catch((err: unknown) => services.log.error({ err }, 'Sweep failed'));
  const sweeps = setInterval(sweep, HOUR_MS);
  await sweep();
  return {
    ...tasks,
    stop() {
      clearInterval(sweeps);
      return tasks.stop();
    },
  };
}
