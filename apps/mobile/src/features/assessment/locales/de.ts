import type { en } from './en';

export const de: typeof en = {
  title: 'Körperwerte',
  summary: 'Gewicht und Umfänge',
  emptyTitle: 'Noch keine Einträge',
  emptyMessage:
    'Verfolge Gewicht und Umfänge Woche für Woche. Nur du, dein Coach und die Admins des Clubs sehen sie.',
  byCoach: 'vom Coach',
  metric: {
    weightKg: 'Gewicht',
    bodyFatPct: 'Körperfett',
    waistCm: 'Taille',
    hipCm: 'Hüfte',
    chestCm: 'Brust',
    armCm: 'Oberarm',
    thighCm: 'Oberschenkel',
    restingHr: 'Ruhepuls',
  },
  unit: {
    kg: 'kg',
    percent: '%',
    cm: 'cm',
    bpm: 'bpm',
  },
  trend: {
    pick: 'Diagramm',
    since: '{{change}} seit {{date}}',
    needsMore: 'Füge einen weiteren Eintrag hinzu, um einen Trend zu sehen',
    weekly: 'Das Diagramm nimmt den letzten Wert jeder Woche.',
  },
  form: {
    add: 'Neuer Eintrag',
    edit: 'Eintrag ändern',
    hint: 'Ein Wert genügt.',
    date: 'Datum',
    note: 'Notiz',
    delete: 'Eintrag löschen',
    deleteTitle: 'Diesen Eintrag löschen?',
    deleteMessage:
      'Seine Werte verschwinden aus den Diagrammen. Das lässt sich nicht rückgängig machen.',
  },
  coach: {
    title: 'Meine Mitglieder',
    emptyTitle: 'Noch keine Mitglieder',
    emptyMessage: 'Bitte einen Admin, dir Mitglieder zuzuweisen.',
    number: 'Nr. {{memberNo}}',
    noAccount: 'Noch ohne Konto',
    expired: 'Mitgliedschaft abgelaufen',
    program: 'Programm',
    noEntries: 'Trag die ersten Werte ein. {{name}} sieht sie in der App.',
    onlyUnsent: 'Frühere Einträge und die Diagramme erscheinen, sobald sie geladen sind.',
    notYoursTitle: 'Keines deiner Mitglieder',
    notYoursMessage: 'Nur der aktuelle Coach eines Mitglieds sieht dessen Werte.',
    showList: 'Meine Mitglieder zeigen',
    dropped: 'Ein Eintrag wurde nicht gespeichert: Du betreust dieses Mitglied nicht mehr.',
  },
  fieldErrors: {
    metric_value_missing: 'Gib mindestens einen Wert ein.',
    metric_date_ahead: 'Das Datum darf nicht in der Zukunft liegen.',
  },
};
