import type { ReactElement } from 'react';
import { DEMO_PASSWORD, demoLogins, type DemoLoginName } from '../../api/dev/demo/logins';
import { logIn } from '../src/features/accounts/auth-calls';
import { Button, Card, Inline, Text, useAction } from '../src/ui';

const labels: Record<DemoLoginName, string> = {
  member: 'Member',
  secondMember: 'Second member',
  coach: 'Coach',
  newMember: 'New member',
  admin: 'Admin',
  expiredMember: 'Expired member',
};

export function DemoSignIn(): ReactElement {
  const signIn = useAction((name: DemoLoginName) =>
    logIn({ ...demoLogins[name], password: DEMO_PASSWORD }),
  );
  return (
    <Card tone="accent" padding="md" gap="sm">
      <Text variant="label" color="accent">
        Demo club: sign in as
      </Text>
      <Inline wrap>
        {(Object.keys(labels) as DemoLoginName[]).map((name) => (
          <Button
            key={name}
            kind="secondary"
            small
            label={labels[name]}
            disabled={signIn.busy}
            onPress={() => signIn.run(name)}
          />
        ))}
      </Inline>
    </Card>
  );
}
