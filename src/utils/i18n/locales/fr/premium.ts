import type { Translation } from '../../catalog';
import type { premium as english } from '../en/premium';

export const premium: Translation<typeof english> = {
  title: 'Cabletally Premium',
  benefits: {
    length: 'Sachez ce qui reste sur chaque touret',
    billing: 'Facturez tout le câble d’un chantier',
    stock: 'Commandez avant de manquer',
  },
  example: {
    description: 'Exemple de touret suivi, avec sa longueur et son dernier prélèvement',
    reel: 'Exemple : alimentation chantier',
    job: 'Rue du Moulin',
  },
  alwaysFree:
    'Toujours gratuits : le calculateur, la lecture de vos tourets et de leur historique, l’export et la sauvegarde.',
  plan: 'Offre',
  plans: {
    annual: {
      name: 'Annuel',
      period: 'par an',
      billedPrice: '{{price}} par an',
    },
    monthly: {
      name: 'Mensuel',
      period: 'par mois',
      billedPrice: '{{price}} par mois',
    },
  },
  trial_one: '{{count}} jour d’essai gratuit',
  trial_other: '{{count}} jours d’essai gratuit',
  purchase: {
    startTrial: 'Essayer gratuitement',
    subscribe: 'S’abonner',
    trialTerms_one: 'Gratuit pendant {{count}} jour, puis {{billedPrice}}.',
    trialTerms_other: 'Gratuit pendant {{count}} jours, puis {{billedPrice}}.',
    terms: 'Vous payez {{billedPrice}}.',
    renewal:
      'Se renouvelle via votre compte de la boutique, sauf résiliation au moins 24 heures avant la fin de la période.',
    refused:
      'La boutique a refusé l’achat. Vérifiez le moyen de paiement de votre compte, puis réessayez.',
    timedOut:
      'La boutique n’a pas encore répondu. Si vous avez terminé l’achat, Premium commencera dès sa confirmation.',
    pending:
      'L’achat attend un accord ou un paiement. Premium sera activé dès que la boutique l’aura confirmé.',
  },
  loading: 'Connexion à la boutique…',
  requestFailed: 'La boutique est injoignable. Vérifiez votre connexion et réessayez.',
  unreachable: {
    title: 'La boutique est injoignable',
    message: 'Il faut une connexion pour s’abonner. Ensuite, Premium fonctionne sans réseau.',
  },
  unavailable: {
    title: 'Aucune offre disponible',
    message:
      'Premium n’est pas en vente ici pour le moment. Tout ce qui est gratuit reste disponible.',
  },
  restore: {
    action: 'Restaurer les achats',
    restored: 'Premium restauré',
    notFound: 'Aucun abonnement actif sur ce compte',
  },
  manage: {
    action: 'Gérer l’abonnement',
    failed: 'Impossible d’ouvrir la boutique. Voyez la rubrique Abonnements de votre compte.',
  },
  status: {
    free: {
      title: 'Version gratuite',
    },
    trial: {
      title: 'Essai Premium',
      expiry: 'Gratuit jusqu’au {{date}}',
    },
    active: {
      title: 'Premium est actif',
      expiry: 'Payé jusqu’au {{date}}',
    },
    expired: {
      title: 'Premium a expiré',
      expiry: 'Terminé le {{date}}',
    },
    unconfirmed: {
      title: 'Premium non confirmé',
      expiry: 'Le renouvellement du {{date}} n’a pas pu être vérifié. Connectez-vous à Internet.',
    },
  },
  locked: {
    title: 'Cette fonction nécessite Premium',
    message: 'Vos tourets et leur historique restent consultables.',
    action: 'Voir les offres',
  },
};
