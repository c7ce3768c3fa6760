import { staffProfileSchema } from '@spotset/core/accounts';
import { useState, type ReactElement } from 'react';
import { report, useUser } from '../../../data';
import { explainThenAsk } from '../../../device/alerts';
import { useLanguage } from '../../../i18n';
import {
  Button,
  ChoiceField,
  FormSubmit,
  hasLargeText,
  Screen,
  SwitchField,
  useAction,
  useAppForm,
} from '../../../ui';
import { chooseLanguage, languageOptions } from '../language-choice';
import { askThenSignOut } from '../leaving';
import { useT } from '../locales';
import { changeProfile } from '../me-calls';
import { aboutMemberSchema, MemberFields, StaffFields } from './fields';

function LanguageAndSignOut(): ReactElement {
  const t = useT();
  const language = useLanguage();
  const signOut = useAction(askThenSignOut);
  return (
    <>
      <ChoiceField
        label={t('language')}
        options={languageOptions}
        value={language}
        onChange={chooseLanguage}
      />
      <Button
        kind="quiet"
        small
        label={t('signOut.action')}
        busy={signOut.busy}
        onPress={signOut.run}
      />
    </>
  );
}

function MemberSetup(): ReactElement {
  const t = useT();
  const user = useUser();
  const language = useLanguage();
  const [notificationConsent, setConsent] = useState(user.notificationConsent);
  const form = useAppForm({
    schema: aboutMemberSchema(),
    defaults: user,
    guard: false,
    onSubmit: (about) => changeProfile({ ...about, language, notificationConsent }),
  });

  const changeConsent = (given: boolean): void => {
    setConsent(given);
    // The switch's own text has explained why.
    if (given) explainThenAsk(async () => true).catch(report);
  };
  // Beside the button nobody misses it, but in large type it would cover the form.
  const pinned = !hasLargeText();
  const consent = (
    <SwitchField
      label={t('setup.notify')}
      hint={t('setup.notifyHint')}
      value={notificationConsent}
      onChange={changeConsent}
    />
  );

  return (
    <Screen
      title={t('setup.title')}
      subtitle={t('setup.intro')}
      gap="card"
      footer={
        <>
          {pinned && consent}
          <FormSubmit form={form} label={t('setup.finish')} />
        </>
      }
    >
      <MemberFields form={form} />
      {!pinned && consent}
      <LanguageAndSignOut />
    </Screen>
  );
}

function StaffSetup(): ReactElement {
  const t = useT();
  const language = useLanguage();
  const form = useAppForm({
    schema: staffProfileSchema,
    defaults: { firstName: '', lastName: '' },
    guard: false,
    onSubmit: (name) => changeProfile({ ...name, language }),
  });
  return (
    <Screen
      title={t('setup.title')}
      subtitle={t('setup.staffIntro')}
      gap="card"
      footer={<FormSubmit form={form} label={t('setup.finish')} />}
    >
      <StaffFields form={form} />
      <LanguageAndSignOut />
    </Screen>
  );
}

export function ProfileSetupScreen(): ReactElement {
  return useUser().role === 'member' ? <MemberSetup /> : <StaffSetup />;
}
