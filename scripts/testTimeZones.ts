/** Runs the date and planning tests once per device time zone. */
import { execSync } from 'node:child_process';

for (const timeZone of [
  'UTC',
  'America/New_York',
  'Europe/Berlin',
  'Asia/Kolkata',
]) {
  console.log(`TZ=${timeZone}`);
  execSync('jest test/dates test/rename', {
    env: { ...process.env, TZ: timeZone },
    stdio: 'inherit',
  });
}
