import { DEMO_PASSWORD, demoLogins, type DemoLogin } from '../apps/api/dev/demo/logins.js';

export function printWelcome(addresses: Record<string, string>): void {
  const line = (name: string, value: string): string => `  ${name.padEnd(16)}${value}`;
  const logins = Object.entries<DemoLogin>(demoLogins).map(([name, { email, memberNo }]) =>
    line(
      name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`),
      memberNo ? `${email}, number ${memberNo}` : email,
    ),
  );
  console.log(
    [
      '\nSpotset is ready. Ctrl-C stops it.\n',
      ...Object.entries(addresses).map(([name, address]) => line(name, address)),
      `\nDemo logins, each with a button on the sign-in screen (password ${DEMO_PASSWORD}):\n`,
      ...logins,
    ].join('\n'),
  );
}
