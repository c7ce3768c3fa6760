import type { en } from './en';

export const fr: typeof en = {
  field: {
    memberNo: 'Numéro de membre',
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
      'Les coachs voient les inscrits à leurs cours et suivent les membres qui leur sont confiés.',
    admin: 'Les admins peuvent tout modifier : planning, membres, messages et équipe.',
  },
  filter: {
    all: 'Tous',
    valid: 'Valides',
    expired: 'Expirés',
    unclaimed: 'Sans compte',
  },
  directory: {
    title: 'Membres',
    search: 'Nom, numéro ou e-mail',
    show: 'Afficher',
    showAll: 'Voir tous les membres',
    line: '{{memberNo}} · jusqu’au {{date}}',
    add: 'Ajouter un membre',
    noneFiltered: 'Personne dans ce groupe',
    emptyTitle: 'Aucun membre pour l’instant',
    emptyMessage:
      'Seules les personnes de cette liste peuvent s’inscrire. Importez-la depuis votre logiciel de gestion, ou ajoutez-les une par une.',
  },
  member: {
    title: 'Membre',
    number: 'N° {{memberNo}}',
    edit: 'Modifier le membre',
    valid: 'Valide',
    expired: 'Expiré',
    listEmail: 'E-mail dans la liste',
    noEmail: 'Aucun',
    account: 'Compte dans l’appli',
    signsInAs: 'Se connecte avec {{email}}',
    noAccount: 'Pas encore de compte',
    noCoach: 'Aucun coach',
    assignCoach: 'Attribuer un coach',
  },
  removal: {
    account: {
      action: 'Supprimer le compte',
      question: 'Supprimer le compte de {{name}} ?',
      message:
        'Uniquement à la demande du membre. Son profil, ses séances, ses mesures et ses messages sont effacés pour de bon, et ses réservations sont libérées. Son abonnement reste dans la liste.',
      confirm: 'Supprimer définitivement',
      done: 'Compte supprimé',
    },
    membership: {
      action: 'Retirer de la liste',
      question: 'Retirer {{name}} ?',
      message:
        'Personne ne pourra s’inscrire avec ce numéro tant qu’il n’aura pas été ajouté ou importé de nouveau.',
      confirm: 'Retirer',
      done: 'Membre retiré de la liste',
    },
  },
  form: {
    newTitle: 'Nouveau membre',
    numberInUse: 'Le membre se connecte avec ce numéro. Prévenez-le si vous le changez.',
    emailBeforeSignUp:
      'Le code d’inscription est envoyé à cette adresse. Sans adresse, donnez un code à l’accueil.',
    accountEmail: 'E-mail de connexion',
    accountEmailHint:
      'À modifier seulement si le membre le demande en personne. Toute personne qui lit cette boîte peut accéder au compte.',
    emailAfterSignUp: 'Ce changement ne modifie pas l’adresse de connexion du membre.',
  },
  validity: {
    lastDay: 'Dernier jour de validité',
    months_one: '{{count}} mois',
    months_other: '{{count}} mois',
    now: 'Tout de suite',
    tonight: 'Ce soir à minuit',
    saved: 'Dernier jour de validité : {{date}}',
    renew: {
      title: 'Renouveler l’abonnement',
      hint: 'Fin actuelle : {{date}}',
    },
    end: {
      title: 'Mettre fin à l’abonnement',
      hint: 'Les réservations et places en liste d’attente après ce jour sont libérées.',
    },
  },
  releases: {
    title_one: 'Libérer {{count}} réservation ?',
    title_other: 'Libérer {{count}} réservations ?',
    message: 'Les places après la nouvelle date de fin reviennent aux personnes en attente.',
    more: 'et {{more}} de plus',
    confirm: 'Libérer et enregistrer',
  },
  deskCode: {
    title: 'Code d’accueil',
    issue: 'Donner un code d’accueil',
    why: 'Si aucun e-mail ne lui parvient',
    how: '{{firstName}} s’inscrit dans l’appli avec le numéro {{memberNo}} et l’adresse e-mail de son choix, puis saisit ce code.',
    expires: 'À usage unique, jusqu’au {{when}}',
  },
  import: {
    title: 'Importer des membres',
    intro: 'Exportez la liste des membres de votre logiciel de gestion et déposez-la ici.',
    reminder: 'Personne ne peut s’inscrire sans figurer sur la liste des membres.',
    fileTitle: 'Un fichier CSV ou XLSX',
    fileText: 'Avec numéro, prénom, nom, e-mail et date de fin. Jusqu’à {{rows}} lignes et 20 Mo.',
    previewTitle: 'Vous voyez d’abord les changements',
    previewText: 'Rien n’est enregistré avant votre confirmation.',
    repeatTitle: 'Aussi souvent que vous voulez',
    repeatText:
      'Les lignes sont identifiées par le numéro de membre. Un membre absent, une colonne absente ou une cellule vide ne change rien.',
    choose: 'Choisir un fichier',
    chooseAnother: 'Choisir un autre fichier',
    retry: 'Réessayer',
    tooLarge:
      'Ce fichier est trop gros. Exportez moins de colonnes ou de lignes pour rester sous 20 Mo.',
    step: {
      uploading: 'Envoi du fichier',
      checking: 'Vérification des lignes',
      saving: 'Enregistrement des membres',
    },
  },
  columns: {
    title: 'Associer les colonnes',
    intro: 'Indiquez quelle colonne de votre fichier contient chaque information.',
    unnamed: 'Colonne {{number}}',
    example: 'Par exemple : {{example}}',
    skipped: 'Non importé',
    allFound: 'Toutes reconnues',
    check: 'Vérifier le fichier',
    keep: 'Retour à l’aperçu',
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
    upToDate: 'La liste des membres correspond déjà à ce fichier.',
    row: 'Ligne {{row}}',
    fieldValue: '{{field}} : {{value}}',
    waitlisted: 'Liste d’attente',
    showMore: 'Afficher plus',
    apply_one: 'Importer {{count}} membre',
    apply_other: 'Importer {{count}} membres',
    applyRest: 'Importer le reste ({{count}})',
    toMembers: 'Voir les membres',
  },
  refusal: {
    missing: 'Le champ « {{field}} » est vide.',
    too_long: 'Le champ « {{field}} » est trop long.',
    invalid_email: '« {{value}} » n’est pas une adresse e-mail.',
    invalid_date: '« {{value}} » n’est pas une date.',
    duplicate_number: 'Ce numéro figure aussi à la ligne {{otherRow}}.',
    damaged_number: 'Un tableur a arrondi ce numéro. Enregistrez la colonne au format texte.',
    lost_zeros:
      'Ce membre est déjà dans la liste, avec d’autres zéros en tête. Enregistrez la colonne des numéros au format texte.',
    extra_cells:
      'Cette ligne a plus de cellules qu’il n’y a d’en-têtes. Cherchez une virgule ou un point-virgule en trop.',
  },
  staff: {
    title: 'Équipe',
    empty: 'Personne dans l’équipe',
    invite: 'Inviter un collègue',
    role: 'Rôle',
    language: 'Langue de l’invitation',
    send: 'Envoyer l’invitation',
    sendAgain: 'Renvoyer',
    sent: 'Invitation envoyée',
    invited: 'Invitation en attente',
    invitedMessage: 'L’invitation n’a pas encore été acceptée. Elle est valable sept jours.',
    make: {
      coach: 'Donner le rôle de coach à {{name}} ?',
      admin: 'Donner le rôle d’admin à {{name}} ?',
    },
    ownAccount:
      'Il s’agit de votre propre compte. Seul un autre admin pourra revenir sur ce choix.',
    changeRole: 'Changer le rôle',
    deactivate: 'Désactiver',
    deactivateTitle: 'Désactiver {{name}} ?',
    deactivateMessage:
      'Cette personne est aussitôt déconnectée partout et ses membres n’ont plus de coach. Ses cours restent au planning.',
    deactivated: 'Compte désactivé',
    deactivatedMessage: 'Ce compte ne peut pas se connecter.',
    reactivate: 'Réactiver',
  },
  errors: {
    membership_claimed: 'Ce membre a déjà un compte.',
    invitation_closed: 'Cette personne a déjà rejoint l’équipe, ou son compte est désactivé.',
    import_unreadable:
      'Ce fichier est illisible. Enregistrez-le en CSV ou XLSX, sans mot de passe.',
    import_empty: 'Ce fichier ne contient aucun membre.',
    import_broken_quotes:
      'La ligne {{row}} contient un guillemet mal placé. Corrigez-le, puis choisissez de nouveau le fichier.',
    import_too_many_rows:
      'Ce fichier compte plus de 100 000 lignes. Divisez-le en plusieurs fichiers.',
    import_columns_unmatched: 'Choisissez la colonne du numéro de membre.',
    import_date_order:
      'Les dates de ce fichier ne permettent pas de savoir si le jour ou le mois vient en premier.',
    import_rows_refused: 'Certaines lignes ne peuvent pas être importées.',
  },
};
