import type { Language } from '@spotset/core';
import type { LinkPurpose } from '@spotset/core/accounts';

interface MailTexts {
  subject: (club: string) => string;
  body: string;
  action: string;
}

interface AccountTexts {
  hello: (firstName: string) => string;
  number: (memberNo: string) => string;
  lastsMinutes: (minutes: number) => string;
  lastsDays: (days: number) => string;
  codes: Record<LinkPurpose, MailTexts>;
  noAccountYet: MailTexts;
}

export const accountTexts: Record<Language, AccountTexts> = {
  en: {
    hello: (name) => `Hello ${name},`,
    number: (memberNo) => `Your membership number is ${memberNo}.`,
    lastsMinutes: (minutes) =>
      `The code and the link work once, for ${minutes} minutes. Give them to nobody. If you did not ask for them, ignore this mail.`,
    lastsDays: (days) => `The code and the link work once, for ${days} days.`,
    codes: {
      signup: {
        subject: (club) => `Finish signing up with ${club}`,
        body: 'To create your account, type this code in the app or open the link.',
        action: 'Create my account',
      },
      signin: {
        subject: (club) => `Sign in to ${club}`,
        body: 'To sign in, type this code in the app or open the link.',
        action: 'Sign in',
      },
      reset: {
        subject: (club) => `Get back into your ${club} account`,
        body: 'To choose a new password, type this code in the app or open the link. Until then your password stays as it is.',
        action: 'Choose a new password',
      },
      invite: {
        subject: (club) => `Join the staff of ${club}`,
        body: 'You have been invited to the club’s app. To choose your password, open the link or type this code in the app. Staff sign in without a membership number.',
        action: 'Accept the invitation',
      },
    },
    noAccountYet: {
      subject: (club) => `Your membership number at ${club}`,
      body: 'You have no account yet. Sign up with this number and this address.',
      action: 'Open the app',
    },
  },
  fr: {
    hello: (name) => `Bonjour ${name},`,
    number: (memberNo) => `Votre numéro de membre est le ${memberNo}.`,
    lastsMinutes: (minutes) =>
      `Le code et le lien sont à usage unique et valables ${minutes} minutes. Ne les donnez à personne. Si vous ne les avez pas demandés, ignorez ce message.`,
    lastsDays: (days) => `Le code et le lien sont à usage unique et valables ${days} jours.`,
    codes: {
      signup: {
        subject: (club) => `Terminez votre inscription chez ${club}`,
        body: 'Pour créer votre compte, saisissez ce code dans l’appli ou ouvrez le lien.',
        action: 'Créer mon compte',
      },
      signin: {
        subject: (club) => `Connectez-vous à ${club}`,
        body: 'Pour vous connecter, saisissez ce code dans l’appli ou ouvrez le lien.',
        action: 'Me connecter',
      },
      reset: {
        subject: (club) => `Retrouvez l’accès à votre compte ${club}`,
        body: 'Pour choisir un nouveau mot de passe, saisissez ce code dans l’appli ou ouvrez le lien. D’ici là, votre mot de passe ne change pas.',
        action: 'Choisir un nouveau mot de passe',
      },
      invite: {
        subject: (club) => `Rejoignez l’équipe de ${club}`,
        body: 'Le club vous invite dans son appli. Pour choisir votre mot de passe, ouvrez le lien ou saisissez ce code dans l’appli. L’équipe se connecte sans numéro de membre.',
        action: 'Accepter l’invitation',
      },
    },
    noAccountYet: {
      subject: (club) => `Votre numéro de membre chez ${club}`,
      body: 'Vous n’avez pas encore de compte. Inscrivez-vous avec ce numéro et cette adresse.',
      action: 'Ouvrir l’appli',
    },
  },
  es: {
    hello: (name) => `Hola, ${name}:`,
    number: (memberNo) => `Tu número de socio es el ${memberNo}.`,
    lastsMinutes: (minutes) =>
      `El código y el enlace son de un solo uso y caducan en ${minutes} minutos. No se los des a nadie. Si no los has pedido, ignora este correo.`,
    lastsDays: (days) => `El código y el enlace son de un solo uso y caducan en ${days} días.`,
    codes: {
      signup: {
        subject: (club) => `Termina tu registro en ${club}`,
        body: 'Para crear tu cuenta, escribe este código en la app o abre el enlace.',
        action: 'Crear mi cuenta',
      },
      signin: {
        subject: (club) => `Inicia sesión en ${club}`,
        body: 'Para iniciar sesión, escribe este código en la app o abre el enlace.',
        action: 'Iniciar sesión',
      },
      reset: {
        subject: (club) => `Recupera el acceso a tu cuenta de ${club}`,
        body: 'Para elegir una contraseña nueva, escribe este código en la app o abre el enlace. Hasta entonces, tu contraseña no cambia.',
        action: 'Elegir una contraseña nueva',
      },
      invite: {
        subject: (club) => `Únete al equipo de ${club}`,
        body: 'El club te invita a su app. Para elegir tu contraseña, abre el enlace o escribe este código en la app. El equipo inicia sesión sin número de socio.',
        action: 'Aceptar la invitación',
      },
    },
    noAccountYet: {
      subject: (club) => `Tu número de socio en ${club}`,
      body: 'Aún no tienes cuenta. Regístrate con este número y esta dirección.',
      action: 'Abrir la app',
    },
  },
  de: {
    hello: (name) => `Hallo ${name},`,
    number: (memberNo) => `Deine Mitgliedsnummer lautet ${memberNo}.`,
    lastsMinutes: (minutes) =>
      `Code und Link sind ${minutes} Minuten gültig und nur einmal verwendbar. Gib sie nicht weiter. Wenn du sie nicht angefordert hast, ignoriere diese E-Mail.`,
    lastsDays: (days) => `Code und Link sind ${days} Tage gültig und nur einmal verwendbar.`,
    codes: {
      signup: {
        subject: (club) => `Schließe deine Registrierung bei ${club} ab`,
        body: 'Gib diesen Code in der App ein oder öffne den Link, um dein Konto zu erstellen.',
        action: 'Mein Konto erstellen',
      },
      signin: {
        subject: (club) => `Melde dich bei ${club} an`,
        body: 'Gib diesen Code in der App ein oder öffne den Link, um dich anzumelden.',
        action: 'Anmelden',
      },
      reset: {
        subject: (club) => `Zurück in dein Konto bei ${club}`,
        body: 'Gib diesen Code in der App ein oder öffne den Link, um ein neues Passwort zu wählen. Bis dahin bleibt dein Passwort, wie es ist.',
        action: 'Neues Passwort wählen',
      },
      invite: {
        subject: (club) => `Komm ins Team von ${club}`,
        body: 'Der Club lädt dich in seine App ein. Öffne den Link oder gib diesen Code in der App ein, um dein Passwort zu wählen. Das Team meldet sich ohne Mitgliedsnummer an.',
        action: 'Einladung annehmen',
      },
    },
    noAccountYet: {
      subject: (club) => `Deine Mitgliedsnummer bei ${club}`,
      body: 'Du hast noch kein Konto. Registriere dich mit dieser Nummer und dieser Adresse.',
      action: 'App öffnen',
    },
  },
};
