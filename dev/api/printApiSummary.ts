import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

export function printApiSummary(port: number): void {
  console.log(`\nTest logins (password "${TEST_PASSWORD}"; POST /auth/code also returns the one-time code):`);
  for (const { email } of TEST_LOGINS) console.log(`  ${email}`);
  console.log(`\nAPI                http://localhost:${port}`);
}
