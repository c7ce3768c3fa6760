import {
  accountErrors,
  linkPassword,
  mailedLinkPath,
  newPasswordSchema,
  openLinkSchema,
  readMailedLink,
  type MailedLink,
  type OpenLink,
} from '@spotset/core/accounts';
import { openURL, useLinkingURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { currentUser, isApiError, useOptionalUser } from '../../../data';
import { errorCodeText } from '../../../i18n';
import { PHONE_LINK_PREFIX, goBack } from '../../../shell';
import {
  Banner,
  Button,
  FormSubmit,
  IconButton,
  Inline,
  Screen,
  useAction,
  useAppForm,
  Wordmark,
} from '../../../ui';
import { spendLink } from '../auth-calls';
import { useT } from '../locales';
import { NewPasswordField } from './fields';

const EXPIRED = accountErrors.link_expired.code;

function Masthead(): ReactElement {
  const t = useT();
  return (
    <Inline justify="between">
      <Wordmark />
      <IconButton icon="close" label={t('link.close')} onPress={goBack} />
    </Inline>
  );
}

function DeadLink(): ReactElement {
  const t = useT();
  return (
    <Screen
      hero={<Masthead />}
      back={false}
      title={t('link.dead')}
      subtitle={errorCodeText(EXPIRED)}
      gap="card"
      footer={<Button label={t('continue')} onPress={goBack} />}
    />
  );
}

/** Only the button spends the link, so a mail scanner that opens the page uses nothing up. */
function LiveLink({ link }: { link: MailedLink }): ReactElement {
  const t = useT();
  const user = useOptionalUser();
  const [dead, setDead] = useState(false);
  const password = linkPassword[link.purpose];
  const form = useAppForm<OpenLink>({
    schema:
      password === 'required'
        ? openLinkSchema.extend({ password: newPasswordSchema })
        : openLinkSchema,
    defaults: { token: link.token, password: '' },
    guard: false,
    onSubmit: async (values) => {
      try {
        await spendLink(values);
        // For anyone else, the navigator starts afresh by itself.
        if (currentUser()?.id === user?.id) goBack();
      } catch (error) {
        if (!isApiError(error, EXPIRED)) throw error;
        setDead(true);
      }
    },
  });
  const openApp = useAction(() => openURL(PHONE_LINK_PREFIX + mailedLinkPath(link)));

  if (dead) return <DeadLink />;
  return (
    <Screen
      hero={<Masthead />}
      back={false}
      title={t(`link.${link.purpose}.title`)}
      subtitle={t(`link.${link.purpose}.message`)}
      gap="card"
      footer={
        <>
          <FormSubmit
            form={form}
            label={t(password === 'required' ? 'password.saveAndSignIn' : 'link.continueHere')}
          />
          {Platform.OS === 'web' && (
            <Button
              kind="secondary"
              icon="phone-portrait-outline"
              label={t('link.openApp')}
              onPress={openApp.run}
            />
          )}
        </>
      }
    >
      {user && <Banner message={t('link.replaces', { email: user.email })} />}
      {password !== 'none' && (
        <NewPasswordField
          form={form}
          name="password"
          label={t(link.purpose === 'reset' ? 'password.new' : 'password.label')}
          optional={password === 'optional'}
        />
      )}
    </Screen>
  );
}

export function MailedLinkScreen(): ReactElement {
  // The secret is in the address's fragment, which the navigator does not pass on.
  const link = readMailedLink(useLinkingURL() ?? '');
  return link ? <LiveLink key={link.token} link={link} /> : <DeadLink />;
}
