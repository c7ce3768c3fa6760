import type { en } from './en';

export const fr: typeof en = {
  email: 'E-mail',
  memberNo: 'Numéro de membre',
  firstName: 'Prénom',
  lastName: 'Nom',
  sex: 'Sexe',
  sexes: {
    female: 'Femme',
    male: 'Homme',
    other: 'Autre',
  },
  birthYear: 'Année de naissance',
  goal: 'Objectif',
  goals: {
    lose_weight: 'Perdre du poids',
    build_muscle: 'Prendre du muscle',
    tone: 'Se tonifier',
    general_fitness: 'Forme générale',
  },
  language: 'Langue',
  continue: 'Continuer',
  signIn: {
    title: 'Votre place.\nVos séries.',
    yourClub: 'Votre club',
    ways: {
      password: 'Mot de passe',
      link: 'Lien par e-mail',
    },
    memberNoHint: 'Le personnel laisse ce champ vide.',
    action: 'Se connecter',
    sendLink: 'M’envoyer un lien',
    newHere: 'Première visite ?',
    mailed:
      'Si ces informations correspondent à un compte, un lien et un code viennent d’être envoyés à {{email}}. Utilisez l’un ou l’autre.',
    mailedToStaff:
      'Si {{email}} fait partie de l’équipe, un lien et un code viennent d’être envoyés. Vous êtes membre ? Revenez en arrière et indiquez votre numéro, sinon aucun e-mail ne partira.',
    offline: 'Il faut du réseau pour se connecter.',
  },
  signUp: {
    title: 'Créer un compte',
    intro: 'Réservé aux membres du club. Une minute suffit.',
    memberNoHint: 'Il figure sur votre contrat. Sinon, demandez à l’accueil.',
    referralCode: 'Code de parrainage',
    referralHint: 'Celui du membre qui vous a fait découvrir le club.',
    mailed:
      'Nous avons envoyé un code à {{email}}, l’adresse connue du club. Ce n’est plus la vôtre ? Voyez avec l’accueil.',
    passwordAgain: 'Votre mot de passe, à nouveau',
    deskTitle: 'Passez à l’accueil',
    desk: 'Le club n’a pas d’adresse e-mail pour cet abonnement : l’accueil vous donnera votre code.',
  },
  code: {
    checkMail: 'Consultez votre messagerie',
    label: 'Code à six chiffres',
    resend: 'Envoyer un nouveau code',
    resent: 'Un nouveau code vous a été envoyé.',
  },
  forgot: {
    link: 'Mot de passe ou numéro oublié ?',
    title: 'Retrouver l’accès',
    intro:
      'Nous vous enverrons votre numéro de membre et un code pour choisir un nouveau mot de passe.',
    send: 'Envoyer l’e-mail',
    haveCode: 'J’ai un code ou une invitation',
    enterCode: 'Saisissez votre code',
    earlierCode: 'Utilisez le dernier code envoyé à {{email}} et choisissez un mot de passe.',
    mailed:
      'Si un compte existe pour {{email}}, vous allez recevoir votre numéro et un code. Le numéro vous suffit ? Revenez à la connexion.',
  },
  link: {
    signup: {
      title: 'Terminez l’inscription',
      message: 'Si vous voulez un mot de passe, indiquez-le ici, même si vous l’avez déjà fait.',
    },
    signin: {
      title: 'Bon retour parmi nous',
      message: 'Ce lien vous connecte et ne sert qu’une fois.',
    },
    reset: {
      title: 'Nouveau mot de passe',
      message: 'Vos autres appareils seront déconnectés.',
    },
    invite: {
      title: 'Rejoignez l’équipe',
      message: 'Choisissez un mot de passe pour votre compte professionnel.',
    },
    close: 'Fermer',
    continueHere: 'Continuer ici',
    openApp: 'Ouvrir dans l’appli',
    replaces: 'La session de {{email}} est ouverte. Ce lien la remplacera.',
    dead: 'Ce lien n’est plus valable',
  },
  setup: {
    title: 'À propos de vous',
    intro: 'Pour vous proposer des programmes adaptés.',
    staffIntro: 'Les membres voient votre nom sur vos réponses et vos cours.',
    notify: 'Me prévenir',
    notifyHint: 'Place obtenue, cours déplacé ou nouvelles du club.',
    finish: 'C’est parti',
  },
  profile: {
    title: 'Profil',
    roles: {
      member: 'Membre {{memberNo}}',
      coach: 'Coach',
      admin: 'Admin',
    },
    settings: 'Réglages',
    account: 'Compte',
    edit: 'Modifier le profil',
    editHint:
      'Votre nom et votre numéro viennent de la liste du club. L’accueil peut les modifier.',
    saved: 'Profil enregistré',
    export: 'Exporter mes données',
    exportHint: 'Tout, dans un seul fichier',
    exporting: 'Préparation du fichier…',
  },
  password: {
    label: 'Mot de passe',
    new: 'Nouveau mot de passe',
    current: 'Mot de passe actuel',
    rule: 'Au moins {{min}} caractères.',
    optionalRule:
      'Au moins {{min}} caractères. Sinon, vous vous connectez par un lien reçu par e-mail.',
    change: 'Changer le mot de passe',
    set: 'Créer un mot de passe',
    otherDevices: 'Votre session reste ouverte ici. Vos autres appareils seront déconnectés.',
    saved: 'Mot de passe enregistré',
    saveAndSignIn: 'Enregistrer et se connecter',
  },
  signOut: {
    action: 'Se déconnecter',
    question: 'Se déconnecter ?',
    message:
      'Les rappels et notifications cessent sur cet appareil jusqu’à votre prochaine connexion.',
  },
  deletion: {
    title: 'Supprimer mon compte',
    final: 'Cette action est irréversible.',
    erased:
      'Votre profil, vos séances, vos mesures et vos messages sont effacés. Exportez-les d’abord pour les garder.',
    released: 'Vos réservations et places en liste d’attente reviennent à d’autres membres.',
    membership:
      'Votre abonnement au club n’est pas résilié. Vous pourrez vous réinscrire avec le même numéro. Les offres partenaires limitées déjà utilisées y restent notées.',
    staff:
      'Votre compte et vos données personnelles sont effacés. Pour revenir, il faudra une nouvelle invitation.',
    question: 'Supprimer votre compte ?',
    confirm: 'Supprimer définitivement',
    done: 'Votre compte a été supprimé.',
  },
  errors: {
    wrong_credentials: 'L’e-mail, le numéro de membre ou le mot de passe est incorrect.',
    refresh_refused: 'Votre session a pris fin. Reconnectez-vous pour continuer.',
    account_deactivated: 'Le club a désactivé ce compte. Adressez-vous à l’accueil.',
    link_expired: 'Il a expiré ou a déjà servi. Vous pouvez en demander un autre à la connexion.',
    last_admin: 'Le club doit garder au moins un admin. Nommez-en d’abord un autre.',
  },
  fieldErrors: {
    member_no_unknown: 'Ce numéro ne figure pas sur la liste des membres.',
    member_no_claimed: 'Un compte existe déjà pour ce numéro. Connectez-vous.',
    member_no_required: 'Les membres se connectent avec leur numéro.',
    member_no_taken: 'Un autre membre a déjà ce numéro.',
    staff_email_taken: 'Un membre de l’équipe a déjà cette adresse.',
    code_format: 'Le code comporte six chiffres.',
    code_wrong: 'Ce code est incorrect. Vérifiez-le, ou demandez-en un autre.',
    code_expired: 'Ce code a expiré ou a été essayé trop de fois. Demandez-en un autre.',
    password_wrong: 'Ce n’est pas votre mot de passe.',
    coach_unknown: 'Cette personne ne fait pas partie des coachs.',
  },
};
