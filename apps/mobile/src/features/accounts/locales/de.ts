import type { en } from './en';

export const de: typeof en = {
  email: 'E-Mail',
  memberNo: 'Mitgliedsnummer',
  firstName: 'Vorname',
  lastName: 'Nachname',
  sex: 'Geschlecht',
  sexes: {
    female: 'Weiblich',
    male: 'Männlich',
    other: 'Divers',
  },
  birthYear: 'Geburtsjahr',
  goal: 'Ziel',
  goals: {
    lose_weight: 'Abnehmen',
    build_muscle: 'Muskelaufbau',
    tone: 'Straffen',
    general_fitness: 'Allgemeine Fitness',
  },
  language: 'Sprache',
  continue: 'Weiter',
  signIn: {
    title: 'Dein Platz.\nDein Satz.',
    yourClub: 'Dein Club',
    ways: {
      password: 'Passwort',
      link: 'E-Mail-Link',
    },
    memberNoHint: 'Das Team lässt dieses Feld leer.',
    action: 'Anmelden',
    sendLink: 'Link senden',
    newHere: 'Neu in der App?',
    mailed:
      'Wenn deine Angaben zu einem Konto passen, sind ein Link und ein Code unterwegs an {{email}}. Eines von beiden genügt.',
    mailedToStaff:
      'Wenn {{email}} zum Team gehört, sind ein Link und ein Code unterwegs. Du bist Mitglied? Geh zurück und gib deine Mitgliedsnummer an, sonst wird nichts gesendet.',
    offline: 'Zum Anmelden brauchst du eine Verbindung.',
  },
  signUp: {
    title: 'Konto erstellen',
    intro: 'Für Mitglieder des Clubs. Es dauert nur eine Minute.',
    memberNoHint: 'Sie steht in deinem Vertrag. Sonst frag am Empfang.',
    referralCode: 'Empfehlungscode',
    referralHint: 'Vom Mitglied, das dir den Club empfohlen hat.',
    mailed:
      'Wir haben einen Code an {{email}} gesendet, die beim Club hinterlegte Adresse. Nicht mehr deine? Frag am Empfang.',
    passwordAgain: 'Noch einmal dein Passwort',
    deskTitle: 'Frag am Empfang',
    desk: 'Für diese Mitgliedschaft ist keine E-Mail-Adresse hinterlegt. Du bekommst deinen Code am Empfang.',
  },
  code: {
    checkMail: 'Schau in dein Postfach',
    label: 'Sechsstelliger Code',
    resend: 'Neuen Code senden',
    resent: 'Ein neuer Code ist unterwegs.',
  },
  forgot: {
    link: 'Passwort oder Nummer vergessen?',
    title: 'Zurück ins Konto',
    intro: 'Wir senden dir deine Mitgliedsnummer und einen Code für ein neues Passwort.',
    send: 'E-Mail senden',
    haveCode: 'Ich habe einen Code oder eine Einladung',
    enterCode: 'Gib deinen Code ein',
    earlierCode: 'Nimm den neuesten Code, der an {{email}} ging, und wähle ein Passwort.',
    mailed:
      'Wenn es zu {{email}} ein Konto gibt, sind deine Nummer und ein Code unterwegs. Fehlte nur die Nummer? Geh zurück und melde dich an.',
  },
  link: {
    signup: {
      title: 'Konto fertig einrichten',
      message:
        'Wenn du ein Passwort möchtest, gib es hier ein, auch wenn du das vorhin schon getan hast.',
    },
    signin: {
      title: 'Willkommen zurück',
      message: 'Dieser Link meldet dich an. Er funktioniert nur einmal.',
    },
    reset: {
      title: 'Wähle ein neues Passwort',
      message: 'Deine anderen Geräte werden abgemeldet.',
    },
    invite: {
      title: 'Willkommen im Team',
      message: 'Wähle ein Passwort für dein Team-Konto.',
    },
    close: 'Schließen',
    continueHere: 'Hier fortfahren',
    openApp: 'In der App öffnen',
    replaces: 'Du bist als {{email}} angemeldet. Dieser Link ersetzt diese Anmeldung.',
    dead: 'Dieser Link gilt nicht mehr',
  },
  setup: {
    title: 'Über dich',
    intro: 'Damit wir dir passende Programme vorschlagen können.',
    staffIntro: 'Mitglieder sehen deinen Namen bei deinen Antworten und Kursen.',
    notify: 'Mitteilungen',
    notifyHint: 'Wenn du nachrückst, ein Kurs verschoben wird oder es Neues vom Club gibt.',
    finish: 'Los geht’s',
  },
  profile: {
    title: 'Profil',
    roles: {
      member: 'Mitglied {{memberNo}}',
      coach: 'Coach',
      admin: 'Admin',
    },
    settings: 'Einstellungen',
    account: 'Konto',
    edit: 'Profil bearbeiten',
    editHint: 'Nachname und Nummer stammen aus der Mitgliederliste. Der Empfang kann sie ändern.',
    saved: 'Profil gespeichert',
    export: 'Daten exportieren',
    exportHint: 'Alles in einer Datei',
    exporting: 'Datei wird erstellt …',
  },
  password: {
    label: 'Passwort',
    new: 'Neues Passwort',
    current: 'Aktuelles Passwort',
    rule: 'Mindestens {{min}} Zeichen.',
    optionalRule: 'Mindestens {{min}} Zeichen. Ohne Passwort meldest du dich per E-Mail-Link an.',
    change: 'Passwort ändern',
    set: 'Passwort festlegen',
    otherDevices: 'Hier bleibst du angemeldet. Deine anderen Geräte werden abgemeldet.',
    saved: 'Passwort gespeichert',
    saveAndSignIn: 'Speichern und anmelden',
  },
  signOut: {
    action: 'Abmelden',
    question: 'Abmelden?',
    message:
      'Bis zur nächsten Anmeldung bekommst du auf diesem Gerät keine Erinnerungen und Mitteilungen.',
  },
  deletion: {
    title: 'Konto löschen',
    final: 'Das lässt sich nicht rückgängig machen.',
    erased:
      'Profil, Workouts, Messwerte und Nachrichten werden gelöscht. Exportiere sie vorher, wenn du sie behalten willst.',
    released: 'Deine Buchungen und Wartelistenplätze gehen an andere Mitglieder.',
    membership:
      'Deine Mitgliedschaft wird nicht gekündigt. Du kannst dich mit derselben Nummer neu registrieren. Begrenzte Partnerangebote, die du genutzt hast, bleiben dort vermerkt.',
    staff:
      'Dein Konto und deine persönlichen Daten werden gelöscht. Für eine Rückkehr brauchst du eine neue Einladung.',
    question: 'Konto wirklich löschen?',
    confirm: 'Endgültig löschen',
    done: 'Dein Konto wurde gelöscht.',
  },
  errors: {
    wrong_credentials: 'E-Mail, Mitgliedsnummer oder Passwort stimmt nicht.',
    refresh_refused: 'Du wurdest abgemeldet. Melde dich erneut an.',
    account_deactivated: 'Der Club hat dieses Konto deaktiviert. Bitte frag am Empfang.',
    link_expired:
      'Er ist abgelaufen oder wurde schon benutzt. Bei der Anmeldung kannst du einen neuen anfordern.',
    last_admin: 'Der Club braucht mindestens einen Admin. Ernenne zuerst jemand anderen.',
  },
  fieldErrors: {
    member_no_unknown: 'Diese Nummer steht nicht in der Mitgliederliste.',
    member_no_claimed: 'Zu dieser Mitgliedschaft gibt es schon ein Konto. Melde dich an.',
    member_no_required: 'Mitglieder melden sich mit ihrer Mitgliedsnummer an.',
    member_no_taken: 'Diese Nummer hat schon ein anderes Mitglied.',
    staff_email_taken: 'Jemand im Team hat schon diese Adresse.',
    code_format: 'Der Code hat sechs Ziffern.',
    code_wrong: 'Der Code stimmt nicht. Prüfe ihn oder fordere einen neuen an.',
    code_expired: 'Der Code ist abgelaufen oder wurde zu oft versucht. Fordere einen neuen an.',
    password_wrong: 'Das ist nicht dein Passwort.',
    coach_unknown: 'Diese Person gehört nicht zu den Coaches.',
  },
};
