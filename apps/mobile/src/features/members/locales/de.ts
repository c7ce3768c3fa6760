import type { en } from './en';

export const de: typeof en = {
  field: {
    memberNo: 'Mitgliedsnummer',
    firstName: 'Vorname',
    lastName: 'Nachname',
    email: 'E-Mail',
    validUntil: 'Gültig bis',
  },
  role: {
    coach: 'Coach',
    admin: 'Admin',
  },
  roleRights: {
    coach:
      'Coaches sehen die Teilnehmerlisten ihrer Kurse und betreuen die ihnen zugewiesenen Mitglieder.',
    admin: 'Admins können alles ändern: Kursplan, Mitglieder, Nachrichten und Team.',
  },
  filter: {
    all: 'Alle',
    valid: 'Gültig',
    expired: 'Abgelaufen',
    unclaimed: 'Ohne Konto',
  },
  directory: {
    title: 'Mitglieder',
    search: 'Name, Nummer oder E-Mail',
    show: 'Anzeigen',
    showAll: 'Alle Mitglieder anzeigen',
    line: '{{memberNo}} · bis {{date}}',
    add: 'Mitglied hinzufügen',
    noneFiltered: 'Niemand in dieser Gruppe',
    emptyTitle: 'Noch keine Mitglieder',
    emptyMessage:
      'Nur wer auf dieser Liste steht, kann sich registrieren. Importiere sie aus deiner Abrechnungssoftware oder füge Mitglieder einzeln hinzu.',
  },
  member: {
    title: 'Mitglied',
    number: 'Nr. {{memberNo}}',
    edit: 'Mitglied bearbeiten',
    valid: 'Gültig',
    expired: 'Abgelaufen',
    listEmail: 'E-Mail auf der Liste',
    noEmail: 'Keine',
    account: 'App-Konto',
    signsInAs: 'Anmeldung mit {{email}}',
    noAccount: 'Noch nicht registriert',
    noCoach: 'Kein Coach',
    assignCoach: 'Coach zuweisen',
  },
  removal: {
    account: {
      action: 'App-Konto löschen',
      question: 'Konto von {{name}} löschen?',
      message:
        'Nur auf Wunsch des Mitglieds. Profil, Workouts, Messwerte und Nachrichten werden endgültig gelöscht und Buchungen freigegeben. Die Mitgliedschaft bleibt auf der Liste.',
      confirm: 'Endgültig löschen',
      done: 'Konto gelöscht',
    },
    membership: {
      action: 'Von der Liste entfernen',
      question: '{{name}} entfernen?',
      message:
        'Mit dieser Nummer kann sich niemand registrieren, bis sie erneut hinzugefügt oder importiert wird.',
      confirm: 'Entfernen',
      done: 'Von der Liste entfernt',
    },
  },
  form: {
    newTitle: 'Neues Mitglied',
    numberInUse:
      'Das Mitglied meldet sich mit dieser Nummer an. Sag Bescheid, wenn du sie änderst.',
    emailBeforeSignUp:
      'Der Registrierungscode geht an diese Adresse. Ohne Adresse gibst du am Empfang einen Startcode aus.',
    accountEmail: 'E-Mail für die Anmeldung',
    accountEmailHint:
      'Ändere sie nur, wenn das Mitglied persönlich darum bittet. Wer dieses Postfach liest, kommt in das Konto.',
    emailAfterSignUp: 'Die Adresse, mit der sich das Mitglied anmeldet, ändert sich dadurch nicht.',
  },
  validity: {
    lastDay: 'Letzter gültiger Tag',
    months_one: '{{count}} Monat',
    months_other: '{{count}} Monate',
    now: 'Sofort',
    tonight: 'Heute um Mitternacht',
    saved: 'Letzter gültiger Tag: {{date}}',
    renew: {
      title: 'Mitgliedschaft verlängern',
      hint: 'Bisher: {{date}}',
    },
    end: {
      title: 'Mitgliedschaft beenden',
      hint: 'Buchungen und Wartelistenplätze nach diesem Tag werden freigegeben.',
    },
  },
  releases: {
    title_one: '{{count}} Buchung freigeben?',
    title_other: '{{count}} Buchungen freigeben?',
    message: 'Plätze nach dem neuen Enddatum gehen an die Wartenden.',
    more: 'und {{more}} weitere',
    confirm: 'Freigeben und speichern',
  },
  deskCode: {
    title: 'Startcode',
    issue: 'Startcode ausgeben',
    why: 'Wenn keine E-Mail ankommt',
    how: '{{firstName}} erstellt mit der Nummer {{memberNo}} und einer beliebigen Mailadresse ein Konto und gibt dann diesen Code ein.',
    expires: 'Einmal gültig, bis {{when}}',
  },
  import: {
    title: 'Mitglieder importieren',
    intro: 'Exportiere die Mitgliederliste aus deiner Abrechnungssoftware und lade sie hier hoch.',
    reminder: 'Registrieren kann sich nur, wer auf der Mitgliederliste steht.',
    fileTitle: 'Eine CSV- oder XLSX-Datei',
    fileText:
      'Mit Nummer, Vorname, Nachname, E-Mail und Enddatum. Bis zu {{rows}} Zeilen und 20 MB.',
    previewTitle: 'Du siehst die Änderungen vorher',
    previewText: 'Gespeichert wird erst, wenn du bestätigst.',
    repeatTitle: 'So oft du willst',
    repeatText:
      'Zeilen werden über die Mitgliedsnummer zugeordnet. Fehlende Mitglieder, fehlende Spalten und leere Zellen ändern nichts.',
    choose: 'Datei auswählen',
    chooseAnother: 'Andere Datei auswählen',
    retry: 'Erneut versuchen',
    tooLarge:
      'Diese Datei ist zu groß. Exportiere weniger Spalten oder Zeilen, um unter 20 MB zu bleiben.',
    step: {
      uploading: 'Datei wird hochgeladen',
      checking: 'Zeilen werden geprüft',
      saving: 'Mitglieder werden gespeichert',
    },
  },
  columns: {
    title: 'Spalten zuordnen',
    intro: 'Gib an, welche Spalte deiner Datei welche Angabe enthält.',
    unnamed: 'Spalte {{number}}',
    example: 'Zum Beispiel: {{example}}',
    skipped: 'Nicht importiert',
    allFound: 'Alle fünf gefunden',
    check: 'Datei prüfen',
    keep: 'Zurück zur Vorschau',
  },
  dates: {
    question: 'Wie ist {{example}} gemeint?',
    dmy: {
      name: 'Tag zuerst',
      example: '03/06 ist der 3. Juni',
    },
    mdy: {
      name: 'Monat zuerst',
      example: '03/06 ist der 6. März',
    },
  },
  report: {
    kind: {
      added: 'Neu',
      changed: 'Geändert',
      unchanged: 'Unverändert',
      refused: 'Abgelehnt',
      released: 'Buchungen',
    },
    preview: {
      title: 'Vorschau',
      refused_one:
        '{{count}} Zeile lässt sich nicht importieren. Korrigiere die Datei oder fahre ohne sie fort.',
      refused_other:
        '{{count}} Zeilen lassen sich nicht importieren. Korrigiere die Datei oder fahre ohne sie fort.',
      released_one: 'Ein früheres Enddatum gibt {{count}} Buchung frei.',
      released_other: 'Frühere Enddaten geben {{count}} Buchungen frei.',
    },
    done: {
      title: 'Import beendet',
      refused_one: '{{count}} Zeile wurde ausgelassen.',
      refused_other: '{{count}} Zeilen wurden ausgelassen.',
      released_one: '{{count}} Buchung wurde freigegeben.',
      released_other: '{{count}} Buchungen wurden freigegeben.',
    },
    upToDate: 'Die Mitgliederliste entspricht bereits dieser Datei.',
    row: 'Zeile {{row}}',
    fieldValue: '{{field}}: {{value}}',
    waitlisted: 'Warteliste',
    showMore: 'Mehr anzeigen',
    apply_one: '{{count}} Mitglied importieren',
    apply_other: '{{count}} Mitglieder importieren',
    applyRest: 'Den Rest importieren ({{count}})',
    toMembers: 'Mitglieder anzeigen',
  },
  refusal: {
    missing: '„{{field}}“ fehlt.',
    too_long: '„{{field}}“ ist zu lang.',
    invalid_email: '„{{value}}“ ist keine E-Mail-Adresse.',
    invalid_date: '„{{value}}“ ist kein Datum.',
    duplicate_number: 'Diese Nummer steht auch in Zeile {{otherRow}}.',
    damaged_number:
      'Eine Tabellenkalkulation hat diese Nummer gerundet. Speichere die Spalte als Text.',
    lost_zeros:
      'Dieses Mitglied steht schon auf der Liste, mit anderen führenden Nullen. Speichere die Nummernspalte als Text.',
    extra_cells:
      'Diese Zeile hat mehr Zellen als Überschriften. Suche nach einem überzähligen Komma oder Semikolon.',
  },
  staff: {
    title: 'Team',
    empty: 'Noch niemand im Team',
    invite: 'Ins Team einladen',
    role: 'Rolle',
    language: 'Sprache der Einladung',
    send: 'Einladung senden',
    sendAgain: 'Erneut senden',
    sent: 'Einladung gesendet',
    invited: 'Eingeladen',
    invitedMessage: 'Die Einladung wurde noch nicht angenommen. Sie gilt sieben Tage.',
    make: {
      coach: '{{name}} zum Coach machen?',
      admin: '{{name}} zum Admin machen?',
    },
    ownAccount: 'Das ist dein eigenes Konto. Nur ein anderer Admin kann das rückgängig machen.',
    changeRole: 'Rolle ändern',
    deactivate: 'Deaktivieren',
    deactivateTitle: '{{name}} deaktivieren?',
    deactivateMessage:
      'Die Person wird sofort überall abgemeldet, und ihre Mitglieder haben keinen Coach mehr. Ihre Kurse bleiben im Kursplan.',
    deactivated: 'Deaktiviert',
    deactivatedMessage: 'Dieses Konto kann sich nicht anmelden.',
    reactivate: 'Wieder aktivieren',
  },
  errors: {
    membership_claimed: 'Dieses Mitglied hat bereits ein Konto.',
    invitation_closed: 'Diese Person ist schon dabei oder wurde deaktiviert.',
    import_unreadable:
      'Diese Datei lässt sich nicht lesen. Speichere sie als CSV oder XLSX, ohne Passwort.',
    import_empty: 'Diese Datei enthält keine Mitglieder.',
    import_broken_quotes:
      'In Zeile {{row}} steht ein Anführungszeichen falsch. Korrigiere es und wähle die Datei erneut.',
    import_too_many_rows:
      'Diese Datei hat mehr als 100.000 Zeilen. Teile sie in kleinere Dateien auf.',
    import_columns_unmatched: 'Wähle die Spalte mit der Mitgliedsnummer.',
    import_date_order:
      'Die Datumsangaben in dieser Datei zeigen nicht eindeutig, ob der Tag oder der Monat zuerst steht.',
    import_rows_refused: 'Einige Zeilen lassen sich nicht importieren.',
  },
};
