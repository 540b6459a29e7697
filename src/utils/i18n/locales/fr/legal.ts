import type { Translation } from '../../catalog';
import type { legal as english } from '../en/legal';

export const legal: Translation<typeof english> = {
  seeAlso: 'Voir aussi',
  privacy: {
    title: 'Confidentialité',
    summary:
      'Vos données restent sur cet appareil. Pas de compte, pas de serveur, pas de publicité, pas de suivi.',
    sections: {
      storage: {
        title: 'Données stockées',
        body: 'Cabletally conserve vos tourets, photos, historique, modèles, chantiers, réglages et l’état de votre abonnement dans son propre espace sur cet appareil. Rien de cela n’est envoyé.',
      },
      photos: {
        title: 'Appareil photo et photos',
        body: 'L’appareil photo ne s’ouvre que pour photographier un touret. De votre galerie, l’app ne reçoit que la photo choisie. Elle en garde une copie réduite, sans le lieu de la prise de vue.',
      },
      files: {
        title: 'Fichiers partagés',
        body: 'Une sauvegarde ou un tableau ne quitte l’appareil que si vous le partagez, vers la destination de votre choix. Ces fichiers ne sont pas chiffrés : quiconque en détient un peut le lire.',
      },
      deviceBackup: {
        title: 'Sauvegardes de l’appareil',
        body: 'Sur iPhone ou iPad, la sauvegarde de l’appareil, sur iCloud ou sur un ordinateur, inclut les données de l’app. Sur Android, l’app est exclue de la sauvegarde en ligne, mais un transfert direct vers un nouveau téléphone peut copier ses données.',
      },
      purchases: {
        title: 'Achats',
        body: 'L’App Store ou Google Play gère le paiement, selon ses propres règles de confidentialité. L’app ne lui demande que les offres et votre abonnement, et ne voit jamais vos données de paiement.',
      },
      deletion: {
        title: 'Effacer vos données',
        body: 'Les mouvements d’un touret supprimé restent dans l’historique, et une restauration conserve les données remplacées. Désinstaller l’app efface tout de l’appareil : faites d’abord une sauvegarde pour les garder.',
      },
    },
  },
  terms: {
    title: 'Conditions d’utilisation',
    summary:
      'Cabletally vous aide à estimer le câble restant. Vérifiez la longueur vous-même quand un tirage en dépend.',
    sections: {
      estimates: {
        title: 'Estimations',
        body: 'Les longueurs calculées, leurs fourchettes et les plans de coupe dépendent de vos mesures et de l’enroulement. Ce ne sont pas des mesures certifiées, et la longueur réelle peut sortir de la fourchette affichée.',
      },
      subscription: {
        title: 'Premium',
        body: 'Premium est un abonnement annuel ou mensuel, facturé sur votre compte App Store ou Google Play au prix affiché avant l’achat. Il se renouvelle de lui-même, et un essai gratuit devient payant, sauf résiliation au moins 24 heures avant la fin de la période.',
      },
      cancellation: {
        title: 'Résiliation',
        body: 'Résiliez ou changez d’offre dans votre compte de la boutique, accessible depuis les Réglages. Supprimer l’app ne résilie rien. La boutique rembourse selon ses propres conditions.',
      },
      expiry: {
        title: 'À la fin de Premium',
        body: 'Rien n’est supprimé. Vous pouvez toujours calculer, consulter vos tourets et leur historique, exporter, sauvegarder et restaurer. Si la boutique est injoignable, Premium reste actif 7 jours après sa dernière échéance connue.',
      },
      data: {
        title: 'Vos données',
        body: 'Ce que vous saisissez vous appartient. Aucune copie n’est gardée ailleurs : seule votre propre sauvegarde permet de le retrouver si l’appareil est perdu.',
      },
      licence: {
        title: 'Licence',
        body: 'Les conditions de licence standard de la boutique où vous avez obtenu l’app s’appliquent. Rien ici ne limite vos droits légaux.',
      },
    },
  },
};
