import type { en } from './en';

export const fr: typeof en = {
  field: {
    memberNo: "Numéro d'adhérent",
    firstName: 'Prénom',
    lastName: 'Nom',
    email: 'E-mail',
    validUntil: 'Fin de validité',
  },
  role: {
    coach: 'Coach',
    admin: 'Admin',
  },
  roleRights: {
    coach:
      'Les coachs voient les inscrits à leurs cours et suivent les adhérents qui leur sont confiés.',
    admin: 'Les admins peuvent tout modifier : planning, adhérents, messages et équipe.',
  },
  filter: {
    all: 'Tous',
    valid: 'Valides',
    expired: 'Expirés',
    unclaimed: 'Sans compte',
  },
  directory: {
    title: 'Adhérents',
    search: 'Nom, numéro ou e-mail',
    show: 'Afficher',
    showAll: 'Voir tous les adhérents',
    line: "{{memberNo}} · jusqu'au {{date}}",
    add: 'Ajouter un adhérent',
    noneFiltered: 'Personne dans ce groupe',
    emptyTitle: "Aucun adhérent pour l'instant",
    emptyMessage:
      "Seules les personnes de cette liste peuvent s'inscrire. Importez-la de votre logiciel de gestion, ou ajoutez-les une par une.",
  },
  member: {
    title: 'Adhérent',
    number: 'N° {{memberNo}}',
    edit: "Modifier l'adhérent",
    valid: 'Valide',
    expired: 'Expirée',
    listEmail: 'E-mail dans la liste',
    noEmail: 'Aucun',
    account: "Compte dans l'appli",
    signsInAs: 'Se connecte avec {{email}}',
    noAccount: 'Pas encore de compte',
    noCoach: 'Aucun coach',
    assignCoach: 'Attribuer un coach',
    remove: 'Retirer de la liste',
    removeTitle: 'Retirer {{name}} ?',
    removeMessage:
      "Personne ne pourra s'inscrire avec ce numéro tant qu'il n'est pas ajouté ou importé de nouveau.",
  },
  form: {
    newTitle: 'Nouvel adhérent',
    numberInUse: "L'adhérent se connecte avec ce numéro. Prévenez-le si vous le changez.",
    emailBeforeSignUp:
      "Le code d'inscription est envoyé à cette adresse. Sans adresse, donnez un code à l'accueil.",
    emailAfterSignUp: "La modifier ne change pas l'adresse de connexion de l'adhérent.",
  },
  validity: {
    lastDay: 'Dernier jour de validité',
    months_one: '{{count}} mois',
    months_other: '{{count}} mois',
    now: 'Tout de suite',
    tonight: 'Ce soir à minuit',
    saved: 'Dernier jour de validité : {{date}}',
    renew: {
      title: "Renouveler l'adhésion",
      hint: "Jusqu'ici : {{date}}",
    },
    end: {
      title: "Mettre fin à l'adhésion",
      hint: "Les réservations et places en liste d'attente après ce jour sont libérées.",
    },
  },
  releases: {
    title_one: 'Libérer {{count}} réservation ?',
    title_other: 'Libérer {{count}} réservations ?',
    message: 'Les places après le nouveau dernier jour reviennent aux personnes en attente.',
    more: 'et {{more}} de plus',
    confirm: 'Libérer et enregistrer',
  },
  deskCode: {
    title: "Code d'accueil",
    issue: "Donner un code d'accueil",
    why: "Pour s'inscrire sans code par e-mail",
    how: "{{firstName}} s'inscrit dans l'appli avec le numéro {{memberNo}} et l'adresse e-mail de son choix, puis saisit ce code.",
    expires: "À usage unique, jusqu'au {{when}}",
  },
  import: {
    title: 'Importer des adhérents',
    intro: 'Exportez la liste des adhérents de votre logiciel de gestion et déposez-la ici.',
    fileTitle: 'Un fichier CSV ou XLSX',
    fileText: "Avec numéro, prénom, nom, e-mail et date de fin. Jusqu'à {{rows}} lignes et 20 Mo.",
    previewTitle: "Vous voyez d'abord les changements",
    previewText: "Rien n'est enregistré avant votre confirmation.",
    repeatTitle: 'Aussi souvent que vous voulez',
    repeatText:
      "Les lignes sont reconnues au numéro d'adhérent. Un adhérent absent, une colonne absente ou une cellule vide ne change rien.",
    choose: 'Choisir un fichier',
    chooseAnother: 'Choisir un autre fichier',
    retry: 'Réessayer',
    tooLarge:
      'Ce fichier est trop gros. Exportez moins de colonnes ou de lignes pour rester sous 20 Mo.',
    step: {
      uploading: 'Envoi du fichier',
      checking: 'Vérification des lignes',
      saving: 'Enregistrement des adhérents',
    },
  },
  columns: {
    title: 'Associer les colonnes',
    intro: 'Indiquez quelle colonne de votre fichier contient chaque information.',
    unnamed: 'Colonne {{number}}',
    example: 'Par exemple : {{example}}',
    skipped: 'Non importé',
    allFound: 'Les cinq sont trouvées',
    check: 'Vérifier le fichier',
    keep: "Retour à l'aperçu",
  },
  dates: {
    question: 'Comment lire {{example}} ?',
    dmy: {
      name: 'Jour en premier',
      example: '03/06 est le 3 juin',
    },
    mdy: {
      name: 'Mois en premier',
      example: '03/06 est le 6 mars',
    },
  },
  report: {
    kind: {
      added: 'Nouveaux',
      changed: 'Modifiés',
      unchanged: 'Inchangés',
      refused: 'Refusés',
      released: 'Réservations',
    },
    preview: {
      title: 'Aperçu',
      refused_one:
        '{{count}} ligne ne peut pas être importée. Corrigez le fichier, ou continuez sans elle.',
      refused_other:
        '{{count}} lignes ne peuvent pas être importées. Corrigez le fichier, ou continuez sans elles.',
      released_one: 'Une date de fin avancée libérera {{count}} réservation.',
      released_other: 'Des dates de fin avancées libéreront {{count}} réservations.',
    },
    done: {
      title: 'Import terminé',
      refused_one: '{{count}} ligne a été ignorée.',
      refused_other: '{{count}} lignes ont été ignorées.',
      released_one: '{{count}} réservation a été libérée.',
      released_other: '{{count}} réservations ont été libérées.',
    },
    upToDate: 'La liste des adhérents correspond déjà à ce fichier.',
    row: 'Ligne {{row}}',
    fieldValue: '{{field}} : {{value}}',
    waitlisted: "Liste d'attente",
    showMore: 'Afficher plus',
    apply_one: 'Importer {{count}} adhérent',
    apply_other: 'Importer {{count}} adhérents',
    applyRest: 'Importer le reste ({{count}})',
    toMembers: 'Voir les adhérents',
  },
  refusal: {
    missing: '« {{field}} » manque.',
    too_long: '« {{field}} » est trop long.',
    invalid_email: "« {{value}} » n'est pas une adresse e-mail.",
    invalid_date: "« {{value}} » n'est pas une date.",
    duplicate_number: 'Ce numéro figure aussi à la ligne {{otherRow}}.',
    damaged_number: 'Un tableur a arrondi ce numéro. Enregistrez la colonne au format texte.',
    lost_zeros:
      "Cet adhérent est déjà dans la liste, avec d'autres zéros en tête. Enregistrez la colonne des numéros au format texte.",
    extra_cells:
      "Cette ligne a plus de cellules qu'il n'y a d'en-têtes. Cherchez une virgule ou un point-virgule en trop.",
  },
  staff: {
    title: 'Équipe',
    empty: "Personne dans l'équipe",
    invite: 'Inviter un collègue',
    role: 'Rôle',
    language: "Langue de l'invitation",
    send: "Envoyer l'invitation",
    sendAgain: 'La renvoyer',
    sent: 'Invitation envoyée',
    invited: 'Invitation en attente',
    invitedMessage: "L'invitation n'a pas encore été acceptée. Elle est valable sept jours.",
    make: {
      coach: 'Donner le rôle de coach à {{name}} ?',
      admin: "Donner le rôle d'admin à {{name}} ?",
    },
    changeRole: 'Changer le rôle',
    deactivate: 'Désactiver',
    deactivateTitle: 'Désactiver {{name}} ?',
    deactivateMessage:
      "Cette personne est aussitôt déconnectée partout et ses adhérents n'ont plus de coach. Ses cours restent au planning.",
    deactivated: 'Compte désactivé',
    deactivatedMessage: 'Ce compte ne peut pas se connecter.',
    reactivate: 'Réactiver',
  },
  errors: {
    membership_claimed: 'Cet adhérent a déjà un compte.',
    invitation_closed: "Cette personne a déjà rejoint l'équipe, ou son compte est désactivé.",
    import_unreadable:
      'Ce fichier est illisible. Enregistrez-le en CSV ou XLSX, sans mot de passe.',
    import_empty: 'Ce fichier ne contient aucun adhérent.',
    import_broken_quotes:
      'La ligne {{row}} contient un guillemet mal placé, qui mélange les lignes.',
    import_too_many_rows:
      'Ce fichier compte plus de 100 000 lignes. Divisez-le en plusieurs fichiers.',
    import_columns_unmatched: "Choisissez la colonne du numéro d'adhérent.",
    import_date_order:
      'Les dates de ce fichier ne permettent pas de savoir si le jour ou le mois vient en premier.',
    import_rows_refused: 'Certaines lignes ne peuvent pas être importées.',
  },
};
